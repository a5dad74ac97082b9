import { View, type ViewProps } from '@tamagui/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { FrameImage } from '@/components/frame/frame-image';
import { Icon } from '@/components/ui/icon';
import { useOverlayFile } from '@/hooks/use-overlay-file';
import { getFrameAspectRatio } from '@/lib/frame-geometry';
import type { Frame } from '@/services/api-types';
import castle from '@assets/images/frame-sample-castle.webp';
import coast from '@assets/images/frame-sample-coast.webp';
import onsen from '@assets/images/frame-sample-onsen.webp';
import shrine from '@assets/images/frame-sample-shrine.webp';
import sunset from '@assets/images/frame-sample-sunset.webp';

const SAMPLE_SCENES = [sunset, shrine, castle, coast, onsen];

/** Derives the scene from a checksum of `frameId`, so that a frame has the same scene in every list. */
function getSampleScene(frameId: string): number | undefined {
  const checksum = Array.from(frameId).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return SAMPLE_SCENES[checksum % SAMPLE_SCENES.length];
}

/** A frame over a sample scene, with the state of its overlay until that is on the device. */
export function FrameThumbnail({ frame, ...viewProps }: ViewProps & { frame: Frame }): ReactElement {
  const overlay = useOverlayFile(frame);

  return (
    <FrameImage
      aria-hidden
      photoSource={getSampleScene(frame.id)}
      overlayUri={overlay.status === 'ready' ? overlay.uri : null}
      aspectRatio={getFrameAspectRatio(frame.orientation)}
      {...viewProps}
    >
      {overlay.status !== 'ready' && (
        <View position="absolute" inset={0} alignItems="center" justifyContent="center" backgroundColor="$scrim">
          {overlay.status === 'failed' ? <Icon icon={CloudOff} color="white" /> : <ActivityIndicator color="white" />}
        </View>
      )}
    </FrameImage>
  );
}
