import { resolveTextLanguage } from '@/lib/localized-text';
import { foldText, foldWords } from '@/lib/search-folding';
import type { Language, LocalizedText, Spot } from '@/services/api-types';

type SearchEntry = {
  spot: Spot;
  foldedName: LocalizedText;
  /** Every name, the reading and the aliases, one per line. */
  foldedTerms: string;
};

type SearchIndex = readonly SearchEntry[];

/** A sync keeps the identity of unchanged spots, so each is folded once however often the list is re-sorted. */
const entriesBySpot = new WeakMap<Spot, SearchEntry>();

function createSearchEntry(spot: Spot): SearchEntry {
  const { ja, en, zh, ko } = spot.name;
  const foldedName = { ja: foldText(ja), en: foldText(en), zh: foldText(zh), ko: foldText(ko) };
  const otherTerms = [spot.nameKana, ...spot.aliases].map(foldText);
  const entry = { spot, foldedName, foldedTerms: [...Object.values(foldedName), ...otherTerms].join('\n') };
  entriesBySpot.set(spot, entry);
  return entry;
}

export function createSearchIndex(spots: readonly Spot[]): SearchIndex {
  return spots.map((spot) => entriesBySpot.get(spot) ?? createSearchEntry(spot));
}

/**
 * Returns the spots that match every word of `query`, in any order. Matches in the name displayed for `language` come
 * before matches in other languages, the reading and the aliases. Each group keeps the order of the index.
 */
export function searchSpots(index: SearchIndex, query: string, language: Language): Spot[] {
  const queryWords = foldWords(query);
  const matches = queryWords.reduce(
    (entries, word) => entries.filter(({ foldedTerms }) => foldedTerms.includes(word)),
    index,
  );

  const displayedNameMatches: Spot[] = [];
  const otherMatches: Spot[] = [];
  for (const { spot, foldedName } of matches) {
    const displayedName = foldedName[resolveTextLanguage(spot.name, language)];
    if (queryWords.every((word) => displayedName.includes(word))) displayedNameMatches.push(spot);
    else otherMatches.push(spot);
  }
  return displayedNameMatches.concat(otherMatches);
}
