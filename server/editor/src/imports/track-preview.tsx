import { Alert, Button, Checkbox, Group, Radio, SimpleGrid, Stack, Text } from '@mantine/core';
import { difference, xor } from 'es-toolkit';
import { CircleAlert, TriangleAlert } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Polyline } from 'react-leaflet';

import { useSpotsById } from '../api/queries';
import { CourseOverlay } from '../courses/course-overlay';
import { useDisplayName } from '../i18n/use-display-name';
import { toCoordinates } from '../lib/coordinates';
import { formatDistance } from '../lib/course-line';
import { BaseMap } from '../maps/base-map';
import { getColor } from '../theme';
import type { Track, TrackLine } from './imports-api';

/** `stopSpotIds` is empty when the course is to keep its stops. */
export type LoadedTrack = Pick<TrackLine, 'polyline' | 'distanceKm' | 'stopSpotIds'>;

type TrackPreviewProps = { track: Track; onLoad: (track: LoadedTrack) => void; onRestart: () => void };

export function TrackPreview({ track, onLoad, onRestart }: TrackPreviewProps): ReactNode {
  const { t } = useTranslation();
  const spotsById = useSpotsById();
  const hasGaps = track.gapDistancesMeters.length > 0;
  // A track with gaps has no line until the clerk decides whether to join them.
  const [line, setLine] = useState(hasGaps ? null : track.line);
  const [excludedSpotIds, setExcludedSpotIds] = useState<string[]>([]);
  const stopSpotIds = difference(line?.stopSpotIds ?? [], excludedSpotIds);
  const stops = stopSpotIds.flatMap((spotId) => spotsById.get(spotId) ?? []);

  return (
    <Stack gap="sm">
      {hasGaps && <GapChoice track={track} line={line} onChange={setLine} />}
      {line && !line.isInsideRegion ? (
        <Alert color="red" icon={<CircleAlert />}>
          {t('imports.track.outsideRegion')}
        </Alert>
      ) : (
        <BaseMap height={320} points={[...(line ?? track.line).polyline.map(toCoordinates), ...stops]}>
          <Polyline
            positions={track.sections.map((section) => section.polyline.map(toCoordinates))}
            color={getColor('neutral')}
            interactive={false}
          />
          {line && <CourseOverlay geometry={{ line: line.polyline, distanceKm: line.distanceKm, stops }} />}
        </BaseMap>
      )}
      {line && (
        <Text fw={700}>
          {t('imports.track.summary', { distance: formatDistance(line.distanceKm), minutes: line.durationMin })}
        </Text>
      )}
      {line?.isInsideRegion && (
        <StopChecklist
          spotIds={line.stopSpotIds}
          checkedSpotIds={stopSpotIds}
          onToggle={(spotId) => setExcludedSpotIds(xor(excludedSpotIds, [spotId]))}
        />
      )}
      <Group justify="flex-end" gap="sm" mt="xs">
        <Button variant="default" mr="auto" onClick={onRestart}>
          {t('imports.file.chooseAnother')}
        </Button>
        {line?.isInsideRegion && (
          <>
            <Button variant="default" onClick={() => onLoad({ ...line, stopSpotIds: [] })}>
              {t('imports.track.useLine')}
            </Button>
            <Button disabled={stopSpotIds.length === 0} onClick={() => onLoad({ ...line, stopSpotIds })}>
              {t('imports.track.useLineAndStops')}
            </Button>
          </>
        )}
      </Group>
    </Stack>
  );
}

type GapChoiceProps = { track: Track; line: TrackLine | null; onChange: (line: TrackLine) => void };

function GapChoice({ track, line, onChange }: GapChoiceProps): ReactNode {
  const { t } = useTranslation();
  const distances = track.gapDistancesMeters.map((meters) => t('imports.track.gapDistance', { meters }));
  const options = [
    { value: track.line, label: t('imports.track.joinSections') },
    ...track.sections.map((section, index) => ({
      value: section,
      label: t('imports.track.useSection', { position: index + 1, distance: formatDistance(section.distanceKm) }),
    })),
  ];

  return (
    <Alert
      color="yellow"
      icon={<TriangleAlert />}
      title={t('imports.track.gaps', { count: distances.length, distances })}
    >
      <Stack role="radiogroup" aria-label={t('imports.track.gapChoice')} gap="sm" mt={4}>
        {options.map(({ value, label }) => (
          <Radio
            key={label}
            name="track-line"
            styles={{ radio: { borderColor: getColor('neutral') } }}
            label={label}
            checked={value === line}
            onChange={() => onChange(value)}
          />
        ))}
      </Stack>
    </Alert>
  );
}

type StopChecklistProps = { spotIds: string[]; checkedSpotIds: string[]; onToggle: (spotId: string) => void };

function StopChecklist({ spotIds, checkedSpotIds, onToggle }: StopChecklistProps): ReactNode {
  const { t } = useTranslation();
  const spotsById = useSpotsById();
  const getDisplayName = useDisplayName();

  return (
    <div>
      <Text size="sm" c="dimmed" mb="sm">
        {t(spotIds.length > 0 ? 'imports.track.stopsHint' : 'imports.track.noStops')}
      </Text>
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
        {spotIds.map((spotId) => {
          const stopIndex = checkedSpotIds.indexOf(spotId);
          const name = getDisplayName(spotsById.get(spotId)?.name);
          return (
            <Checkbox
              key={spotId}
              label={stopIndex >= 0 ? `${stopIndex + 1}. ${name}` : name}
              checked={stopIndex >= 0}
              onChange={() => onToggle(spotId)}
            />
          );
        })}
      </SimpleGrid>
    </div>
  );
}
