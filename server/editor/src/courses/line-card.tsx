import { Alert, Button, Group, SegmentedControl, Text } from '@mantine/core';
import { Eraser, TriangleAlert, Undo2, Waypoints } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldsProps } from '../content/content-definition';
import type { CourseValues } from '../content/content-values';
import { FieldError } from '../content/form/nested-errors';
import { useDisplayName } from '../i18n/use-display-name';
import { TrackLoader } from '../imports/track-loader';
import type { LoadedTrack } from '../imports/track-preview';
import { toCoordinates, toPosition, type Coordinates } from '../lib/coordinates';
import { insertPosition, isFarFromLine, suggestDurationMin, type Position } from '../lib/course-line';
import { BaseMap } from '../maps/base-map';
import { DraggableMarker } from '../maps/draggable-marker';
import { VERTEX_ICON } from '../maps/markers';
import { SectionCard } from '../ui/section-card';
import { CourseOverlay } from './course-overlay';
import { useCourseGeometry, type CourseGeometry } from './use-course-geometry';

/** Where a click on the map adds its point: into the nearest segment, or after the last point. */
const CLICK_MODES = ['insert', 'append'] as const;

export function LineCard({ form }: FieldsProps<CourseValues>): ReactNode {
  const { t } = useTranslation();
  const geometry = useCourseGeometry(form.values);
  const { line, stops } = geometry;
  const [clickMode, setClickMode] = useState<(typeof CLICK_MODES)[number]>('insert');
  const [undoStack, setUndoStack] = useState<Position[][]>([]);

  function setLine(polyline: Position[]): void {
    setUndoStack([...undoStack, form.values.polyline]);
    form.setFieldValue('polyline', polyline);
  }

  function undoChange(): void {
    form.setFieldValue('polyline', undoStack.at(-1) ?? []);
    setUndoStack(undoStack.slice(0, -1));
  }

  function restartLine(): void {
    setLine(stops.slice(0, 1).map(toPosition));
    setClickMode('append');
  }

  function loadTrack({ polyline, distanceKm, stopSpotIds }: LoadedTrack): void {
    setLine(polyline);
    if (stopSpotIds.length === 0) return;
    form.setFieldValue('stopSpotIds', stopSpotIds);
    form.setFieldValue('durationMin', suggestDurationMin(distanceKm, stopSpotIds.length));
  }

  function addPoint(coordinates: Coordinates): void {
    const position = toPosition(coordinates);
    setLine(clickMode === 'append' ? [...line, position] : insertPosition(line, position));
  }

  return (
    <SectionCard title={t('fields.polyline')} action={<TrackLoader onLoad={loadTrack} />}>
      <Group gap="xs" mb="xs" data-path="polyline">
        <SegmentedControl
          aria-label={t('course.clickMode')}
          size="xs"
          mr="auto"
          data={CLICK_MODES.map((value) => ({ value, label: t(`course.clickModes.${value}`) }))}
          value={clickMode}
          onChange={setClickMode}
        />
        <Button
          variant="default"
          size="xs"
          leftSection={<Undo2 size={14} />}
          disabled={undoStack.length === 0}
          onClick={undoChange}
        >
          {t('course.undo')}
        </Button>
        <Button variant="default" size="xs" leftSection={<Waypoints size={14} />} onClick={() => setLine([])}>
          {t('course.joinStops')}
        </Button>
        <Button variant="default" size="xs" leftSection={<Eraser size={14} />} onClick={restartLine}>
          {t('course.redraw')}
        </Button>
      </Group>
      <BaseMap height={440} points={stops} onClick={addPoint}>
        <CourseOverlay geometry={geometry} />
        {line.map((position, index) => (
          <DraggableMarker
            key={index}
            icon={VERTEX_ICON}
            coordinates={toCoordinates(position)}
            onMove={(coordinates) => setLine(line.with(index, toPosition(coordinates)))}
            onClick={() => setLine(line.toSpliced(index, 1))}
          />
        ))}
      </BaseMap>
      <Text size="xs" c="dimmed" mt={6}>
        {t(`course.clickHints.${clickMode}`)} {t('course.pointHint')}
      </Text>
      <DistantStopsAlert geometry={geometry} />
      <FieldError errors={form.errors} path="polyline" />
    </SectionCard>
  );
}

function DistantStopsAlert({ geometry: { line, stops } }: { geometry: CourseGeometry }): ReactNode {
  const { t } = useTranslation();
  const getDisplayName = useDisplayName();
  const names = stops.filter((stop) => isFarFromLine(line, toPosition(stop))).map((stop) => getDisplayName(stop.name));

  if (names.length === 0) return null;
  return (
    <Alert color="yellow" icon={<TriangleAlert />} p="xs" mt="xs">
      {t('course.distantStops', { names })}
    </Alert>
  );
}
