import { View } from '@tamagui/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { DISABLED_OPACITY } from '@/components/frame/camera-buttons';
import { Pressable } from '@/components/ui/pressable';
import type { Shutter } from '@/hooks/use-shutter';

export function ShutterButton({ status, onPress }: { status: Shutter['status']; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const isIdle = status === 'ready' || status === 'disabled';

  return (
    <Pressable
      aria-label={status === 'counting' ? t('frame.camera.cancelTimer') : t('frame.camera.shutter')}
      aria-busy={status === 'capturing'}
      disabled={status === 'disabled' || status === 'capturing'}
      width={72}
      height={72}
      alignItems="center"
      justifyContent="center"
      borderWidth={4}
      borderColor="$white"
      borderRadius="$pill"
      opacity={status === 'disabled' ? DISABLED_OPACITY : 1}
      onPress={onPress}
    >
      {isIdle && <View width={56} height={56} borderRadius="$pill" backgroundColor="$white" />}
      {status === 'counting' && <View width={26} height={26} borderRadius="$badge" backgroundColor="$accent" />}
      {status === 'capturing' && <ActivityIndicator aria-hidden color="white" />}
    </Pressable>
  );
}
