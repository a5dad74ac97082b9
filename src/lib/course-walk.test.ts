import { getWalkMinutes, getWalkStops, isAtNextStop, type CourseWalk, type StopOutcome } from '@/lib/course-walk';
import { createCourse, createSpot } from '@test/fixtures';

/** Returns the coordinates `meters` north of the first stop. */
function getCoordinatesAt(meters: number) {
  return { lat: 35.4 + meters / 111_195, lng: 133 };
}

const spots = [
  createSpot({ id: 'first', ...getCoordinatesAt(0) }),
  createSpot({ id: 'second', ...getCoordinatesAt(30) }),
  createSpot({ id: 'third', ...getCoordinatesAt(500) }),
];

function createWalk(outcomes: StopOutcome[]): CourseWalk {
  return {
    course: createCourse({ stopSpotIds: spots.map(({ id }) => id) }),
    startedAtMs: 0,
    results: outcomes.map((outcome, stopIndex) => ({ stopIndex, outcome, recordedAtMs: stopIndex * 600_000 })),
    isArrivalSuspended: false,
  };
}

function getStopsAfter(outcomes: StopOutcome[], retiredSpotId?: string) {
  const availableSpots = spots.filter(({ id }) => id !== retiredSpotId);
  return getWalkStops(createWalk(outcomes), new Map(availableSpots.map((spot) => [spot.id, spot])));
}

describe('getWalkStops', () => {
  it('makes the first stop next in a new walk', () => {
    expect(getStopsAfter([]).map(({ status }) => status)).toEqual(['next', 'upcoming', 'upcoming']);
  });

  it('makes the stop after the latest result next', () => {
    expect(getStopsAfter(['reached', 'skipped']).map(({ status }) => status)).toEqual(['reached', 'skipped', 'next']);
  });

  it('advances past a retired spot and renumbers the following stop', () => {
    const stops = getStopsAfter(['reached'], 'second');

    expect(stops[1]).toMatchObject({ spot: { id: 'third' }, status: 'next', number: 2, stopIndex: 2 });
  });

  it('has no next stop when the only remaining spot is retired', () => {
    expect(getStopsAfter(['reached', 'reached'], 'third').map(({ status }) => status)).not.toContain('next');
  });
});

describe('isAtNextStop', () => {
  it.each([
    [39, true],
    [41, false],
  ])('at %i m from the stop returns %s', (distanceMeters, expected) => {
    expect(isAtNextStop(getStopsAfter([]), getCoordinatesAt(-distanceMeters))).toBe(expected);
  });

  it('returns false within the radius while the last reached stop is nearer', () => {
    expect(isAtNextStop(getStopsAfter(['reached']), getCoordinatesAt(5))).toBe(false);
  });

  it('returns true once an adjacent next stop is the nearer one', () => {
    expect(isAtNextStop(getStopsAfter(['reached']), getCoordinatesAt(20))).toBe(true);
  });
});

describe('getWalkMinutes', () => {
  it('measures from the start to the latest result', () => {
    expect(getWalkMinutes(createWalk(['reached', 'reached', 'reached']))).toBe(20);
  });
});
