import { getMetersPerPoint, projectCoordinates } from '@/lib/map-projection';
import { getMapSymbols } from '@/lib/map-symbols';
import { createPinIndex } from '@/lib/pin-clusters';

const MATSUE_STATION = { lat: 35.46409, lng: 133.06396 };
const cafe = { spotId: 'cafe', title: 'Cafe', genre: 'food', lat: 35.466, lng: 133.064 } as const;
const shop = { spotId: 'shop', title: 'Shop', genre: 'shop', lat: 35.468, lng: 133.064 } as const;

function getSymbolsAtZoom(zoom: number, overrides: Partial<Parameters<typeof getMapSymbols>[0]> = {}) {
  return getMapSymbols({
    camera: { ...projectCoordinates(MATSUE_STATION), metersPerPoint: getMetersPerPoint(zoom) },
    viewport: { width: 400, height: 800 },
    language: 'ja',
    pinIndex: createPinIndex([]),
    stops: [],
    routeVertices: [],
    landmarks: [],
    obstacles: [],
    ...overrides,
  });
}

describe('getMapSymbols', () => {
  it('labels the five cities at region zoom', () => {
    const cities = getSymbolsAtZoom(8.2).filter(({ kind, label }) => kind === 'city' && label);

    expect(cities.map(({ text }) => text)).toEqual(['出雲', '松江', '安来', '米子', '境港']);
  });

  it('names the station and the nearby spots at street zoom', () => {
    const symbols = getSymbolsAtZoom(15, { landmarks: [cafe, shop] });

    expect(symbols.map(({ text }) => text)).toEqual(['松江駅', 'Cafe', 'Shop']);
  });

  it('omits a landmark that a station covers', () => {
    const symbols = getSymbolsAtZoom(15, { landmarks: [{ ...cafe, ...MATSUE_STATION }] });

    expect(symbols.map(({ kind }) => kind)).toEqual(['station']);
  });

  it('clusters two pins 220 m apart at region zoom', () => {
    const [symbol] = getSymbolsAtZoom(9, { pinIndex: createPinIndex([cafe, shop]) });

    expect(symbol).toMatchObject({ kind: 'cluster', cluster: { pinCount: 2 } });
  });

  it('separates two pins 220 m apart at street zoom', () => {
    const symbols = getSymbolsAtZoom(15, { pinIndex: createPinIndex([cafe, shop]) });

    expect(symbols.filter(({ kind }) => kind === 'pin')).toHaveLength(2);
  });

  it('omits a pin far outside the viewport', () => {
    const symbols = getSymbolsAtZoom(15, { pinIndex: createPinIndex([{ ...cafe, lng: 132.7 }]) });

    expect(symbols.map(({ kind }) => kind)).not.toContain('pin');
  });
});
