import type { ContentFields } from '../content/content-type.ts';
import type { Sheet } from './sheet.ts';

export type MatchIndex<Entry> = {
  addEntry: (entry: Entry) => void;
  /** Returns the entries that describe the same spot or event as fields. */
  findMatches: (fields: ContentFields) => Entry[];
};

/** Groups entries by the match key of sheet, so that a row is compared only with its namesakes. */
export function createMatchIndex<Entry extends { fields: ContentFields }>(
  sheet: Sheet,
  entries: Entry[],
): MatchIndex<Entry> {
  const entriesByKey = new Map<string, Entry[]>();

  function addEntry(entry: Entry): void {
    const key = sheet.getMatchKey(entry.fields);
    const group = entriesByKey.get(key) ?? [];
    group.push(entry);
    entriesByKey.set(key, group);
  }

  function findMatches(fields: ContentFields): Entry[] {
    const group = entriesByKey.get(sheet.getMatchKey(fields)) ?? [];
    return group.filter((entry) => sheet.isMatch(entry.fields, fields));
  }

  entries.forEach(addEntry);
  return { addEntry, findMatches };
}
