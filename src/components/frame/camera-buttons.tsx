import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { Pressable, type PressableProps } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { CameraSettings } from '@/hooks/use-camera-settings';
import type { DeviceRotation } from '@/lib/device-rotation';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme';

export const DISABLED_OPACITY = 0.4;

type CameraButtonProps = { settings: CameraSettings; rotation: DeviceRotation; disabled: boolean };

/** A round button whose content stays upright when the phone is turned. */
function RotatingButton({
  rotation,
  children,
  ...pressableProps
}: PressableProps & { rotation: DeviceRotation }): ReactElement {
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: withTiming(`${-rotation}deg`) }] }));

  return (
    <Pressable
      width="$touch"
      height="$touch"
      alignItems="center"
      justifyContent="center"
      borderRadius="$pill"
      backgroundColor="$controlBackground"
      opacity={pressableProps.disabled ? DISABLED_OPACITY : 1}
      {...pressableProps}
    >
      <Animated.View style={rotationStyle}>{children}</Animated.View>
    </Pressable>
  );
}

export function FlashButton({ settings, ...buttonProps }: CameraButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isFlashOn, toggleFlash } = settings;

  return (
    <RotatingButton
      {...buttonProps}
      role="switch"
      aria-checked={isFlashOn}
      aria-label={t('frame.camera.flash')}
      onPress={toggleFlash}
    >
      {isFlashOn ? <Icon icon={Zap} size={22} color="warning" isFilled /> : <Icon icon={ZapOff} size={22} />}
    </RotatingButton>
  );
}

export function TimerButton({ settings, ...buttonProps }: CameraButtonProps): ReactElement {
  const { t } = useTranslation();
  const { timerSeconds: seconds, cycleTimer } = settings;
  const label = seconds === 0 ? t('frame.camera.timerOff') : t('frame.camera.timerOn', { seconds });

  return (
    <RotatingButton {...buttonProps} aria-label={label} onPress={cycleTimer}>
      {seconds === 0 ? (
        <Icon icon={Timer} size={22} />
      ) : (
        <Text weight="bold" color="$warning" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {t('frame.camera.timerBadge', { seconds })}
        </Text>
      )}
    </RotatingButton>
  );
}

export function FacingButton({ settings, ...buttonProps }: CameraButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = settings.facing === 'back' ? t('frame.camera.switchToFront') : t('frame.camera.switchToBack');

  return (
    <RotatingButton {...buttonProps} aria-label={label} onPress={settings.toggleFacing}>
      <Icon icon={SwitchCamera} size={22} />
    </RotatingButton>
  );
}
