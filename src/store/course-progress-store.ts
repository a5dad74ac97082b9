import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StorageCapability } from '@/device/storage';
import type { CourseWalk, StopOutcome } from '@/lib/course-walk';
import type { Course } from '@/services/api-types';
import { createPersistedValue } from '@/services/persisted-value';

export type CourseProgressState = {
  /** The one walk in progress, or a finished walk whose summary has not been closed. */
  walk: CourseWalk | null;
  startWalk: (course: Course) => void;
  recordStopResult: (stopIndex: number, outcome: StopOutcome) => void;
  /** Makes a passed stop the next one again. */
  returnToStop: (stopIndex: number) => void;
  resumeArrivalDetection: () => void;
  endWalk: () => void;
};

export type CourseProgressStore = StoreApi<CourseProgressState>;

function isCourseWalk(value: unknown): value is CourseWalk {
  const walk = value as Partial<CourseWalk> | null;
  return (
    typeof walk?.course?.id === 'string' &&
    typeof walk.startedAtMs === 'number' &&
    [walk.course.stopSpotIds, walk.course.polyline, walk.results].every(Array.isArray)
  );
}

export function createCourseProgressStore({ storage }: { storage: StorageCapability }): CourseProgressStore {
  const persistedWalk = createPersistedValue({ storage, key: 'course-walk', version: 1, isValid: isCourseWalk });

  return createStore<CourseProgressState>((set, get) => {
    function saveWalk(walk: CourseWalk): void {
      persistedWalk.write(walk);
      set({ walk });
    }

    return {
      walk: persistedWalk.read(),

      startWalk: ({ id, title, stopSpotIds, polyline, distanceKm }) => {
        const course = { id, title, stopSpotIds, polyline, distanceKm };
        saveWalk({ course, startedAtMs: Date.now(), results: [], isArrivalSuspended: false });
      },

      recordStopResult: (stopIndex, outcome) => {
        const { walk } = get();
        // A tap and a position update can report the same stop.
        if (!walk || walk.results.some((result) => result.stopIndex === stopIndex)) return;
        const results = [...walk.results, { stopIndex, outcome, recordedAtMs: Date.now() }];
        saveWalk({ ...walk, results, isArrivalSuspended: false });
      },

      returnToStop: (stopIndex) => {
        const { walk } = get();
        if (!walk) return;
        const results = walk.results.filter((result) => result.stopIndex < stopIndex);
        saveWalk({ ...walk, results, isArrivalSuspended: true });
      },

      resumeArrivalDetection: () => {
        const { walk } = get();
        if (walk?.isArrivalSuspended) saveWalk({ ...walk, isArrivalSuspended: false });
      },

      endWalk: () => {
        persistedWalk.remove();
        set({ walk: null });
      },
    };
  });
}
