import type { ContentDefinition } from '../content/content-definition';
import type { CourseValues } from '../content/content-values';
import { createEmptyText } from '../lib/localized-text';
import { CourseFields } from './course-fields';
import { CoursePreview } from './course-preview';

export const courseDefinition: ContentDefinition<CourseValues> = {
  collection: 'courses',
  emptyValues: {
    title: createEmptyText(),
    description: createEmptyText(),
    stopSpotIds: [],
    polyline: [],
    durationMin: '',
    localPick: false,
    published: false,
  },
  Fields: CourseFields,
  Preview: CoursePreview,
};
