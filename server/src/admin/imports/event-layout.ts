import { createEmptyText } from '../../common/localized-text.ts';
import { eventType, type EventFields } from '../events/event-type.ts';
import type { SpotOption } from '../spots/schemas.ts';
import { getComparisonKey } from '../spreadsheets/cell-text.ts';
import type { StaffLanguage } from '../staff-language.ts';
import { parseDate } from './cells/date-cell.ts';
import { createCityColumn, createTextColumns } from './columns.ts';
import { FORMAT_HINTS, ROW_MESSAGES } from './messages.ts';
import { EVENT_SOURCE_COLUMNS, formatEventNote, inferCity } from './municipal-columns.ts';
import type { Cells, Column, SpreadsheetLayout } from './layout.ts';
import { createVenueIndex, type VenueIndex } from './venue-index.ts';

const DATE_OPTIONS = { parse: parseDate, formatHint: FORMAT_HINTS.date, isRequired: true };

function createEventColumns(language: StaffLanguage, venues: VenueIndex): Column<EventFields>[] {
  return [
    ...createTextColumns<EventFields>(
      {
        key: 'title',
        title: { ja: 'イベント名', en: 'Title' },
        aliases: ['名称', 'タイトル', '行事名', 'Name'],
        isRequired: true,
      },
      (event) => event.title,
    ),
    {
      key: 'startDate',
      title: { ja: '開始日', en: 'Start date' },
      aliases: ['開催日', '日付', 'Date'],
      format: (event) => event.startDate,
      ...DATE_OPTIONS,
      describeMissingValue: ROW_MESSAGES.missingValue,
    },
    { key: 'endDate', title: { ja: '終了日', en: 'End date' }, format: (event) => event.endDate, ...DATE_OPTIONS },
    createCityColumn(language),
    {
      key: 'venueSpotId',
      title: { ja: '会場スポット', en: 'Venue spot' },
      format: ({ venueSpotId }) => (venueSpotId === null ? '' : venues.getLabel(venueSpotId)),
      parse: (text) => venues.findSpot(text)?.id,
      formatHint: FORMAT_HINTS.venue,
    },
    ...createTextColumns<EventFields>(
      { key: 'description', title: { ja: '説明', en: 'Description' }, aliases: ['内容', '概要'] },
      (event) => event.description,
    ),
    ...createTextColumns<EventFields>(
      { key: 'sourceNote', title: { ja: '情報の出典', en: 'Source' }, aliases: ['出典', '情報源', '情報提供'] },
      (event) => event.sourceNote,
    ),
  ];
}

/** An empty end date means one day. A file without that column leaves the end date of a stored event as it is. */
function completeEventCells(cells: Cells): Cells {
  return cells.endDate === '' ? { ...cells, endDate: parseDate(cells.startDate ?? '') } : cells;
}

function createDefaultEvent(cells: Cells, venues: VenueIndex): Partial<EventFields> {
  const city = inferCity(cells.city || cells.address, cells.publisher);
  // Most municipal venues are halls and schools that are not spots, so an unknown name is no fault.
  const venue = venues.findSpot(cells.venueName ?? '');
  return {
    title: createEmptyText(),
    endDate: parseDate(cells.startDate ?? ''),
    city,
    venueSpotId: venue && venue.city === city ? venue.id : null,
    description: createEmptyText(),
    sourceNote: { ...createEmptyText(), ja: formatEventNote(cells) },
    published: false,
  };
}

export function createEventLayout(language: StaffLanguage, spots: SpotOption[]): SpreadsheetLayout<EventFields> {
  const venues = createVenueIndex(spots);
  return {
    contentType: eventType,
    japaneseNameKey: 'title.ja',
    columns: createEventColumns(language, venues),
    sourceColumns: EVENT_SOURCE_COLUMNS,
    completeCells: completeEventCells,
    createDefaultFields: (cells) => createDefaultEvent(cells, venues),
    getMatchKey: (event) => `${event.city}/${getComparisonKey(event.title.ja)}`,
    isMatch: (first, second) => first.startDate === second.startDate,
  };
}
