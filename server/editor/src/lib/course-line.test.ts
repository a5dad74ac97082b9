import { describe, expect, it } from 'vitest';

import { getStopKeys, insertPosition, isFarFromLine, suggestDurationMin, type Position } from './course-line';

const WEST: Position = [133.0, 35.4];
const CENTER: Position = [133.1, 35.4];
const EAST: Position = [133.2, 35.4];

describe('insertPosition', () => {
  it('inserts a point beside the second segment into that segment', () => {
    const position: Position = [133.15, 35.41];

    expect(insertPosition([WEST, CENTER, EAST], position)).toEqual([WEST, CENTER, position, EAST]);
  });

  it('appends to a line of one point', () => {
    expect(insertPosition([WEST], EAST)).toEqual([WEST, EAST]);
  });
});

describe('isFarFromLine', () => {
  it('returns false 100 m from the middle of a long segment', () => {
    expect(isFarFromLine([WEST, EAST], [133.1, 35.4009])).toBe(false);
  });

  it('returns true 9 km beyond the end of the line', () => {
    expect(isFarFromLine([WEST, CENTER], EAST)).toBe(true);
  });
});

describe('suggestDurationMin', () => {
  it('suggests 105 minutes for 4 km and 3 stops', () => {
    expect(suggestDurationMin(4, 3)).toBe(105);
  });
});

describe('getStopKeys', () => {
  it('gives distinct keys to the first and last stop of a loop', () => {
    expect(new Set(getStopKeys(['station', 'castle', 'station'])).size).toBe(3);
  });

  it('keeps the key of a stop that moves', () => {
    expect(getStopKeys(['castle', 'station'])).toEqual(getStopKeys(['station', 'castle']).toReversed());
  });
});
