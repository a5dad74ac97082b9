import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SpotImage } from '@/components/spot/spot-image';
import type { Spot } from '@/services/api-types';
import lanternsImage from '@assets/images/event-lanterns.webp';

/** Fills its parent with the venue's photo, or with an illustration when there is none. */
export function EventImage({ venue }: { venue: Spot | undefined }): ReactElement {
  if (venue && venue.photos.length > 0) return <SpotImage spot={venue} size="detail" />;
  return <Image source={lanternsImage} accessibilityLabel="" contentFit="cover" style={StyleSheet.absoluteFill} />;
}
