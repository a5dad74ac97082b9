import { BackgroundImage, Image, type BoxProps } from '@mantine/core';
import type { ReactNode } from 'react';

import portraitScene from '../assets/sunset-tall.webp';
import landscapeScene from '../assets/sunset.webp';
import type { FrameValues } from '../content/content-values';

const SCENES = {
  portrait: { url: portraitScene, aspectRatio: '3 / 4' },
  landscape: { url: landscapeScene, aspectRatio: '4 / 3' },
};

type FrameSceneProps = BoxProps & Pick<FrameValues, 'overlayUrl' | 'orientation'> & { alt: string };

/** A frame's overlay on top of a sample scene. */
export function FrameScene({ overlayUrl, orientation, alt, ...boxProps }: FrameSceneProps): ReactNode {
  const { url, aspectRatio } = SCENES[orientation];

  return (
    <BackgroundImage src={url} style={{ aspectRatio, overflow: 'hidden' }} {...boxProps}>
      {overlayUrl && <Image src={overlayUrl} alt={alt} h="100%" />}
    </BackgroundImage>
  );
}
