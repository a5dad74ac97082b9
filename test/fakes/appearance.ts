export function createFakeAppearance() {
  return { setAppearance: jest.fn() };
}
