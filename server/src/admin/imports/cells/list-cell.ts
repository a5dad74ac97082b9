/** Splits a cell that holds one entry a line; semicolons also separate entries. */
export function splitEntries(text: string): string[] {
  return text
    .split(/[\n;；]/)
    .map((entry) => entry.trim())
    .filter(Boolean);
}

/** Returns the parsed entries, or undefined if there is none or any of them is unreadable. */
export function parseEvery<Value>(
  entries: string[],
  parseEntry: (entry: string) => Value | undefined,
): Value[] | undefined {
  const values = entries.map(parseEntry).filter((value) => value !== undefined);
  return values.length > 0 && values.length === entries.length ? values : undefined;
}
