import type { StorageCapability } from '@/device/storage';
import { isRecord } from '@/lib/json';

export type PersistedValue<Value> = {
  /** Returns null when nothing is stored, or when the stored text is unreadable. */
  read: () => Value | null;
  write: (value: Value) => void;
  remove: () => void;
};

type PersistedValueOptions<Value> = {
  storage: StorageCapability;
  key: string;
  /**
   * Schema version of `Value`. Increasing it requires a migration from every released version, because `read` treats
   * any other version as unreadable. See "Changing a stored format" in docs/offline.md.
   */
  version: number;
  isValid: (value: unknown) => value is Value;
};

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Stores one JSON value under `key`, as `{ version, value }`. */
export function createPersistedValue<Value>(options: PersistedValueOptions<Value>): PersistedValue<Value> {
  const { storage, key, version, isValid } = options;

  return {
    read() {
      const text = storage.getString(key);
      if (text === undefined) return null;

      const envelope = parseJson(text);
      if (isRecord(envelope) && envelope.version === version && isValid(envelope.value)) return envelope.value;

      // The next write would destroy the only copy of this text.
      storage.set(`${key}.unreadable`, text);
      return null;
    },
    write: (value) => storage.set(key, JSON.stringify({ version, value })),
    remove: () => storage.remove(key),
  };
}
