import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import camera from '@assets/mascot/camera.webp';
import celebrating from '@assets/mascot/celebrating.webp';
import error from '@assets/mascot/error.webp';
import offline from '@assets/mascot/offline.webp';
import searching from '@assets/mascot/searching.webp';
import sleeping from '@assets/mascot/sleeping.webp';
import waving from '@assets/mascot/waving.webp';

const POSE_IMAGES = { camera, celebrating, error, offline, searching, sleeping, waving };

export type MascotPose = keyof typeof POSE_IMAGES;

/** Mokumo the cat, as decoration. */
export function Mascot({ pose, size }: { pose: MascotPose; size: number }): ReactElement {
  return <Image source={POSE_IMAGES[pose]} accessibilityLabel="" style={{ width: size, height: size }} />;
}
