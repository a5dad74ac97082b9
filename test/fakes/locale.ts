export function createFakeLocale() {
  return { getLanguageTags: jest.fn(() => ['en-US']) };
}
