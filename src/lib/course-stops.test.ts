import { getCoverSpot } from '@/lib/course-stops';
import { createSpot, createText } from '@test/fixtures';

const museum = createSpot({ id: 'museum', name: createText({ ja: '資料館' }), photos: ['/media/generic'] });
const boat = createSpot({ id: 'boat', name: createText({ ja: '遊覧船' }), photos: ['/media/boat'] });
const castle = createSpot({ id: 'castle', name: createText({ ja: '松江城' }), photos: ['/media/castle'] });
const allSpots = [museum, boat, castle, { ...museum, id: 'other-museum' }];
const stops = [museum, boat, castle].map((spot, stopIndex) => ({ spot, stopIndex, number: stopIndex + 1 }));

describe('getCoverSpot', () => {
  it('returns the stop that the title names', () => {
    expect(getCoverSpot(createText({ ja: '松江城さんぽ' }), stops, allSpots)).toBe(castle);
  });

  it('returns the first stop with its own photo when the title names none', () => {
    expect(getCoverSpot(createText({ ja: 'まち歩き' }), stops, allSpots)).toBe(boat);
  });
});
