import type { RandomCapability } from '@/device/random';

export function createFakeRandom() {
  return { getNumber: jest.fn(() => 0.5) } satisfies RandomCapability;
}
