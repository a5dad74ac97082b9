import { createEmptySpotFields } from '../../common/empty-spot.ts';
import { getDistanceMeters } from '../../common/geo.ts';
import type { Genre } from '../../common/taxonomy.ts';
import type { SpotFields } from '../spots/schemas.ts';
import { spotType } from '../spots/spot-type.ts';
import { getComparisonKey } from '../spreadsheets/cell-text.ts';
import type { StaffLanguage } from '../staff-language.ts';
import { completeSpotCells, inferCity, SPOT_SOURCE_COLUMNS } from './municipal-columns.ts';
import type { Cells, SpreadsheetLayout } from './layout.ts';
import { createSpotColumns } from './spot-columns.ts';

const MATCH_RADIUS_METERS = 100;

function createDefaultSpot(cells: Cells, genre: Genre): Partial<SpotFields> {
  return { ...createEmptySpotFields(), genre, city: inferCity(cells['addressText.ja'], cells.publisher) };
}

export function createSpotLayout(
  language: StaffLanguage,
  today: string,
  defaultGenre: Genre = 'sight',
): SpreadsheetLayout<SpotFields> {
  return {
    contentType: spotType,
    japaneseNameKey: 'name.ja',
    columns: createSpotColumns(language, today),
    sourceColumns: SPOT_SOURCE_COLUMNS,
    completeCells: completeSpotCells,
    createDefaultFields: (cells) => createDefaultSpot(cells, defaultGenre),
    getMatchKey: (spot) => `${spot.city}/${getComparisonKey(spot.name.ja)}`,
    isMatch: (first, second) =>
      getDistanceMeters([first.lng, first.lat], [second.lng, second.lat]) <= MATCH_RADIUS_METERS,
  };
}
