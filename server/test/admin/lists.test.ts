import { describe, expect, it } from 'vitest';
import { setUpAdminApp } from '../support/admin-app.ts';
import { createText, insertCourse, insertEvent, insertSpot, insertSpots } from '../support/fixtures.ts';

const { database, getAdminBody } = setUpAdminApp();

const COMPLETE_NAME = { ja: '出雲大社', en: 'Izumo Taisha', zh: '出云大社', ko: '이즈모 타이샤' };
const FUTURE_DATES = { startDate: '2099-08-01', endDate: '2099-08-01' };

async function listIds(path: string) {
  const { items } = await getAdminBody(encodeURI(path));
  return items.map((item: { id: string }) => item.id);
}

describe('search', () => {
  it.each(['大社', 'TAISHA izumo', 'ｉｚｕｍｏ', '이즈모', 'イズモ', 'ｲｽﾞﾓ', 'oyashiro'])(
    'finds only 出雲大社 for %s',
    async (search) => {
      await insertSpots(database, [
        { id: 'shrine', name: COMPLETE_NAME, nameKana: 'いずもたいしゃ', aliases: ['Oyashiro'] },
        {},
      ]);

      expect(await listIds(`/spots?search=${search}`)).toEqual(['shrine']);
    },
  );

  it('treats % as a literal character', async () => {
    await insertSpot(database);

    expect(await listIds('/spots?search=%')).toEqual([]);
  });
});

describe('filters', () => {
  it.each([
    ['', ['draft', 'published']],
    ['status=published', ['published']],
    ['status=draft', ['draft']],
    ['status=retired', ['retired']],
    ['city=izumo', ['draft']],
    ['genre=onsen', ['published']],
    ['warning=missing_photo', ['draft']],
  ])('returns for "%s" the spots %j', async (query, expectedIds) => {
    await insertSpots(database, [
      { id: 'draft', published: false, city: 'izumo' },
      { id: 'published', genre: 'onsen', photos: [`/media/${'0'.repeat(64)}`] },
      { id: 'retired', retiredAt: new Date() },
    ]);

    expect(await listIds(`/spots?${query}`)).toEqual(expectedIds);
  });

  it('returns a spot with untranslated Korean access text for missingLanguage=ko', async () => {
    const access = createText('バス', { en: 'Bus', zh: '巴士' });
    await insertSpots(database, [{ id: 'partial', name: COMPLETE_NAME, access }, { name: COMPLETE_NAME }]);

    const { items } = await getAdminBody('/spots?missingLanguage=ko');

    expect(items).toMatchObject([{ id: 'partial', missingLanguages: ['ko'] }]);
  });

  it('returns a course with a draft stop for warning=unpublished_spot', async () => {
    await insertSpots(database, [{ id: 'first' }, { id: 'second' }, { id: 'draft', published: false }]);
    await insertCourse(database, { stopSpotIds: ['first', 'second'] });
    await insertCourse(database, { id: 'incomplete', stopSpotIds: ['first', 'draft'] });

    const { items } = await getAdminBody('/courses?warning=unpublished_spot');

    expect(items).toMatchObject([{ id: 'incomplete', warnings: expect.arrayContaining(['unpublished_spot']) }]);
  });

  it('returns an upcoming event at a retired spot, but not a past one, for warning=unpublished_spot', async () => {
    await insertSpot(database, { id: 'hall', retiredAt: new Date() });
    await insertEvent(database, { id: 'upcoming', venueSpotId: 'hall', ...FUTURE_DATES });
    await insertEvent(database, { venueSpotId: 'hall', startDate: '2020-08-01', endDate: '2020-08-01' });
    await insertEvent(database, FUTURE_DATES);

    expect(await listIds('/events?warning=unpublished_spot')).toEqual(['upcoming']);
  });
});

describe('thumbnailUrl', () => {
  const photos = [`/media/${'1'.repeat(64)}`, `/media/${'2'.repeat(64)}`];

  it('is the first photo of the first stop for a course', async () => {
    await insertSpots(database, [{ id: 'castle' }, { id: 'station', photos }]);
    await insertCourse(database, { stopSpotIds: ['station', 'castle'] });

    expect((await getAdminBody('/courses')).items).toMatchObject([{ thumbnailUrl: photos[0] }]);
  });

  it.each([
    ['castle', photos[0]],
    [null, null],
  ])('of an event with the venue %s is %s', async (venueSpotId, expectedUrl) => {
    await insertSpot(database, { id: 'castle', photos });
    await insertEvent(database, { venueSpotId });

    expect((await getAdminBody('/events')).items).toMatchObject([{ thumbnailUrl: expectedUrl }]);
  });
});

describe('order and paging', () => {
  it('returns the third of three spots on page 2 of size 2', async () => {
    await insertSpots(database, [{ id: 'last', nameKana: 'う' }, { nameKana: 'あ' }, { nameKana: 'い' }]);

    const list = await getAdminBody('/spots?pageSize=2&page=2');

    expect(list).toMatchObject({ items: [{ id: 'last' }], totalCount: 3 });
  });

  it('returns the latest change first for sort=updated', async () => {
    await insertSpots(database, [
      { id: 'earlier', updatedAt: new Date('2027-01-01') },
      { id: 'later', updatedAt: new Date('2027-01-02') },
    ]);

    expect(await listIds('/spots?sort=updated')).toEqual(['later', 'earlier']);
  });
});

describe('GET /admin/dashboard', () => {
  it('counts spots by status and warning', async () => {
    await insertSpots(database, [{ name: COMPLETE_NAME }, { published: false }, { retiredAt: new Date() }]);

    const dashboard = await getAdminBody('/dashboard');

    expect(dashboard.spots).toEqual({
      totalCount: 2,
      publishedCount: 1,
      draftCount: 1,
      retiredCount: 1,
      warningCounts: { missing_translation: 1, missing_photo: 2, unpublished_spot: 0 },
    });
  });

  it('counts a course with a draft stop', async () => {
    await insertSpots(database, [{ id: 'published' }, { id: 'draft', published: false }]);
    await insertCourse(database, { stopSpotIds: ['published', 'draft'] });

    const dashboard = await getAdminBody('/dashboard');

    expect(dashboard.courses.warningCounts.unpublished_spot).toBe(1);
  });
});

describe('GET /admin/spot-options', () => {
  it('includes a retired spot with its status', async () => {
    await insertSpot(database, { id: 'hall', retiredAt: new Date() });

    const { items } = await getAdminBody('/spot-options');

    expect(items).toMatchObject([{ id: 'hall', status: 'retired' }]);
  });
});
