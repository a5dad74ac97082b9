import { expect } from '@playwright/test';

import type {
  Collection,
  CourseFields,
  EventFields,
  FrameFields,
  LocalizedText,
  SpotFields,
} from '../../server/editor/src/api/api-types';
import { fetchSignInCode } from './accounts';
import { API_URL } from './environment';

type Item<Fields> = Fields & { id: string; revision: number };

const COLLECTIONS: Collection[] = ['spots', 'courses', 'events', 'frames'];
const DAY_MS = 24 * 60 * 60 * 1000;

/** In the hills south of Yasugi, so that these spots are not near any position that another test uses. */
export const REMOTE_COORDINATES = { lat: 35.25, lng: 133.2 };

export function createText(en = '', ja = en && `${en}（日本語）`): LocalizedText {
  return { ja, en, zh: '', ko: '' };
}

export function getFutureDate(dayCount: number) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

async function sendRequest<Result>(method: string, path: string, body?: object, token?: string) {
  const response = await fetch(API_URL + path, {
    method,
    headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  return (response.status === 204 ? undefined : await response.json()) as Result;
}

/** Retries, because a code that another worker requests for the same address replaces this one. */
export async function createToken(email: string) {
  let token = '';
  await expect(async () => {
    await sendRequest('POST', '/auth/code', { email, language: 'en' });
    ({ token } = await sendRequest<{ token: string }>('POST', '/auth/verify', {
      email,
      code: await fetchSignInCode(email),
    }));
  }).toPass();
  return token;
}

/** Arranges content through /admin. Each name ends with `suffix`, which is unique to the test. */
export function createEditorApi(token: string, suffix: string) {
  const send = <Result>(method: string, path: string, body?: object) =>
    sendRequest<Result>(method, `/admin${path}`, body, token);

  return {
    sendRequest: send,

    createSpot: (name: string, overrides: Partial<SpotFields> = {}) =>
      send<Item<SpotFields>>('POST', '/spots', {
        ...REMOTE_COORDINATES,
        name: createText(`${name} ${suffix}`),
        nameKana: '',
        aliases: [],
        genre: 'nature',
        city: 'yasugi',
        addressText: createText(),
        sights: createText(),
        access: createText(),
        photos: [],
        photoCredits: [],
        openingHours: [],
        hoursNote: createText(),
        feeText: createText(),
        phone: '',
        website: '',
        news: [],
        localPick: false,
        published: false,
        ...overrides,
      } satisfies SpotFields),

    createCourse: (title: string, stopSpotIds: string[], overrides: Partial<CourseFields> = {}) =>
      send<Item<CourseFields>>('POST', '/courses', {
        title: createText(`${title} ${suffix}`),
        description: createText(),
        stopSpotIds,
        durationMin: 60,
        polyline: [],
        localPick: false,
        published: false,
        ...overrides,
      } satisfies CourseFields),

    createEvent: (title: string, overrides: Partial<EventFields> = {}) =>
      send<Item<EventFields>>('POST', '/events', {
        title: createText(`${title} ${suffix}`),
        startDate: getFutureDate(200),
        endDate: getFutureDate(200),
        city: 'yasugi',
        venueSpotId: null,
        description: createText(),
        sourceNote: createText(),
        published: false,
        ...overrides,
      } satisfies EventFields),

    /** Reuses the overlay of a starter frame. */
    async createFrame(name: string, overrides: Partial<FrameFields> = {}) {
      const { items } = await sendRequest<{ items: FrameFields[] }>('GET', '/frames');
      const fields = { ...items[0], name: createText(`${name} ${suffix}`), published: false, ...overrides };
      return send<Item<FrameFields>>('POST', '/frames', fields);
    },

    getSpot: (id: string) => send<Item<SpotFields>>('GET', `/spots/${id}`),
    getCourse: (id: string) => send<Item<CourseFields>>('GET', `/courses/${id}`),

    updateSpot: (spot: Item<SpotFields>, changes: Partial<SpotFields>) =>
      send<Item<SpotFields>>('PUT', `/spots/${spot.id}`, { ...spot, ...changes }),

    /** Retires every item whose name has the suffix, so that later tests do not see it. */
    async retireItems() {
      for (const collection of COLLECTIONS) {
        const { items } = await send<{ items: { id: string }[] }>('GET', `/${collection}?search=${suffix}`);
        for (const { id } of items) await send('POST', `/${collection}/${id}/retire`);
      }
    },
  };
}

export type EditorApi = ReturnType<typeof createEditorApi>;
