import { describe, expect, it } from 'vitest';

import { copyPaths, getChangedPaths, mergeValues } from './three-way-merge';

const FIRST_NEWS = { id: 'first', body: 'Festival' };

const base = {
  name: { ja: '松江城', ko: '' },
  access: { ja: 'バス', ko: '' },
  lat: 35.4,
  lng: 133.0,
  photos: ['/media/a'],
  photoCredits: [''],
  news: [FIRST_NEWS],
};

describe('getChangedPaths', () => {
  it('returns the dotted path of a changed translation', () => {
    expect(getChangedPaths(base, { ...base, name: { ...base.name, ko: '마쓰에성' } })).toEqual(['name.ko']);
  });

  it('returns one path for a changed array', () => {
    expect(getChangedPaths(base, { ...base, photos: ['/media/b', '/media/a'] })).toEqual(['photos']);
  });

  it('returns no path for a deep copy', () => {
    expect(getChangedPaths(base, structuredClone(base))).toEqual([]);
  });
});

describe('copyPaths', () => {
  it('copies lng together with lat', () => {
    expect(copyPaths(base, { ...base, lat: 35.5, lng: 133.1 }, ['lat'])).toMatchObject({ lat: 35.5, lng: 133.1 });
  });

  it('leaves target unchanged', () => {
    const target = structuredClone(base);

    copyPaths(target, { ...base, name: { ja: '千鳥城', ko: '' } }, ['name.ja']);

    expect(target).toEqual(base);
  });
});

describe('mergeValues', () => {
  it('keeps a local name.ko and a remote access.ja without conflict', () => {
    const local = { ...base, name: { ...base.name, ko: '마쓰에성' } };
    const remote = { ...base, access: { ...base.access, ja: '徒歩' } };

    const result = mergeValues({ base, local, remote });

    expect(result).toMatchObject({ values: { ...base, name: local.name, access: remote.access }, conflictPaths: [] });
  });

  it('merges changes to different languages of one field', () => {
    const local = { ...base, name: { ...base.name, ko: '마쓰에성' } };
    const remote = { ...base, name: { ...base.name, ja: '国宝 松江城' } };

    const { values } = mergeValues({ base, local, remote });

    expect(values.name).toEqual({ ja: '国宝 松江城', ko: '마쓰에성' });
  });

  it('keeps the local text and reports its path when both sides changed it', () => {
    const local = { ...base, access: { ...base.access, ja: '電車' } };
    const remote = { ...base, access: { ...base.access, ja: '徒歩' } };

    const result = mergeValues({ base, local, remote });

    expect(result).toMatchObject({ values: local, conflictPaths: ['access.ja'] });
  });

  it('reports no conflict when both sides made the same change', () => {
    const changed = { ...base, lat: 35.5 };

    expect(mergeValues({ base, local: changed, remote: changed }).conflictPaths).toEqual([]);
  });

  it('never pairs local photoCredits with remote photos', () => {
    const local = { ...base, photoCredits: ['Tourism office'] };
    const remote = { ...base, photos: ['/media/b'] };

    const result = mergeValues({ base, local, remote });

    expect(result).toMatchObject({ values: local, conflictPaths: ['photos'] });
  });

  it('keeps the news items that each side added', () => {
    const local = { ...base, news: [{ id: 'local', body: 'Tour' }, FIRST_NEWS] };
    const remote = { ...base, news: [{ id: 'remote', body: 'Closed' }, FIRST_NEWS] };

    const { values } = mergeValues({ base, local, remote });

    expect(values.news.map((item) => item.id)).toEqual(['local', 'first', 'remote']);
  });

  it('drops a remotely removed news item while keeping a local addition', () => {
    const local = { ...base, news: [{ id: 'local', body: 'Tour' }, FIRST_NEWS] };

    const { values } = mergeValues({ base, local, remote: { ...base, news: [] } });

    expect(values.news.map((item) => item.id)).toEqual(['local']);
  });

  it('reports no conflict when each side added a news item', () => {
    const local = { ...base, news: [{ id: 'local', body: 'Tour' }, FIRST_NEWS] };
    const remote = { ...base, news: [{ id: 'remote', body: 'Closed' }, FIRST_NEWS] };

    expect(mergeValues({ base, local, remote }).conflictPaths).toEqual([]);
  });
});

describe('mergeValues when both sides edited one news item and added another', () => {
  const local = {
    ...base,
    news: [
      { id: 'local', body: 'Tour' },
      { ...FIRST_NEWS, body: 'Postponed' },
    ],
  };
  const remote = {
    ...base,
    news: [
      { id: 'remote', body: 'Closed' },
      { ...FIRST_NEWS, body: 'Cancelled' },
    ],
  };

  it('reports a conflict at news', () => {
    expect(mergeValues({ base, local, remote }).conflictPaths).toEqual(['news']);
  });

  it('has both additions and the local edit in values', () => {
    const { values } = mergeValues({ base, local, remote });

    expect(values.news.map((item) => item.body)).toEqual(['Tour', 'Postponed', 'Closed']);
  });

  it('has both additions and the remote edit in remotePreferredValues', () => {
    const { remotePreferredValues } = mergeValues({ base, local, remote });

    expect(remotePreferredValues.news.map((item) => item.body)).toEqual(['Closed', 'Cancelled', 'Tour']);
  });
});
