import { selectFortune } from '@/lib/fortune';

describe('selectFortune', () => {
  it.each([0, 0.05, 0.09999999999999999])('returns a fortune for a mascot frame and %d', (randomValue) => {
    expect(selectFortune({ mascot: true }, randomValue)).not.toBeNull();
  });

  it.each([0.1, 0.999])('returns null for a mascot frame and %d', (randomValue) => {
    expect(selectFortune({ mascot: true }, randomValue)).toBeNull();
  });

  it('returns null for a frame without the mascot and 0', () => {
    expect(selectFortune({ mascot: false }, 0)).toBeNull();
  });

  it('returns a different fortune for each fifth of the lucky range', () => {
    const fortunes = [0.01, 0.03, 0.05, 0.07, 0.09].map((randomValue) => selectFortune({ mascot: true }, randomValue));

    expect(new Set(fortunes).size).toBe(5);
  });
});
