import { describe, expect, it } from 'vitest';

import { parseListQuery, updateListParams } from './list-query';

describe('parseListQuery', () => {
  it('reads the filters and the page from the URL', () => {
    const query = parseListQuery('spots', new URLSearchParams('status=draft&city=izumo&page=3'));

    expect(query).toMatchObject({ status: 'draft', city: 'izumo', page: 3 });
  });

  it('ignores an unknown city', () => {
    expect(parseListQuery('spots', new URLSearchParams('city=tokyo')).city).toBeUndefined();
  });

  it.each(['0', '-1', '1.5', 'last'])('reads page=%s as the first page', (page) => {
    expect(parseListQuery('spots', new URLSearchParams({ page })).page).toBe(1);
  });
});

describe('updateListParams', () => {
  it('drops the page when a filter changes', () => {
    expect(String(updateListParams(new URLSearchParams('page=3'), { city: 'izumo' }))).toBe('city=izumo');
  });

  it('keeps the filters when the page changes', () => {
    expect(String(updateListParams(new URLSearchParams('city=izumo'), { page: 2 }))).toBe('city=izumo&page=2');
  });

  it('removes an emptied search', () => {
    expect(updateListParams(new URLSearchParams('search=castle'), { search: '' }).size).toBe(0);
  });
});
