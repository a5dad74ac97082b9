import { XStack } from '@tamagui/stacks';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LikeAction } from '@/components/account/like-action';
import { SaveLocationAction } from '@/components/favorite/save-location-action';
import { FavoriteAction } from '@/components/spot/favorite-button';
import { ActionButton } from '@/components/ui/action-button';
import { ShareAction } from '@/components/ui/share-action';
import { useOpenInMaps } from '@/hooks/use-open-url';
import type { Spot } from '@/services/api-types';

export function SpotActions({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation();
  const openInMaps = useOpenInMaps();

  return (
    <XStack gap={2} paddingHorizontal={6} paddingTop={4}>
      <FavoriteAction spot={spot} />
      <SaveLocationAction spot={spot} />
      <LikeAction targetType="spot" item={spot} />
      <ActionButton
        icon={Navigation}
        label={t('common.maps')}
        aria-label={t('common.openInMaps')}
        onPress={() => openInMaps(spot, spot.name.ja)}
      />
      <ShareAction collection="spots" id={spot.id} title={spot.name} />
    </XStack>
  );
}
