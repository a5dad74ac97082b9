import { createArSettingsStore } from '@/store/ar-settings-store';
import { createFakeStorage } from '@test/fakes/storage';

function createSettings(storage = createFakeStorage()) {
  const store = createArSettingsStore({ storage });
  return { storage, store, updateSettings: store.getState().updateSettings };
}

describe('createArSettingsStore', () => {
  it('starts in walking mode at 2 km', () => {
    expect(createSettings().store.getState()).toMatchObject({ mode: 'walking', rangeKm: 2 });
  });

  it('restores the range after a restart', () => {
    const { storage, updateSettings } = createSettings();

    updateSettings({ rangeKm: 0.7 });

    expect(createSettings(storage).store.getState().rangeKm).toBe(0.7);
  });

  it('restarts in walking mode at 2 km after driving at 20 km', () => {
    const { storage, updateSettings } = createSettings();

    updateSettings({ mode: 'driving', rangeKm: 20 });

    expect(createSettings(storage).store.getState()).toMatchObject({ mode: 'walking', rangeKm: 2 });
  });

  it('uses the default range when the stored one is not a number', () => {
    const storage = createFakeStorage();
    storage.set('ar-settings', JSON.stringify({ version: 1, value: { rangeKm: null, hasShownPassengerNotice: true } }));

    expect(createSettings(storage).store.getState().rangeKm).toBe(2);
  });

  it('keeps the passenger notice visible while the range changes', () => {
    const { store, updateSettings } = createSettings();
    updateSettings({ mode: 'driving' });

    updateSettings({ rangeKm: 10 });

    expect(store.getState().isPassengerNoticeVisible).toBe(true);
  });

  it('hides the passenger notice on return to walking mode', () => {
    const { store, updateSettings } = createSettings();
    updateSettings({ mode: 'driving' });

    updateSettings({ mode: 'walking' });

    expect(store.getState().isPassengerNoticeVisible).toBe(false);
  });

  it('does not repeat the passenger notice after a restart', () => {
    const firstLaunch = createSettings();
    firstLaunch.updateSettings({ mode: 'driving' });
    const { store, updateSettings } = createSettings(firstLaunch.storage);

    updateSettings({ mode: 'driving' });

    expect(store.getState().isPassengerNoticeVisible).toBe(false);
  });
});
