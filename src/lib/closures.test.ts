import { findActiveClosure } from '@/lib/closures';
import { createClosureNews } from '@test/spot-fixtures';

describe('findActiveClosure', () => {
  const spot = { news: [createClosureNews({ startDate: '2027-09-10', endDate: '2027-09-12' })] };

  it.each(['2027-09-10', '2027-09-12'])('finds a closure of September 10 to 12 on %s', (date) => {
    expect(findActiveClosure(spot, date)).toMatchObject({ startDate: '2027-09-10' });
  });

  it.each(['2027-09-09', '2027-09-13'])('ignores a closure of September 10 to 12 on %s', (date) => {
    expect(findActiveClosure(spot, date)).toBeNull();
  });

  it('prefers the closure without an end date when two apply', () => {
    const news = [createClosureNews({ reason: 'maintenance', startDate: '2027-01-01', endDate: null }), ...spot.news];

    expect(findActiveClosure({ news }, '2027-09-11')).toMatchObject({ reason: 'maintenance' });
  });
});
