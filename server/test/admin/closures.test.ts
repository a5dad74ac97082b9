import { describe, expect, it } from 'vitest';
import type { Closure } from '../../src/catalog/schemas.ts';
import { addDays, getJapanDate } from '../../src/common/japan-date.ts';
import { setUpAdminApp } from '../support/admin-app.ts';
import { createText, insertSpot, insertSpots } from '../support/fixtures.ts';

const { database, sendRequest, sendAdminRequest, getAdminBody } = setUpAdminApp();

const CURRENT_CLOSURE: Closure = { reason: 'weather', startDate: '2020-08-01', endDate: null };

function announceClosure(spotIds: string[], closure: Closure, text = '') {
  return sendAdminRequest('POST', '/closures', { spotIds, closure, body: createText(text) });
}

function insertClosedSpot(id: string, closure: Closure) {
  return insertSpot(database, { id, news: [{ id: 'notice', body: createText(''), postedAt: '2020-07-31', closure }] });
}

async function getNews(spotId: string) {
  return (await getAdminBody(`/spots/${spotId}`)).news;
}

describe('POST /admin/closures', () => {
  it('delivers the closure to visitors for the chosen spots only', async () => {
    await insertSpots(database, [{ id: 'boat' }, { id: 'castle' }, { id: 'museum' }]);

    await announceClosure(['boat', 'castle'], CURRENT_CLOSURE);

    expect((await sendRequest('GET', '/spots')).body.items).toMatchObject([
      { id: 'museum', news: [] },
      { id: 'boat', news: [{ closure: CURRENT_CLOSURE }] },
      { id: 'castle', news: [{ closure: CURRENT_CLOSURE }] },
    ]);
  });

  it('amends the end date and keeps the text when a closure is announced again', async () => {
    await insertSpot(database, { id: 'boat' });
    await announceClosure(['boat'], CURRENT_CLOSURE, '台風のため');

    await announceClosure(['boat'], { ...CURRENT_CLOSURE, endDate: '2020-08-03' });

    expect(await getNews('boat')).toMatchObject([{ body: { ja: '台風のため' }, closure: { endDate: '2020-08-03' } }]);
  });

  it('reports an end before the start at closure.endDate', async () => {
    const response = await announceClosure(['boat'], { ...CURRENT_CLOSURE, endDate: '2020-07-31' });

    expect(Object.keys(response.body.fieldErrors)).toEqual(['closure.endDate']);
  });
});

describe('GET /admin/closures', () => {
  it('returns a current closure and not an expired one', async () => {
    await insertClosedSpot('boat', CURRENT_CLOSURE);
    await insertClosedSpot('castle', { ...CURRENT_CLOSURE, endDate: '2020-08-03' });

    const { items } = await getAdminBody('/closures');

    expect(items).toEqual([{ spotId: 'boat', newsId: 'notice', closure: CURRENT_CLOSURE }]);
  });
});

describe('POST /admin/closures/end', () => {
  const body = { items: [{ spotId: 'boat', newsId: 'notice' }] };

  it('ends a current closure yesterday', async () => {
    await insertClosedSpot('boat', CURRENT_CLOSURE);

    await sendAdminRequest('POST', '/closures/end', body);

    const { news, updatedAt } = await getAdminBody('/spots/boat');
    expect(news[0].closure.endDate).toBe(addDays(getJapanDate(new Date(updatedAt)), -1));
  });

  it('withdraws a closure that has not begun', async () => {
    await insertClosedSpot('boat', { ...CURRENT_CLOSURE, startDate: '2099-08-01' });

    await sendAdminRequest('POST', '/closures/end', body);

    expect(await getNews('boat')).toEqual([]);
  });
});
