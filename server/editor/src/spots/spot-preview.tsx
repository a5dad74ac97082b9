import { Badge, Stack, Text } from '@mantine/core';
import { Clock, Globe, Info, Phone, Ticket } from 'lucide-react';
import type { ReactNode } from 'react';
import { Marker } from 'react-leaflet';

import type { Language, LocalizedText, NewsFields } from '../api/api-types';
import type { PreviewProps } from '../content/content-definition';
import type { SpotValues } from '../content/content-values';
import { VISITOR_LABELS } from '../i18n/visitor-labels';
import { isClosureActive } from '../lib/closures';
import { parseCoordinates } from '../lib/coordinates';
import { formatDate, formatDateRange, getToday } from '../lib/dates';
import { getLocalizedText } from '../lib/localized-text';
import { formatOpeningRule } from '../lib/opening-hours';
import { BaseMap } from '../maps/base-map';
import { PIN_ICON } from '../maps/markers';
import { PhoneActions, PhoneCover, PhoneDetail, PhoneSection, PhoneSheet, PhoneTabs } from '../preview/phone-parts';
import { GenreIcon } from '../ui/genre-icon';

export function SpotPreview({ values: spot, language }: PreviewProps<SpotValues>): ReactNode {
  const labels = VISITOR_LABELS[language];
  const getText = (text: LocalizedText): string => getLocalizedText(text, language);
  const caption = [spot.photoCredits[0], spot.photos.length > 1 && `1 / ${spot.photos.length}`];
  const genre = spot.genre ?? 'sight';
  const category = [spot.genre && labels.genres[spot.genre], spot.city && labels.cities[spot.city]];
  const coordinates = parseCoordinates(spot.lat, spot.lng);
  const closure = spot.news.map((item) => item.closure).find((item) => item && isClosureActive(item, getToday()));

  return (
    <>
      <PhoneCover
        photoUrl={spot.photos[0]}
        placeholder={<GenreIcon genre={genre} size={48} />}
        caption={caption.filter(Boolean).join(' · ')}
      />
      <PhoneSheet name={spot.name} reading={spot.nameKana} isLocalPick={spot.localPick} language={language}>
        {closure && (
          <Badge color="red" fz={10}>
            {labels.closureReasons[closure.reason]}
          </Badge>
        )}
        <PhoneDetail icon={<GenreIcon genre={genre} size={12} />} text={category.filter(Boolean).join(' · ')} />
        {spot.openingHours.map((rule, index) => (
          <PhoneDetail key={index} icon={<Clock size={12} />} text={formatOpeningRule(rule, language)} />
        ))}
        <PhoneDetail icon={<Info size={12} />} text={getText(spot.hoursNote)} />
        <PhoneDetail icon={<Ticket size={12} />} text={getText(spot.feeText)} />
        <PhoneDetail icon={<Phone size={12} />} text={spot.phone} />
        <PhoneDetail icon={<Globe size={12} />} text={spot.website} />
        <PhoneActions />
        <PhoneTabs titles={[labels.sights, labels.location, labels.access, labels.news]} />
        <PhoneSection title={labels.sights}>{getText(spot.sights)}</PhoneSection>
        <PhoneSection title={labels.location}>
          {coordinates && (
            <Stack gap={4}>
              {getText(spot.addressText)}
              <BaseMap height={120} points={[coordinates]} language={language}>
                <Marker position={coordinates} icon={PIN_ICON} />
              </BaseMap>
            </Stack>
          )}
        </PhoneSection>
        <PhoneSection title={labels.access}>{getText(spot.access)}</PhoneSection>
        <PhoneSection title={labels.news}>
          {spot.news.length > 0 &&
            spot.news.map((item) => <NewsPreview key={item.id} item={item} language={language} />)}
        </PhoneSection>
      </PhoneSheet>
    </>
  );
}

function NewsPreview({
  item: { postedAt, closure, body },
  language,
}: {
  item: NewsFields;
  language: Language;
}): ReactNode {
  return (
    <Stack gap={0} mb={6}>
      <Text fz={10} c="dimmed">
        {formatDate(postedAt)}
      </Text>
      {closure && (
        <Text inherit c="red" fw={600}>
          {VISITOR_LABELS[language].closureReasons[closure.reason]}{' '}
          {formatDateRange(closure.startDate, closure.endDate)}
        </Text>
      )}
      {getLocalizedText(body, language)}
    </Stack>
  );
}
