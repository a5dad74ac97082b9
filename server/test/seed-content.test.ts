import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { difference, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { courseFieldsSchema } from '../src/admin/courses/schemas.ts';
import { spotFieldsSchema } from '../src/admin/spots/schemas.ts';
import { estimateWalkingMinutes, getDistanceMeters, getLengthKm, type Position } from '../src/common/geo.ts';
import { createEmptySpotFields } from '../src/common/empty-spot.ts';
import { CITIES, GENRES } from '../src/common/taxonomy.ts';
import { readSeedFiles, SEED_DIRECTORY } from '../src/seed/seed-files.ts';

// readSeedFiles throws when an item does not match the catalog schemas.
const seedFiles = await readSeedFiles();
const { spots, courses, frames } = seedFiles;

const PUBLICATION_FIELDS = { localPick: false, published: true };

const localizedTexts = [
  ...spots.flatMap((spot) => [spot.name, spot.addressText, spot.sights, spot.access]),
  ...courses.flatMap((course) => [course.title, course.description]),
  ...frames.map((frame) => frame.name),
];

function getSpot(spotId: string) {
  const spot = spots.find(({ id }) => id === spotId);
  if (!spot) throw new Error(`No seed spot has the ID ${spotId}`);
  return spot;
}

function getSpotPosition(spotId: string): Position {
  const { lng, lat } = getSpot(spotId);
  return [lng, lat];
}

/** Returns the index of the last polyline point within 10 m of the spot, or -1. A loop may pass a spot twice. */
function findPolylineIndex(polyline: Position[], spotId: string) {
  return polyline.findLastIndex((position) => getDistanceMeters(position, getSpotPosition(spotId)) <= 10);
}

describe('seed files', () => {
  it.each(['spots', 'courses', 'frames'] as const)('%s have unique IDs', (collection) => {
    const ids = seedFiles[collection].map((item) => item.id);

    expect(ids).toEqual(uniq(ids));
  });

  it.each([
    ['ja', /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u],
    ['en', /\p{Script=Latin}/u],
    ['zh', /\p{Script=Han}/u],
    ['ko', /\p{Script=Hangul}/u],
  ] as const)('every text has a %s translation in the script of that language', (language, scriptPattern) => {
    const untranslatedTexts = localizedTexts.filter((text) => !scriptPattern.test(text[language]));

    expect(untranslatedTexts).toEqual([]);
  });

  it.each([
    ['images', spots.flatMap((spot) => spot.images)],
    ['frames', frames.map((frame) => frame.overlay)],
  ])('the %s directory contains every referenced file', async (directory, referencedFileNames) => {
    const fileNames = await readdir(path.join(SEED_DIRECTORY, directory));

    expect(difference(referencedFileNames, fileNames)).toEqual([]);
  });
});

describe('seed spots', () => {
  it('number at least 120', () => {
    expect(spots.length).toBeGreaterThanOrEqual(120);
  });

  it.each(CITIES)('number at least 12 in %s', (city) => {
    const citySpots = spots.filter((spot) => spot.city === city);

    expect(citySpots.length).toBeGreaterThanOrEqual(12);
  });

  it('cover every genre', () => {
    const genres = new Set(spots.map((spot) => spot.genre));

    expect(genres).toEqual(new Set(GENRES));
  });

  it('match the spot schema of the editor API', () => {
    const invalidSpots = spots.filter(
      (spot) => !spotFieldsSchema.safeParse({ ...createEmptySpotFields(), ...spot, ...PUBLICATION_FIELDS }).success,
    );

    expect(invalidSpots).toEqual([]);
  });

  it('have a nameKana in hiragana', () => {
    const invalidSpots = spots.filter((spot) => !/^[\p{Script=Hiragana}ー ]+$/u.test(spot.nameKana));

    expect(invalidSpots).toEqual([]);
  });

  it('have at least one image each', () => {
    const spotsWithoutImages = spots.filter((spot) => spot.images.length === 0);

    expect(spotsWithoutImages).toEqual([]);
  });
});

describe('seed courses', () => {
  it('number at least 8', () => {
    expect(courses.length).toBeGreaterThanOrEqual(8);
  });

  it('cover every city', () => {
    const stops = courses.flatMap((course) => course.stopSpotIds.map(getSpot));

    const cities = new Set(stops.map((spot) => spot.city));

    expect(cities).toEqual(new Set(CITIES));
  });
});

describe.each(courses)('seed course $id', (course) => {
  const { stopSpotIds, polyline, distanceKm, durationMin } = course;

  it('matches the course schema of the editor API', () => {
    const result = courseFieldsSchema.safeParse({ ...course, ...PUBLICATION_FIELDS });

    expect(result.error).toBeUndefined();
  });

  it('has at most 2 km between consecutive stops', () => {
    const positions = stopSpotIds.map(getSpotPosition);

    const legDistancesMeters = positions.map((position, index) =>
      getDistanceMeters(positions[index - 1] ?? position, position),
    );

    expect(Math.max(...legDistancesMeters)).toBeLessThanOrEqual(2_000);
  });

  it('has a polyline point within 10 m of every stop', () => {
    const missedSpotIds = stopSpotIds.filter((spotId) => findPolylineIndex(polyline, spotId) === -1);

    expect(missedSpotIds).toEqual([]);
  });

  it('has a polyline that passes the stops in order', () => {
    const indexes = stopSpotIds.map((spotId) => findPolylineIndex(polyline, spotId));

    expect(indexes).toEqual(indexes.toSorted((first, second) => first - second));
  });

  it('has a distanceKm equal to the length of its polyline', () => {
    expect(distanceKm).toBe(getLengthKm(polyline));
  });

  it('has a durationMin of the walking time plus 10 to 45 minutes a stop', () => {
    const visitMinutesPerStop = (durationMin - estimateWalkingMinutes(distanceKm)) / stopSpotIds.length;

    expect(visitMinutesPerStop).toBeGreaterThanOrEqual(10);
    expect(visitMinutesPerStop).toBeLessThanOrEqual(45);
  });
});
