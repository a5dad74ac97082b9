import { expect, test } from './support/editor';
import { getFutureDate, REMOTE_COORDINATES, type EditorApi } from './support/editor-api';

const PUBLISHED = { published: true };
const NOT_FOUND_TITLE = 'We can’t find that page';

async function createStops(api: EditorApi) {
  return [
    await api.createSpot('Trailhead', PUBLISHED),
    await api.createSpot('Summit', { ...PUBLISHED, lat: REMOTE_COORDINATES.lat + 0.009 }),
  ] as const;
}

async function createCourse(api: EditorApi) {
  const [trailhead, summit] = await createStops(api);
  return api.createCourse('Ridge Walk', [trailhead.id, summit.id], PUBLISHED);
}

test('shows a spot in the app after it is created and published', async ({ editor, visitor, suffix }) => {
  await editor.openPath('/spots/new');

  await editor.selectOption('Genre', 'Nature');
  await editor.selectOption('City', 'Yasugi');
  await editor.getTextbox('Name (日本語)').fill(`丘の公園 ${suffix}`);
  await editor.getTextbox('Name (English)').fill(`Hilltop Park ${suffix}`);
  await editor.getTextbox('Latitude').fill('３５．２５');
  await editor.getTextbox('Longitude').fill('１３３．２');
  await editor.setPublished(true);
  await visitor.launch({ path: `/spots/${await editor.saveForm()}` });

  await expect(visitor.page.getByRole('heading', { name: `Hilltop Park ${suffix}` })).toBeVisible();
});

test('shows a course in the app after it is created and published', async ({ editor, api, visitor, suffix }) => {
  const [trailhead, summit] = await createStops(api);
  await editor.openPath('/courses/new');

  await editor.getTextbox('Title (日本語)').fill(`尾根歩き ${suffix}`);
  await editor.selectSpot('Add a stop', trailhead.name.en);
  await editor.selectSpot('Add a stop', summit.name.en);
  await editor.getButton('Use the suggested 45 minutes').click();
  await editor.setPublished(true);
  await visitor.launch({ path: `/courses/${await editor.saveForm()}` });

  await expect(visitor.page.getByTestId(/^stop-row-/)).toContainText([trailhead.name.en, summit.name.en]);
});

test('shows an event in the app after it is created and published', async ({ editor, api, visitor, suffix }) => {
  const venue = await api.createSpot('Village Hall', PUBLISHED);
  await editor.openPath('/events/new');

  await editor.getTextbox('Title (日本語)').fill(`収穫祭 ${suffix}`);
  await editor.selectSpot('Venue', venue.name.en);
  await editor.getTextbox('Start date').fill(getFutureDate(200));
  await editor.setPublished(true);
  await visitor.launch({ path: `/events/${await editor.saveForm()}` });

  await expect(visitor.page.getByRole('heading', { name: `収穫祭 ${suffix}` })).toBeVisible();
});

test('shows a frame in the app after it is created and published', async ({ page, editor, visitor, suffix }) => {
  await editor.openPath('/frames/new');

  await editor.getTextbox('Name (日本語)').fill(`花火 ${suffix}`);
  await editor.uploadFiles('server/seed/frames/festival-fireworks.png');
  await page.getByText('Landscape, transparent').waitFor();
  await editor.setPublished(true);
  await visitor.launch({ path: `/frames/${await editor.saveForm()}`, permissions: { camera: 'granted' } });

  await expect(visitor.page.getByRole('heading', { name: `花火 ${suffix}` })).toBeVisible();
});

const CONTENT_TYPES: {
  collection: string;
  nameLabel: string;
  createItem: (api: EditorApi) => Promise<{ id: string }>;
}[] = [
  { collection: 'spots', nameLabel: 'Name', createItem: (api) => api.createSpot('Hilltop Park', PUBLISHED) },
  { collection: 'courses', nameLabel: 'Title', createItem: createCourse },
  { collection: 'events', nameLabel: 'Title', createItem: (api) => api.createEvent('Harvest Fair', PUBLISHED) },
  { collection: 'frames', nameLabel: 'Name', createItem: (api) => api.createFrame('Spring', PUBLISHED) },
];

for (const { collection, nameLabel, createItem } of CONTENT_TYPES) {
  test.describe(`with one of the ${collection} cached in the app`, () => {
    let itemPath: string;

    test.beforeEach(async ({ editor, api, visitor, suffix }) => {
      itemPath = `/${collection}/${(await createItem(api)).id}`;
      await visitor.launch({ path: itemPath, permissions: { camera: 'granted' } });
      await visitor.page.getByRole('heading', { name: suffix }).waitFor();
      await editor.openPath(itemPath);
    });

    test('shows its edited name after a sync', async ({ editor, visitor, suffix }) => {
      await editor.getTextbox(`${nameLabel} (English)`).fill(`Renamed ${suffix}`);
      await editor.saveForm();
      await visitor.restart(itemPath);

      await expect(visitor.page.getByRole('heading', { name: `Renamed ${suffix}` })).toBeVisible();
    });

    test('removes it after it is retired and the app syncs', async ({ editor, visitor }) => {
      await editor.retireItem();
      await visitor.restart(itemPath);

      await expect(visitor.page.getByText(NOT_FOUND_TITLE)).toBeVisible();
    });
  });
}
