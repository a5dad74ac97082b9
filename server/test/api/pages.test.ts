import { describe, expect, it } from 'vitest';
import { users } from '../../src/database/schema.ts';
import { createText, insertCourse, insertEvent, insertSpot, insertSpots, insertUser } from '../support/fixtures.ts';
import { setUpTestApp } from '../support/test-app.ts';

const { database, getLastSignInCode, sendRequest } = setUpTestApp({
  PUBLIC_URL: 'https://guide.example.test',
  CONTACT_EMAIL: 'office@example.test',
  PLAY_STORE_URL: 'https://store.example.test/kumoji',
});

describe('GET /share/spots/:id', () => {
  const name = createText('松江城', { en: 'Matsue Castle', zh: '松江城堡' });

  it('has Open Graph tags with absolute URLs', async () => {
    await insertSpot(database, { id: 'castle', name, photos: ['/media/abc'] });

    const { body } = await sendRequest('GET', '/share/spots/castle?lang=en');

    expect(body).toContain('<meta property="og:title" content="Matsue Castle" />');
    expect(body).toContain(
      '<meta property="og:image" content="https://guide.example.test/media/abc/link-preview.jpg" />',
    );
    expect(body).toContain(
      '<meta property="og:url" content="https://guide.example.test/share/spots/castle?lang=en" />',
    );
  });

  it('has a JPEG og:image for a spot without photos', async () => {
    await insertSpot(database, { id: 'castle' });
    const { body } = await sendRequest('GET', '/share/spots/castle');
    const imageUrl = new URL(String(/og:image" content="(.+?)"/.exec(body)?.[1]));

    const { headers } = await sendRequest('GET', imageUrl.pathname);

    expect(headers.get('Content-Type')).toBe('image/jpeg');
  });

  it('links to the spot in the app and to the configured store', async () => {
    await insertSpot(database, { id: 'castle' });

    const { body } = await sendRequest('GET', '/share/spots/castle');

    expect(body).toContain('href="kumoji://spots/castle"');
    expect(body).toContain('href="https://store.example.test/kumoji"');
    expect(body).not.toContain('App Store');
  });

  it.each([
    { query: '?lang=ja', expectedTitle: '松江城' },
    { query: '?lang=ko', expectedTitle: 'Matsue Castle' },
    { query: '?lang=fr', expectedTitle: '松江城堡' },
    { query: '', expectedTitle: '松江城堡' },
  ])('shows $expectedTitle for the query $query in a Chinese browser', async ({ query, expectedTitle }) => {
    await insertSpot(database, { id: 'castle', name });

    const { body } = await sendRequest('GET', `/share/spots/castle${query}`, {
      headers: { 'Accept-Language': 'zh-CN' },
    });

    expect(body).toContain(`<h1>${expectedTitle}</h1>`);
  });

  it('shows a current closure and omits an expired one', async () => {
    const newsItem = { body: createText(''), postedAt: '2020-01-01' };
    await insertSpot(database, {
      id: 'castle',
      news: [
        { ...newsItem, id: 'current', closure: { reason: 'maintenance', startDate: '2020-01-01', endDate: null } },
        { ...newsItem, id: 'expired', closure: { reason: 'weather', startDate: '2020-01-01', endDate: '2020-01-02' } },
      ],
    });

    const { body } = await sendRequest('GET', '/share/spots/castle');

    expect(body).toContain('Closed for maintenance');
    expect(body).not.toContain('Closed for bad weather');
  });

  it('shows a seasonal opening rule with its weekdays', async () => {
    const rule = {
      weekdays: [0, 6],
      season: { start: '04-01', end: '09-30' },
      timeRanges: [{ opensAt: '08:30', closesAt: '18:00' }],
    };
    await insertSpot(database, { id: 'castle', openingHours: [rule] });

    const { body } = await sendRequest('GET', '/share/spots/castle');

    expect(body).toContain('Apr 1 – Sep 30: Sun, Sat · 08:30–18:00');
  });

  it.each(['spots/draft', 'spots/retired', 'spots/unknown', 'spots/%00', 'users/draft'])(
    'shows a 404 page for %s',
    async (path) => {
      await insertSpots(database, [
        { id: 'draft', published: false },
        { id: 'retired', retiredAt: new Date() },
      ]);

      const response = await sendRequest('GET', `/share/${path}`);

      expect(response).toMatchObject({ status: 404, body: expect.stringContaining('This page is not in the guide') });
    },
  );
});

describe('GET /share/courses/:id', () => {
  it('links to published stops and omits unpublished ones', async () => {
    await insertSpots(database, [{ id: 'castle' }, { id: 'draft', published: false }]);
    await insertCourse(database, { id: 'walk', stopSpotIds: ['castle', 'draft'] });

    const { body } = await sendRequest('GET', '/share/courses/walk');

    expect(body).toContain('/share/spots/castle');
    expect(body).not.toContain('/share/spots/draft');
  });
});

describe('GET /share/events/:id', () => {
  it('shows the date of a past one-day event and says that it ended', async () => {
    await insertEvent(database, { id: 'festival', startDate: '2020-08-01', endDate: '2020-08-01' });

    const { body } = await sendRequest('GET', '/share/events/festival');

    expect(body).toContain('>August 1, 2020 · Matsue<');
    expect(body).toContain('This event has ended.');
  });
});

describe('escaping', () => {
  const markup = '"><script>alert(1)</script>';
  const escapedMarkup = '&quot;&gt;&lt;script&gt;';
  const text = createText(markup, { en: `${markup} in English` });

  it.each(['spots', 'courses', 'events'])('escapes every staff text under /share/%s', async (collection) => {
    await insertSpot(database, {
      id: 'item',
      name: text,
      addressText: text,
      sights: text,
      access: text,
      hoursNote: text,
      feeText: text,
      phone: markup,
      website: `https://example.test/${markup}`,
      photoCredits: [markup],
      news: [{ id: 'news', body: text, postedAt: '2027-01-01', closure: null }],
    });
    await insertCourse(database, { id: 'item', title: text, description: text, stopSpotIds: ['item', 'other'] });
    await insertEvent(database, { id: 'item', title: text, description: text, sourceNote: text, venueSpotId: 'item' });

    const { body } = await sendRequest('GET', `/share/${collection}/item`);

    expect(body).not.toContain('<script>');
    expect(body).toContain(escapedMarkup);
  });

  it('escapes the address that the deletion form repeats', async () => {
    const { body } = await sendRequest('POST', '/account-deletion', { body: new URLSearchParams({ email: markup }) });

    expect(body).toContain(`value="${escapedMarkup}`);
  });

  it('escapes the path that the 404 page repeats', async () => {
    const { body } = await sendRequest('GET', `/share/spots/${encodeURIComponent(markup)}`);

    expect(body).toContain('This page is not in the guide');
    expect(body).not.toContain('<script>');
  });
});

describe('GET /privacy', () => {
  it.each([
    ['ja', 'プライバシーポリシー'],
    ['en', 'Privacy notice'],
    ['zh', '隐私声明'],
    ['ko', '개인정보 처리방침'],
  ])('shows the notice in %s with the contact address', async (language, expectedTitle) => {
    const { body } = await sendRequest('GET', `/privacy?lang=${language}`);

    expect(body).toContain(`<h1>${expectedTitle}</h1>`);
    expect(body).toContain('mailto:office@example.test');
  });

  it('has a content security policy that forbids scripts', async () => {
    const { headers } = await sendRequest('GET', '/privacy');

    expect(headers.get('Content-Security-Policy')).toContain("default-src 'none'");
  });
});

describe('GET /static/pages.css', () => {
  it('serves the style sheet', async () => {
    const { headers } = await sendRequest('GET', '/static/pages.css');

    expect(headers.get('Content-Type')).toContain('text/css');
  });
});

describe('POST /account-deletion', () => {
  const email = 'visitor@example.test';

  function submitForm(fields: Record<string, string>) {
    return sendRequest('POST', '/account-deletion', { body: new URLSearchParams(fields) });
  }

  it('deletes the account when given the mailed code', async () => {
    await insertUser(database, { email });
    await submitForm({ email });

    const response = await submitForm({ email, code: getLastSignInCode() });

    expect(response.body).toContain('Your account is deleted');
    expect(await database.$count(users)).toBe(0);
  });

  it('keeps the account when given a wrong code', async () => {
    await insertUser(database, { email });
    await submitForm({ email });

    const response = await submitForm({ email, code: '0' });

    expect(response.body).toContain('This code is invalid or has expired.');
    expect(await database.$count(users)).toBe(1);
  });

  it('refuses to delete the last administrator', async () => {
    await insertUser(database, { email, role: 'admin' });
    await submitForm({ email });

    const response = await submitForm({ email, code: getLastSignInCode() });

    expect(response).toMatchObject({ status: 409, body: expect.stringContaining('last administrator') });
  });

  it('keeps an invalid address in its field', async () => {
    const response = await submitForm({ email: 'visitor@example' });

    expect(response).toMatchObject({ status: 422, body: expect.stringContaining('value="visitor@example"') });
  });

  it('responds 422 to a malformed multipart body', async () => {
    const headers = { 'Content-Type': 'multipart/form-data; boundary=x' };

    const response = await sendRequest('POST', '/account-deletion', { body: 'truncated', headers });

    expect(response.status).toBe(422);
  });
});
