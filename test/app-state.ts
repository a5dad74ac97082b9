import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(status: AppStateStatus) => void>();

/** Replaces the preset's inert AppState mock with one that starts in the foreground and that `setAppState` drives. */
export function installFakeAppState() {
  Object.assign(AppState, {
    currentState: 'active',
    addEventListener(type: string, listener: (status: AppStateStatus) => void) {
      if (type === 'change') listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });
}

export async function setAppState(status: AppStateStatus) {
  Object.assign(AppState, { currentState: status });
  await act(() => listeners.forEach((listener) => listener(status)));
}
