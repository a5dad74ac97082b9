/** The user confirms every dialog, unless a test mocks another result. */
export function createFakeDialogs() {
  return { confirmAction: jest.fn(() => Promise.resolve(true)) };
}
