import { createCourseProgressStore } from '@/store/course-progress-store';
import { createFakeStorage } from '@test/fakes/storage';
import { createCourse } from '@test/fixtures';

function createStoreWithWalk() {
  const storage = createFakeStorage();
  const store = createCourseProgressStore({ storage });
  store.getState().startWalk(createCourse());
  return { storage, store };
}

describe('createCourseProgressStore', () => {
  it('restores the stop results after a restart', () => {
    const { storage, store } = createStoreWithWalk();
    store.getState().recordStopResult(0, 'reached');

    const restartedStore = createCourseProgressStore({ storage });

    expect(restartedStore.getState().walk?.results).toMatchObject([{ stopIndex: 0, outcome: 'reached' }]);
  });

  it('ignores a second result for the same stop', () => {
    const { store } = createStoreWithWalk();
    store.getState().recordStopResult(0, 'reached');

    store.getState().recordStopResult(0, 'skipped');

    expect(store.getState().walk?.results).toMatchObject([{ outcome: 'reached' }]);
  });

  it('keeps only the earlier results on returnToStop', () => {
    const { store } = createStoreWithWalk();
    store.getState().recordStopResult(0, 'reached');
    store.getState().recordStopResult(1, 'skipped');

    store.getState().returnToStop(1);

    expect(store.getState().walk?.results).toMatchObject([{ stopIndex: 0 }]);
  });

  it('has no walk after endWalk and a restart', () => {
    const { storage, store } = createStoreWithWalk();

    store.getState().endWalk();

    expect(createCourseProgressStore({ storage }).getState().walk).toBeNull();
  });

  it('has no walk when the stored value lacks its course', () => {
    const storage = createFakeStorage();
    storage.set('course-walk', JSON.stringify({ version: 1, value: { results: [] } }));

    expect(createCourseProgressStore({ storage }).getState().walk).toBeNull();
  });
});
