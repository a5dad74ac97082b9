import { nativeRandom } from '@/device/random';

describe('nativeRandom', () => {
  it('returns the value of Math.random', () => {
    jest.spyOn(Math, 'random').mockReturnValueOnce(0.042);

    expect(nativeRandom.getNumber()).toBe(0.042);
  });
});
