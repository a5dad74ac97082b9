import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FrameCameraScreen } from '@/components/frame/frame-camera-screen';

export default function FrameCameraRoute(): ReactElement {
  const { frameId } = useLocalSearchParams<{ frameId: string }>();
  return <FrameCameraScreen initialFrameId={frameId} />;
}
