export function createFakeLinks() {
  return { openUrl: jest.fn(() => Promise.resolve()), openSettings: jest.fn(() => Promise.resolve()) };
}
