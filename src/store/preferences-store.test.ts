import { createPreferencesStore } from '@/store/preferences-store';
import { createFakeStorage } from '@test/fakes/storage';

describe('preferences store', () => {
  it('restores the appearance after a restart', () => {
    const storage = createFakeStorage();
    createPreferencesStore({ storage }).getState().setAppearance('dark');

    expect(createPreferencesStore({ storage }).getState().appearance).toBe('dark');
  });

  it('reads format version 1', () => {
    const storage = createFakeStorage();
    storage.set('preferences', '{"version":1,"value":{"language":"zh","appearance":"light"}}');

    expect(createPreferencesStore({ storage }).getState()).toMatchObject({ language: 'zh', appearance: 'light' });
  });
});
