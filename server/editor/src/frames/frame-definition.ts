import type { ContentDefinition } from '../content/content-definition';
import type { FrameValues } from '../content/content-values';
import { createEmptyText } from '../lib/localized-text';
import { FrameFields } from './frame-fields';
import { FramePreview } from './frame-preview';

export const frameDefinition: ContentDefinition<FrameValues> = {
  collection: 'frames',
  emptyValues: { name: createEmptyText(), overlayUrl: '', orientation: 'portrait', mascot: false, published: false },
  Fields: FrameFields,
  Preview: FramePreview,
};
