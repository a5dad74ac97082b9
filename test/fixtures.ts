import type {
  Course,
  Frame,
  GuideEvent,
  LocalizedText,
  SavedLocation,
  SocialProvider,
  Spot,
} from '@/services/api-types';

const UPDATED_AT = '2027-01-01T00:00:00.000Z';

export const SOCIAL_PROVIDER: SocialProvider = {
  name: 'Example',
  authorizationEndpoint: 'https://example.test/authorize',
  clientId: 'app',
  scopes: [],
};

/** Languages that are not given are missing. */
export function createText(translations: Partial<LocalizedText> = {}): LocalizedText {
  return { ja: '', en: '', zh: '', ko: '', ...translations };
}

export function createSpot(overrides: Partial<Spot> = {}): Spot {
  return {
    id: 'izumo-taisha',
    name: { ja: '出雲大社', en: 'Izumo Taisha', zh: '出云大社', ko: '이즈모 타이샤' },
    nameKana: '',
    aliases: [],
    genre: 'shrine_temple',
    city: 'izumo',
    lat: 35.40199,
    lng: 132.68547,
    addressText: createText({ ja: '島根県出雲市大社町', en: 'Taisha-cho, Izumo, Shimane' }),
    sights: createText({ ja: '縁結びの神社です。', en: 'A shrine known for matchmaking.' }),
    access: createText({ ja: '駅から徒歩10分。', en: 'A 10-minute walk from the station.' }),
    photos: [],
    photoCredits: [],
    openingHours: [],
    hoursNote: createText(),
    feeText: createText(),
    phone: '',
    website: '',
    news: [],
    localPick: false,
    likeCount: 0,
    published: true,
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

export function createCourse(overrides: Partial<Course> = {}): Course {
  return {
    id: 'taisha-walk',
    title: createText({ ja: '大社さんぽ', en: 'Taisha walk' }),
    description: createText({ ja: '神社から浜まで歩きます。', en: 'From the shrine to the beach.' }),
    stopSpotIds: ['izumo-taisha', 'inasa-no-hama'],
    distanceKm: 1.2,
    durationMin: 40,
    polyline: [
      [132.68547, 35.40199],
      [132.67233, 35.40031],
    ],
    localPick: false,
    likeCount: 0,
    published: true,
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

export function createEvent(overrides: Partial<GuideEvent> = {}): GuideEvent {
  return {
    id: 'summer-festival',
    title: createText({ ja: '夏まつり', en: 'Summer festival' }),
    startDate: '2027-08-01',
    endDate: '2027-08-01',
    city: 'matsue',
    venueSpotId: null,
    description: createText({ ja: '湖に花火が上がります。', en: 'Fireworks over the lake.' }),
    sourceNote: createText(),
    published: true,
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

export function createFrame(overrides: Partial<Frame> = {}): Frame {
  return {
    id: 'torii',
    name: createText({ ja: '鳥居', en: 'Torii' }),
    overlayUrl: '/media/torii',
    orientation: 'portrait',
    mascot: false,
    published: true,
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

export function createSavedLocation(overrides: Partial<SavedLocation> = {}): SavedLocation {
  return {
    id: crypto.randomUUID(),
    label: 'My hotel',
    lat: 35.3615,
    lng: 132.7565,
    createdAt: UPDATED_AT,
    ...overrides,
  };
}

/** Returns `count` saved locations with distinct labels. */
export function createSavedLocations(count: number): SavedLocation[] {
  return Array.from({ length: count }, (_, index) => createSavedLocation({ label: `Location ${index}` }));
}
