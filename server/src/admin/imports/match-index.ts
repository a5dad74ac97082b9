import type { ContentFields } from '../content/content-type.ts';
import type { SpreadsheetLayout } from './layout.ts';

type MatchIndex<Entry> = {
  addEntry: (entry: Entry) => void;
  /** Returns the entries that describe the same spot or event as fields. */
  findMatches: (fields: ContentFields) => Entry[];
};

/** Groups entries by the match key of layout, so that a row is compared only with entries of the same key. */
export function createMatchIndex<Entry extends { fields: ContentFields }>(
  layout: SpreadsheetLayout,
  entries: Entry[],
): MatchIndex<Entry> {
  const entriesByKey = new Map<string, Entry[]>();

  function addEntry(entry: Entry): void {
    const key = layout.getMatchKey(entry.fields);
    const group = entriesByKey.get(key) ?? [];
    group.push(entry);
    entriesByKey.set(key, group);
  }

  function findMatches(fields: ContentFields): Entry[] {
    const group = entriesByKey.get(layout.getMatchKey(fields)) ?? [];
    return group.filter((entry) => layout.isMatch(entry.fields, fields));
  }

  entries.forEach(addEntry);
  return { addEntry, findMatches };
}
