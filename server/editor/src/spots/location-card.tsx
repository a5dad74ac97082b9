import { SimpleGrid, Text, TextInput } from '@mantine/core';
import type { ClipboardEvent, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldsProps } from '../content/content-definition';
import type { SpotValues } from '../content/content-values';
import { parseCoordinatePair, parseCoordinates, type Coordinates } from '../lib/coordinates';
import { BaseMap } from '../maps/base-map';
import { DraggableMarker } from '../maps/draggable-marker';
import { PIN_ICON } from '../maps/markers';
import { SectionCard } from '../ui/section-card';

export function LocationCard({ form }: FieldsProps<SpotValues>): ReactNode {
  const { t } = useTranslation();
  const coordinates = parseCoordinates(form.values.lat, form.values.lng);

  function setCoordinates({ lat, lng }: Coordinates): void {
    form.setFieldValue('lat', lat);
    form.setFieldValue('lng', lng);
  }

  function handlePaste(event: ClipboardEvent): void {
    const pair = parseCoordinatePair(event.clipboardData.getData('text'));
    if (!pair) return;
    event.preventDefault();
    setCoordinates(pair);
  }

  return (
    <SectionCard title={t('spot.location')} hint={t(coordinates ? 'spot.dragPin' : 'spot.placePin')}>
      <BaseMap height={260} points={coordinates ? [coordinates] : []} onClick={setCoordinates}>
        {coordinates && <DraggableMarker icon={PIN_ICON} coordinates={coordinates} onMove={setCoordinates} />}
      </BaseMap>
      <SimpleGrid cols={2} spacing="xs" mt={6} onPaste={handlePaste}>
        <TextInput required inputMode="decimal" label={t('fields.lat')} {...form.getInputProps('lat')} />
        <TextInput required inputMode="decimal" label={t('fields.lng')} {...form.getInputProps('lng')} />
      </SimpleGrid>
      <Text size="xs" c="dimmed" mt={6}>
        {t('spot.pasteCoordinates')}
      </Text>
    </SectionCard>
  );
}
