import type { SpotOption } from '../api/api-types';

function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replaceAll(/\s/g, '');
}

/** True when the spot's name in any language, or its reading, contains `query`. */
export function isSpotMatch(spot: Pick<SpotOption, 'name' | 'nameKana'>, query: string): boolean {
  const normalizedQuery = normalizeText(query);
  return [...Object.values(spot.name), spot.nameKana].some((name) => normalizeText(name).includes(normalizedQuery));
}
