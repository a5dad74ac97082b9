import { CalendarDays, MapPin } from 'lucide-react';
import type { ReactNode } from 'react';

import { useSpotsById } from '../api/queries';
import type { PreviewProps } from '../content/content-definition';
import type { EventValues } from '../content/content-values';
import { VISITOR_LABELS } from '../i18n/visitor-labels';
import { formatDateRange } from '../lib/dates';
import { getLocalizedText } from '../lib/localized-text';
import { PhoneCover, PhoneDetail, PhoneSection, PhoneSheet } from '../preview/phone-parts';

export function EventPreview({ values: event, language }: PreviewProps<EventValues>): ReactNode {
  const labels = VISITOR_LABELS[language];
  const venueSpot = useSpotsById().get(event.venueSpotId ?? '');
  const venue = venueSpot?.status === 'published' ? venueSpot : undefined;

  return (
    <>
      <PhoneCover photoUrl={venue?.coverPhotoUrl} placeholder={<CalendarDays size={48} />} />
      <PhoneSheet name={event.title} language={language}>
        <PhoneDetail
          icon={<CalendarDays size={12} />}
          text={event.startDate ? formatDateRange(event.startDate, event.endDate) : ''}
        />
        <PhoneDetail icon={<MapPin size={12} />} text={event.city ? labels.cities[event.city] : ''} />
        <PhoneSection title={labels.about}>{getLocalizedText(event.description, language)}</PhoneSection>
        <PhoneSection title={labels.venue}>{venue && getLocalizedText(venue.name, language)}</PhoneSection>
        <PhoneSection title={labels.source}>{getLocalizedText(event.sourceNote, language)}</PhoneSection>
      </PhoneSheet>
    </>
  );
}
