import { getCourseList } from '@/lib/course-list';
import { createCourse, createSpot } from '@test/fixtures';

const shrine = createSpot({ id: 'shrine', city: 'izumo', lng: 132.69 });
const castle = createSpot({ id: 'castle', city: 'matsue', lng: 133.05 });
const garden = createSpot({ id: 'garden', city: 'yasugi', lng: 133.19 });

const courses = [
  createCourse({ id: 'retired-stops', stopSpotIds: ['retired'], likeCount: 7 }),
  createCourse({ id: 'local-pick', stopSpotIds: ['shrine'], localPick: true, likeCount: 1 }),
  createCourse({ id: 'two-cities', stopSpotIds: ['castle', 'garden'], likeCount: 9 }),
  createCourse({ id: 'garden-only', stopSpotIds: ['garden'], likeCount: 5 }),
];

function getCourseIds(overrides: Partial<Parameters<typeof getCourseList>[1]>) {
  return getCourseList(courses, {
    city: null,
    sort: 'recommended',
    position: null,
    language: 'en',
    spotsById: new Map([shrine, castle, garden].map((spot) => [spot.id, spot])),
    getLikeCount: ({ likeCount }) => likeCount,
    ...overrides,
  }).map(({ id }) => id);
}

describe('getCourseList', () => {
  it('sorts recommended by local pick, then by like count', () => {
    expect(getCourseIds({ sort: 'recommended' })).toEqual(['local-pick', 'two-cities', 'retired-stops', 'garden-only']);
  });

  it('sorts mostLiked by like count alone', () => {
    expect(getCourseIds({ sort: 'mostLiked' })).toEqual(['two-cities', 'retired-stops', 'garden-only', 'local-pick']);
  });

  it('sorts nearest by the distance to the first stop', () => {
    const courseIds = getCourseIds({ sort: 'nearest', position: garden });

    expect(courseIds).toEqual(['garden-only', 'two-cities', 'local-pick', 'retired-stops']);
  });

  it('sorts nearest as recommended when position is null', () => {
    expect(getCourseIds({ sort: 'nearest' })).toEqual(getCourseIds({ sort: 'recommended' }));
  });

  it('matches the city of any stop', () => {
    expect(getCourseIds({ city: 'yasugi' })).toEqual(['two-cities', 'garden-only']);
  });
});
