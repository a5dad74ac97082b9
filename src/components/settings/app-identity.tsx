import logoImage from '@assets/icons/logo.webp';
import { YStack } from '@tamagui/stacks';
import Constants from 'expo-constants';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';

const ICON_RADIUS_RATIO = 0.225;

/** The app's icon, name and version. */
export function AppIdentity({ iconSize }: { iconSize: number }): ReactElement {
  const { t } = useTranslation();

  return (
    <YStack alignItems="center" paddingTop={10}>
      <Image
        source={logoImage}
        accessibilityLabel=""
        style={{ width: iconSize, height: iconSize, borderRadius: iconSize * ICON_RADIUS_RATIO }}
      />
      <Text variant="subtitle" marginTop={8}>
        {t('common.appName')}
      </Text>
      <Text variant="footnote" color="$textSecondary">
        {t('settings.about.version', { version: Constants.expoConfig?.version })}
      </Text>
    </YStack>
  );
}
