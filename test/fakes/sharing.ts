export function createFakeSharing() {
  return { shareLink: jest.fn(() => Promise.resolve()), shareImage: jest.fn(() => Promise.resolve()) };
}
