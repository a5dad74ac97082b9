export function createFakeHaptics() {
  return { playSelection: jest.fn<void, []>(), playSuccess: jest.fn<void, []>() };
}
