import { Anchor, Badge, Box, Center, Group, Image, Text } from '@mantine/core';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import type { Collection, ContentSummary } from '../api/api-types';
import { FrameScene } from '../frames/frame-scene';
import { useDisplayName } from '../i18n/use-display-name';
import { formatDistance } from '../lib/course-line';
import { formatDateRange, getToday } from '../lib/dates';
import { getThumbnailUrl } from '../lib/media';
import { getColor } from '../theme';
import { GenreIcon } from '../ui/genre-icon';
import { COLLECTION_ICONS } from './collection-icons';

type ItemLinkProps = { collection: Collection; item: ContentSummary };

function formatDetails(item: ContentSummary, t: TFunction): string {
  const { startDate, endDate, genre, city, stopCount, distanceKm, durationMin, orientation, mascot } = item;
  const details = [
    startDate && endDate && formatDateRange(startDate, endDate),
    genre && t(`genres.${genre}`),
    city && t(`cities.${city}`),
    stopCount && t('course.stopCount', { stopCount }),
    distanceKm && formatDistance(distanceKm),
    durationMin && t('course.minutes', { minutes: durationMin }),
    orientation && t(`orientations.${orientation}`),
    mascot && t('fields.mascot'),
  ];
  return details.filter(Boolean).join(' · ');
}

function Thumbnail({ collection, item: { thumbnailUrl, orientation, genre } }: ItemLinkProps): ReactNode {
  const Icon = COLLECTION_ICONS[collection];

  if (!thumbnailUrl)
    return genre ? <GenreIcon genre={genre} size={20} /> : <Icon size={20} color={getColor('accent')} />;
  if (!orientation) return <Image src={getThumbnailUrl(thumbnailUrl)} alt="" loading="lazy" h="100%" radius={6} />;
  return <FrameScene overlayUrl={getThumbnailUrl(thumbnailUrl)} orientation={orientation} alt="" h="100%" w="auto" />;
}

/** An item's thumbnail, name and key facts, as a link to its form. */
export function ItemLink({ collection, item }: ItemLinkProps): ReactNode {
  const { t } = useTranslation();
  const getDisplayName = useDisplayName();

  return (
    <Anchor component={Link} to={`/${collection}/${item.id}`} c="inherit" underline="never" display="block" miw={0}>
      <Group gap="sm" wrap="nowrap">
        <Center w={60} h={44} flex="none" bdrs={6} bg={getColor('accent-background')}>
          <Thumbnail collection={collection} item={item} />
        </Center>
        <Box miw={0}>
          <Group gap={8} wrap="nowrap">
            <Text size="sm" fw={700} truncate>
              {getDisplayName(item.name)}
            </Text>
            {item.localPick && <Badge flex="none">{t('fields.localPick')}</Badge>}
            {item.endDate && item.endDate < getToday() && (
              <Badge color="gray" flex="none">
                {t('event.ended')}
              </Badge>
            )}
          </Group>
          <Text size="xs" c="dimmed" truncate>
            {formatDetails(item, t)}
          </Text>
        </Box>
      </Group>
    </Anchor>
  );
}
