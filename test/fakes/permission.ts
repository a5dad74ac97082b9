import type { PermissionStatus } from '@/device/permission';

/** A permission that starts undetermined and that the user grants when prompted. */
export function createFakePermission() {
  let status: PermissionStatus = 'undetermined';
  let promptResult: PermissionStatus = 'granted';

  return {
    getPermission: () => Promise.resolve(status),
    requestPermission: jest.fn(() => {
      if (status === 'undetermined') status = promptResult;
      return Promise.resolve(status);
    }),
    setPermission: (nextStatus: PermissionStatus) => {
      status = nextStatus;
    },
    setPromptResult: (nextResult: PermissionStatus) => {
      promptResult = nextResult;
    },
  };
}
