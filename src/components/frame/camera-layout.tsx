import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/components/ui/back-button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useBottomInset } from '@/hooks/use-tab-bar-inset';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme';

type CameraLayoutProps = PropsWithChildren<{ title: string; trailing?: ReactNode }>;

/** The black screen and top band that the camera and the photo preview share. */
export function CameraLayout({ title, trailing, children }: CameraLayoutProps): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();

  return (
    <Screen backgroundColor="$black" paddingBottom={bottomInset}>
      <XStack height={64} alignItems="center" gap="$cardGap" paddingHorizontal="$pageInset">
        <IconButton icon={X} label={t('common.close')} variant="control" onPress={navigateBack} />
        <Text
          role="heading"
          variant="title"
          flex={1}
          textAlign="center"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        <View width="$touch">{trailing}</View>
      </XStack>
      {children}
    </Screen>
  );
}
