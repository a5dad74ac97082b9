import { createPersistedValue } from '@/services/persisted-value';
import { createFakeStorage } from '@test/fakes/storage';

function createPersistedNumber() {
  const storage = createFakeStorage();
  const isValid = (value: unknown) => typeof value === 'number';
  return { storage, persistedValue: createPersistedValue({ storage, key: 'count', version: 1, isValid }) };
}

describe('createPersistedValue', () => {
  it('stores the value with its schema version', () => {
    const { storage, persistedValue } = createPersistedNumber();

    persistedValue.write(3);

    expect(storage.getString('count')).toBe('{"version":1,"value":3}');
  });

  it('reads a stored value', () => {
    const { storage, persistedValue } = createPersistedNumber();
    storage.set('count', '{"version":1,"value":3}');

    expect(persistedValue.read()).toBe(3);
  });

  it.each(['{"version":1,"val', 'null', '{"version":2,"value":3}', '{"version":1,"value":"3"}'])(
    'reads %s as null',
    (text) => {
      const { storage, persistedValue } = createPersistedNumber();
      storage.set('count', text);

      expect(persistedValue.read()).toBeNull();
    },
  );

  it('keeps a copy of unreadable text after the next write', () => {
    const { storage, persistedValue } = createPersistedNumber();
    storage.set('count', '{"version":1,"val');

    persistedValue.read();
    persistedValue.write(4);

    expect(storage.getString('count.unreadable')).toBe('{"version":1,"val');
  });
});
