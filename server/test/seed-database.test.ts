import { describe, expect, it } from 'vitest';
import { insertSampleData } from '../dev/sample-data/insert-sample-data.ts';
import { spots } from '../src/database/schema.ts';
import { seedDatabase } from '../src/seed/seed-database.ts';
import { createText, updateSpot } from './support/fixtures.ts';
import { setUpTestApp } from './support/test-app.ts';

const { database, sendRequest } = setUpTestApp();

describe('seedDatabase', () => {
  it('publishes every item that it reports', async () => {
    const counts = await seedDatabase(database);

    const responses = await Promise.all(['/spots', '/courses', '/frames'].map((path) => sendRequest('GET', path)));

    expect(responses.map(({ body }) => body.items.length)).toEqual([counts.spots, counts.courses, counts.frames]);
    expect(counts.spots).toBeGreaterThanOrEqual(120);
  });

  it('neither overwrites an edited spot nor restores a retired one when run again', async () => {
    await seedDatabase(database);
    await updateSpot(database, 'matsue-castle', { name: createText('国宝 松江城') });
    await updateSpot(database, 'izumo-taisha', { published: false, retiredAt: new Date() });
    const expectedRows = await database.select().from(spots).orderBy(spots.id);

    const counts = await seedDatabase(database);

    expect(counts).toEqual({ spots: 0, courses: 0, frames: 0 });
    expect(await database.select().from(spots).orderBy(spots.id)).toEqual(expectedRows);
  });
});

describe('insertSampleData', () => {
  it('includes an event that ended yesterday in Japan', async () => {
    await seedDatabase(database);

    await insertSampleData(database, new Date('2027-08-01T15:00:00Z'));

    const { body } = await sendRequest('GET', '/events');
    expect(body.items).toContainEqual(expect.objectContaining({ id: 'sample-ended-market', endDate: '2027-08-01' }));
  });
});
