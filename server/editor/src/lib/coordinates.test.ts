import { describe, expect, it } from 'vitest';

import { parseCoordinatePair, parseCoordinates } from './coordinates';

const CASTLE = { lat: 35.47514, lng: 133.05076 };

describe('parseCoordinatePair', () => {
  it.each([
    '35.47514, 133.05076',
    '35.47514\t133.05076\n',
    '(35.475141234,133.050759876)',
    '３５．４７５１４、１３３．０５０７６',
  ])('parses %j to five decimals', (text) => {
    expect(parseCoordinatePair(text)).toEqual(CASTLE);
  });

  it('keeps the order of a swapped pair', () => {
    expect(parseCoordinatePair('133.05076, 35.47514')).toEqual({ lat: CASTLE.lng, lng: CASTLE.lat });
  });

  it.each(['', '35.47514', '35,47514', '松江城'])('returns null for %j', (text) => {
    expect(parseCoordinatePair(text)).toBeNull();
  });
});

describe('parseCoordinates', () => {
  it('accepts full-width digits', () => {
    expect(parseCoordinates('３５．４７５１４', CASTLE.lng)).toEqual(CASTLE);
  });

  it('returns null, not 0, for an empty field', () => {
    expect(parseCoordinates('', CASTLE.lng)).toBeNull();
  });

  it('returns null for a point outside the region', () => {
    expect(parseCoordinates(35.68, 139.76)).toBeNull();
  });
});
