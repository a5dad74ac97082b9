import { createInstance } from 'i18next';
import { describe, expect, it } from 'vitest';

import { en } from '../../i18n/en';
import { createEmptyText } from '../../lib/localized-text';
import type { ContentValues } from '../content-values';
import { getFieldLabel } from './field-path';
import { formatFieldValue } from './format-field-value';

const t = await createInstance().init({ lng: 'en', resources: { en: { translation: en } } });
const context = { t, language: 'en', getSpotName: (spotId: string) => spotId.toUpperCase() } as const;

describe('formatFieldValue', () => {
  it.each<[string, string, Partial<ContentValues>]>([
    ['name.ko', '마쓰에성', { name: { ...createEmptyText(), ja: '松江城', ko: '마쓰에성' } }],
    ['genre', 'Shrine / temple', { genre: 'shrine_temple' }],
    ['localPick', 'On', { localPick: true }],
    ['lat', '35.47514', { lat: 35.47514 }],
    ['aliases', '千鳥城, Chidori', { aliases: ['千鳥城', 'Chidori'] }],
    ['stopSpotIds', 'A → B', { stopSpotIds: ['a', 'b'] }],
    ['venueSpotId', '', { venueSpotId: null }],
  ])('formats %s as %j', (path, expected, values) => {
    expect(formatFieldValue({ ...values, published: false }, path, context)).toBe(expected);
  });

  it('lists each language of a news item, so that a changed translation is visible', () => {
    const body = { ...createEmptyText(), ja: 'お城まつり', ko: '성 축제' };
    const news = [{ id: 'news', postedAt: '2027-09-01', body, closure: null }];

    expect(formatFieldValue({ news, published: false }, 'news', context)).toBe('2027/09/01\nお城まつり\n성 축제');
  });

  it('names the reason and dates of a closure without a message', () => {
    const closure = { reason: 'weather', startDate: '2027-09-02', endDate: null } as const;
    const news = [{ id: 'news', postedAt: '2027-09-01', body: createEmptyText(), closure }];

    const text = formatFieldValue({ news, published: false }, 'news', context);

    expect(text).toBe('2027/09/01 Closed for bad weather · 2027/09/02 – until further notice');
  });
});

describe('getFieldLabel', () => {
  it.each([
    ['news.0.body.ja', 'News (日本語)'],
    ['openingHours.1.weekdays', 'Opening hours'],
    ['revision', 'Form'],
  ])('labels %s as "%s"', (path, expected) => {
    expect(getFieldLabel(path, t)).toBe(expected);
  });
});
