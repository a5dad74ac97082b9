import { randomUUID } from 'node:crypto';

import { expect, type APIRequestContext } from '@playwright/test';

import type {
  Collection,
  CourseFields,
  EventFields,
  FrameFields,
  LocalizedText,
  SpotFields,
} from '../../server/editor/src/api/api-types';
import { createClient, fetchSignInCode, REAL_BACKEND } from './accounts';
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

/** Retries, because a code that another worker requests for the same address replaces this one. */
export async function createToken(email: string) {
  const client = createClient(REAL_BACKEND);
  let token = '';
  await expect(async () => {
    await client.requestSignInCode(email, 'en');
    ({ token } = await client.verifySignInCode(email, await fetchSignInCode(email)));
  }).toPass();
  return token;
}

/** Arranges content through /admin. Each name ends with a `suffix` that is unique to this instance. */
export function createEditorApi(request: APIRequestContext, token: string) {
  const suffix = randomUUID().slice(0, 8);

  async function sendRequest<Result>(method: string, path: string, data?: object) {
    const headers = { Authorization: `Bearer ${token}` };
    const response = await request.fetch(`${API_URL}/admin${path}`, {
      method,
      headers,
      data,
      failOnStatusCode: true,
      maxRetries: 1,
    });
    return (response.status() === 204 ? undefined : await response.json()) as Result;
  }

  return {
    suffix,
    sendRequest,

    createSpot: (name: string, overrides: Partial<SpotFields> = {}) =>
      sendRequest<Item<SpotFields>>('POST', '/spots', {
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
      sendRequest<Item<CourseFields>>('POST', '/courses', {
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
      sendRequest<Item<EventFields>>('POST', '/events', {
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
      const starterFrame = await sendRequest<FrameFields>('GET', '/frames/cloud-walk');
      const fields = { ...starterFrame, name: createText(`${name} ${suffix}`), published: false, ...overrides };
      return sendRequest<Item<FrameFields>>('POST', '/frames', fields);
    },

    getSpot: (id: string) => sendRequest<Item<SpotFields>>('GET', `/spots/${id}`),
    getCourse: (id: string) => sendRequest<Item<CourseFields>>('GET', `/courses/${id}`),

    updateSpot: (spot: Item<SpotFields>, changes: Partial<SpotFields>) =>
      sendRequest<Item<SpotFields>>('PUT', `/spots/${spot.id}`, { ...spot, ...changes }),

    /** Retires every item whose name has the suffix, so that later tests do not see it. */
    async retireItems() {
      for (const collection of COLLECTIONS) {
        const { items } = await sendRequest<{ items: { id: string }[] }>('GET', `/${collection}?search=${suffix}`);
        for (const { id } of items) await sendRequest('POST', `/${collection}/${id}/retire`);
      }
    },
  };
}

export type EditorApi = ReturnType<typeof createEditorApi>;
