import { Footprints } from 'lucide-react';
import type { ReactNode } from 'react';

import type { PreviewProps } from '../content/content-definition';
import type { CourseValues } from '../content/content-values';
import { VISITOR_LABELS } from '../i18n/visitor-labels';
import { formatDistance } from '../lib/course-line';
import { getLocalizedText } from '../lib/localized-text';
import { BaseMap } from '../maps/base-map';
import { PhoneDetail, PhoneSection, PhoneSheet } from '../preview/phone-parts';
import { CourseOverlay } from './course-overlay';
import { useCourseGeometry } from './use-course-geometry';

export function CoursePreview({ values: course, language }: PreviewProps<CourseValues>): ReactNode {
  const labels = VISITOR_LABELS[language];
  const geometry = useCourseGeometry(course);
  const stops = geometry.stops.filter((stop) => stop.status === 'published');
  const duration = course.durationMin === '' ? '' : ` · ${course.durationMin}${labels.minuteSuffix}`;

  return (
    <>
      <BaseMap height={240} points={stops} language={language}>
        <CourseOverlay geometry={{ ...geometry, stops }} />
      </BaseMap>
      <PhoneSheet name={course.title} isLocalPick={course.localPick} language={language}>
        <PhoneDetail icon={<Footprints size={12} />} text={formatDistance(geometry.distanceKm) + duration} />
        <PhoneSection title={labels.about}>{getLocalizedText(course.description, language)}</PhoneSection>
        <PhoneSection title={labels.stops}>
          {stops.map((stop, index) => `${index + 1}. ${getLocalizedText(stop.name, language)}`).join('\n')}
        </PhoneSection>
      </PhoneSheet>
    </>
  );
}
