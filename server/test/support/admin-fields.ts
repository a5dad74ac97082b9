import { createText } from './fixtures.ts';

export function createSpotFields(overrides: object = {}) {
  return {
    name: createText('松江城'),
    nameKana: '',
    aliases: [],
    genre: 'sight',
    city: 'matsue',
    lat: 35.4752,
    lng: 133.0506,
    addressText: createText(''),
    sights: createText(''),
    access: createText(''),
    photos: [],
    photoCredits: [],
    openingHours: [],
    hoursNote: createText(''),
    feeText: createText(''),
    phone: '',
    website: '',
    news: [],
    localPick: false,
    published: true,
    ...overrides,
  };
}

export function createCourseFields(stopSpotIds: string[], overrides: object = {}) {
  return {
    title: createText('城下町散歩'),
    description: createText(''),
    stopSpotIds,
    durationMin: 40,
    polyline: [],
    localPick: false,
    published: true,
    ...overrides,
  };
}

export function createEventFields(overrides: object = {}) {
  return {
    title: createText('水郷祭'),
    startDate: '2099-08-01',
    endDate: '2099-08-02',
    city: 'matsue',
    venueSpotId: null,
    description: createText(''),
    sourceNote: createText(''),
    published: true,
    ...overrides,
  };
}

export function createFrameFields(overlayUrl: string, overrides: object = {}) {
  return { name: createText('雲'), overlayUrl, orientation: 'portrait', mascot: false, published: true, ...overrides };
}
