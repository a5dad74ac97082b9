import type { ReactElement } from 'react';

import { GenrePlaceholder } from '@/components/spot/genre-placeholder';
import { MediaImage } from '@/components/ui/media-image';
import type { Spot } from '@/services/api-types';

type SpotImageProps = { spot: Pick<Spot, 'photos' | 'genre'>; size: 'list' | 'detail'; photoIndex?: number };

/** Fills its parent with one of the spot's images, by default the cover, or with the genre's placeholder. */
export function SpotImage({ spot, size, photoIndex = 0 }: SpotImageProps): ReactElement {
  const path = spot.photos[photoIndex];
  const placeholder = <GenrePlaceholder genre={spot.genre} iconSize={size === 'list' ? 24 : 40} />;
  const listImage = <MediaImage path={path} size="list" fallback={placeholder} />;

  // Offline, the list size is often cached when the detail size is not.
  return size === 'list' ? listImage : <MediaImage path={path} size="detail" fallback={listImage} />;
}
