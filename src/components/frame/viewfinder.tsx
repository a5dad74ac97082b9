import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { Image } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator, StyleSheet } from 'react-native';

import { MeasuredArea } from '@/components/frame/measured-area';
import { Button } from '@/components/ui/button';
import { FontScaleLimit } from '@/components/ui/font-scale-limit';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { OverlayFile } from '@/hooks/use-overlay-file';
import type { DeviceRotation } from '@/lib/device-rotation';
import { type FrameOrientation, getViewfinderLayout } from '@/lib/frame-geometry';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme';

type ViewfinderProps = PropsWithChildren<{
  orientation: FrameOrientation;
  rotation: DeviceRotation;
  overlay: OverlayFile;
  remainingSeconds: number | null;
}>;

/** Crops `children`, the camera preview, to the frame's aspect ratio and draws the overlay upright over it. */
export function Viewfinder({
  orientation,
  rotation,
  overlay,
  remainingSeconds,
  children,
}: ViewfinderProps): ReactElement {
  return (
    <MeasuredArea>
      {(availableSize) => {
        const { previewSize, overlaySize } = getViewfinderLayout(orientation, rotation, availableSize);
        return (
          <>
            <View
              testID="viewfinder"
              {...previewSize}
              alignItems="center"
              justifyContent="center"
              backgroundColor="$cardBackground"
            >
              {children}
              <View
                testID="viewfinder-overlay"
                {...overlaySize}
                rotate={`${-rotation}deg`}
                alignItems="center"
                justifyContent="center"
              >
                <FontScaleLimit>
                  <Overlay overlay={overlay} />
                </FontScaleLimit>
                {remainingSeconds !== null && <Countdown remainingSeconds={remainingSeconds} />}
              </View>
            </View>
            {orientation === 'landscape' && rotation === 0 && <RotationHint />}
          </>
        );
      }}
    </MeasuredArea>
  );
}

function Overlay({ overlay }: { overlay: OverlayFile }): ReactElement {
  const { t } = useTranslation();

  if (overlay.status === 'ready') {
    return (
      <Image
        source={{ uri: overlay.uri }}
        recyclingKey={overlay.uri}
        accessibilityLabel=""
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <YStack
      aria-live="polite"
      maxWidth="90%"
      alignItems="center"
      gap={10}
      padding={20}
      borderRadius={24}
      backgroundColor="$cardBackground"
    >
      {overlay.status === 'failed' ? (
        <Icon icon={CloudOff} size={28} color="accent" />
      ) : (
        <ActivityIndicator aria-hidden color="white" />
      )}
      <Text weight="semibold" textAlign="center" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {t(`frame.overlay.${overlay.status}`)}
      </Text>
      {overlay.status === 'failed' && <Button label={t('common.retry')} minHeight="$touch" onPress={overlay.retry} />}
    </YStack>
  );
}

function Countdown({ remainingSeconds }: { remainingSeconds: number }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(String(remainingSeconds));
  }, [remainingSeconds]);

  return (
    <View
      width={128}
      height={128}
      alignItems="center"
      justifyContent="center"
      borderRadius="$pill"
      backgroundColor="$scrim"
    >
      <Text role="timer" language="en" weight="bold" fontSize={72} lineHeight={88} allowFontScaling={false}>
        {remainingSeconds}
      </Text>
    </View>
  );
}

function RotationHint(): ReactElement {
  const { t } = useTranslation();

  return (
    <XStack alignItems="center" gap={8} marginTop={16} paddingHorizontal="$pageInset">
      <Icon icon={RotateCwSquare} size={18} color="textSecondary" />
      <Text color="$textSecondary" flexShrink={1} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {t('frame.camera.rotationHint')}
      </Text>
    </XStack>
  );
}
