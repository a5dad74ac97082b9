import { getMapsUrl } from '@/lib/maps-url';

const COORDINATES = { lat: 35.475, lng: 133.05 };

describe('getMapsUrl', () => {
  it('returns a geo URL with encoded parentheses on Android', () => {
    expect(getMapsUrl(COORDINATES, 'Car (P2)', 'android')).toBe('geo:35.475,133.05?q=35.475,133.05(Car%20%28P2%29)');
  });

  it('returns an Apple Maps URL with an encoded ampersand on iOS', () => {
    expect(getMapsUrl(COORDINATES, 'B&B', 'ios')).toBe('https://maps.apple.com/?ll=35.475,133.05&q=B%26B');
  });
});
