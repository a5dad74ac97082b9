import { arrayMove } from '@dnd-kit/sortable';
import { Badge, Stack } from '@mantine/core';
import { isEqual, zip } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_STOP_COUNT } from '../../../src/admin/courses/limits';
import { useSpotsById } from '../api/queries';
import type { FieldsProps } from '../content/content-definition';
import type { CourseValues } from '../content/content-values';
import { findNestedError } from '../content/form/nested-errors';
import { useDisplayName } from '../i18n/use-display-name';
import { toPosition } from '../lib/coordinates';
import { getStopKeys } from '../lib/course-line';
import { SpotLabel, SpotSelect } from '../spots/spot-select';
import { SectionCard } from '../ui/section-card';
import { SortableList, SortableRow } from '../ui/sortable-list';
import { useCourseGeometry } from './use-course-geometry';

export function StopsCard({ form }: FieldsProps<CourseValues>): ReactNode {
  const { t } = useTranslation();
  const getDisplayName = useDisplayName();
  const spotsById = useSpotsById();
  const { stops } = useCourseGeometry(form.values);
  const { stopSpotIds, polyline } = form.values;
  const stopKeys = getStopKeys(stopSpotIds);
  const [search, setSearch] = useState('');

  function setStops(spotIds: string[]): void {
    // A line that merely joins the stops follows them; one that staff have drawn is kept.
    if (isEqual(polyline, stops.map(toPosition))) form.setFieldValue('polyline', []);
    form.setFieldValue('stopSpotIds', spotIds);
  }

  function addStop(spotId: string | null): void {
    if (spotId) setStops([...stopSpotIds, spotId]);
    setSearch('');
  }

  return (
    <SectionCard
      title={t('fields.stopSpotIds')}
      hint={t('course.stopsHint', { stopCount: stopSpotIds.length, maxCount: MAX_STOP_COUNT })}
    >
      <Stack gap={2}>
        <SortableList
          ids={stopKeys}
          onMove={(fromIndex, toIndex) => setStops(arrayMove(stopSpotIds, fromIndex, toIndex))}
        >
          {zip(stopKeys, stopSpotIds).map(([key, spotId], index) => (
            <SortableRow
              key={key}
              id={key}
              name={getDisplayName(spotsById.get(spotId)?.name)}
              onRemove={() => setStops(stopSpotIds.toSpliced(index, 1))}
            >
              <Badge variant="filled" circle px={0} w={22} flex="none" radius="xl">
                {index + 1}
              </Badge>
              <SpotLabel spot={spotsById.get(spotId)} />
            </SortableRow>
          ))}
        </SortableList>
        <SpotSelect
          data-path="stopSpotIds"
          label={t('course.addStop')}
          value={null}
          searchValue={search}
          disabled={stopSpotIds.length >= MAX_STOP_COUNT}
          error={findNestedError(form.errors, 'stopSpotIds')}
          onSearchChange={setSearch}
          onChange={addStop}
        />
      </Stack>
    </SectionCard>
  );
}
