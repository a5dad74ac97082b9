import { XStack, type XStackProps } from '@tamagui/stacks';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useIsOffline, useLastSyncedAt } from '@/hooks/use-connection';
import { useLanguage } from '@/hooks/use-language';
import { formatTimestamp } from '@/lib/format';
import { PINNED_MAX_FONT_SCALE } from '@/lib/theme';

/** Says how old the cached guide is while the server is unreachable. Its default margins are the page inset. */
export function OfflineBanner(layoutProps: XStackProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const lastSyncedAt = useLastSyncedAt();
  if (!isOffline || lastSyncedAt === null) return null;

  return (
    <XStack
      aria-live="polite"
      alignItems="center"
      justifyContent="center"
      gap={8}
      marginHorizontal="$pageInset"
      marginVertical={4}
      paddingHorizontal={12}
      paddingVertical={8}
      borderRadius="$card"
      backgroundColor="$bannerBackground"
      {...layoutProps}
    >
      <Icon icon={CloudOff} size={16} color="white" />
      <Text color="$white" flexShrink={1} maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}>
        {t('common.offlineBanner', { time: formatTimestamp(lastSyncedAt, language) })}
      </Text>
    </XStack>
  );
}
