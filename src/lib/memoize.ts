/** Caches the result of `createValue` for each key, without eviction. Use it for small, fixed key sets. */
export function memoize<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const valuesByKey = new Map<Key, Value>();
  return (key) => {
    const value = valuesByKey.get(key) ?? createValue(key);
    valuesByKey.set(key, value);
    return value;
  };
}
