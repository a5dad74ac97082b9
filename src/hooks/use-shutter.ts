import { type RefObject, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CameraHandle } from '@/device/camera';
import { useDevice } from '@/device/device-context';
import { useSelfTimer } from '@/hooks/use-self-timer';
import { useShowToast } from '@/hooks/use-toast';
import { capturePhoto } from '@/services/photo-capture';

type ShutterOptions = {
  cameraRef: RefObject<CameraHandle | null>;
  isEnabled: boolean;
  timerSeconds: number;
  onCapture: (photoUri: string) => void;
};

export type Shutter = {
  status: 'disabled' | 'ready' | 'counting' | 'capturing';
  remainingSeconds: number | null;
  /** Takes a photo, starts the timer, or cancels a running timer. */
  pressShutter: () => void;
};

export function useShutter({ cameraRef, isEnabled, timerSeconds, onCapture }: ShutterOptions): Shutter {
  const { t } = useTranslation();
  const { files, haptics } = useDevice();
  const showToast = useShowToast();
  const [isCapturing, setIsCapturing] = useState(false);
  const { remainingSeconds, startTimer, cancelTimer } = useSelfTimer(isEnabled, () => setIsCapturing(true));

  const notifyCapture = useEffectEvent(onCapture);
  const runCapture = useEffectEvent(async (signal: AbortSignal) => {
    if (!cameraRef.current) return;
    try {
      notifyCapture(await capturePhoto(cameraRef.current, files, signal));
    } catch {
      if (!signal.aborted) showToast({ message: t('frame.camera.captureFailed') });
    }
  });

  // An effect, so that closing the screen aborts the capture and its file is deleted.
  useEffect(() => {
    if (!isCapturing) return;
    const controller = new AbortController();
    void runCapture(controller.signal).then(() => setIsCapturing(false));
    return () => controller.abort();
  }, [isCapturing]);

  function getStatus(): Shutter['status'] {
    if (isCapturing) return 'capturing';
    if (remainingSeconds !== null) return 'counting';
    return isEnabled ? 'ready' : 'disabled';
  }

  function pressShutter(): void {
    haptics.playSelection();
    if (remainingSeconds !== null) cancelTimer();
    else if (timerSeconds > 0) startTimer(timerSeconds);
    else setIsCapturing(true);
  }

  return { status: getStatus(), remainingSeconds, pressShutter };
}
