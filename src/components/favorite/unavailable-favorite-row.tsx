import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useToggleFavorite } from '@/hooks/use-favorites';
import { useLanguage } from '@/hooks/use-language';
import { useStores } from '@/hooks/use-stores';
import { getLocalizedText } from '@/lib/localized-text';
import { ROW_IMAGE_SIZE } from '@/lib/theme';

/** A favorite whose spot is not published. Its name is known only if this device has had the spot in its catalog. */
export function UnavailableFavoriteRow({ spotId }: { spotId: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const toggleFavorite = useToggleFavorite();
  const lastKnownName = useStore(useStores().catalog, (state) => state.removedSpotNames[spotId]);
  const name = lastKnownName ? getLocalizedText(lastKnownName, language) : t('favorite.unavailable.unknownName');

  return (
    <XStack minHeight={ROW_IMAGE_SIZE.height} borderRadius="$card" overflow="hidden" backgroundColor="$cardBackground">
      <View
        width={ROW_IMAGE_SIZE.width}
        alignItems="center"
        justifyContent="center"
        backgroundColor="$controlBackground"
      >
        <Icon icon={EyeOff} size={28} color="textSecondary" />
      </View>
      <YStack flex={1} justifyContent="space-between" gap={4} paddingHorizontal={12} paddingVertical={9}>
        <Text variant="subtitle" color="$textSecondary" paddingRight={28}>
          {name}
        </Text>
        <XStack>
          <Badge label={t('favorite.unavailable.badge')} tone="warning" />
        </XStack>
        <Text variant="footnote" color="$textSecondary">
          {t('favorite.unavailable.message')}
        </Text>
      </YStack>
      <IconButton
        icon={Heart}
        label={t('spot.removeFavorite', { name })}
        variant="plain"
        iconColor="accent"
        isFilled
        position="absolute"
        top={0}
        right={0}
        onPress={() => toggleFavorite(spotId)}
      />
    </XStack>
  );
}
