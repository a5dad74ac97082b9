import { expect, test } from './support/editor';
import { getFutureDate, REMOTE_COORDINATES, type EditorApi } from './support/editor-api';
import type { EditorPage } from './support/editor-page';

async function fillSpotFields(editor: EditorPage) {
  await editor.selectOption('Genre', 'Nature');
  await editor.selectOption('City', 'Yasugi');
  await editor.getTextbox('Latitude').fill('３５．２５');
  await editor.getTextbox('Longitude').fill('１３３．２');
}

async function fillCourseFields(editor: EditorPage, api: EditorApi) {
  const trailhead = await api.createSpot('Trailhead', { published: true });
  const summit = await api.createSpot('Summit', { published: true, lat: REMOTE_COORDINATES.lat + 0.009 });
  await editor.selectSpot('Add a stop', trailhead.name.en);
  await editor.selectSpot('Add a stop', summit.name.en);
  await editor.getButton('Use the suggested 45 minutes').click();
}

async function fillEventFields(editor: EditorPage, api: EditorApi) {
  const venue = await api.createSpot('Village Hall', { published: true });
  await editor.selectSpot('Venue', venue.name.en);
  await editor.getTextbox('Start date').fill(getFutureDate(200));
}

async function fillFrameFields(editor: EditorPage) {
  await editor.uploadFiles('server/seed/frames/festival-fireworks.png');
  await editor.page.getByText('Landscape, transparent').waitFor();
}

const CONTENT_TYPES = [
  { collection: 'spots', nameLabel: 'Name', fillFields: fillSpotFields },
  { collection: 'courses', nameLabel: 'Title', fillFields: fillCourseFields },
  { collection: 'events', nameLabel: 'Title', fillFields: fillEventFields },
  { collection: 'frames', nameLabel: 'Name', fillFields: fillFrameFields },
];

for (const { collection, nameLabel, fillFields } of CONTENT_TYPES) {
  test(`syncs each stage of the life cycle of ${collection} to the app`, async ({ editor, api, visitor, suffix }) => {
    const itemPath = await test.step('created and published', async () => {
      await editor.openPath(`/${collection}/new`);
      await editor.getTextbox(`${nameLabel} (日本語)`).fill(`新規 ${suffix}`);
      await fillFields(editor, api);
      await editor.setPublished(true);
      const path = `/${collection}/${await editor.saveForm()}`;
      await visitor.launch({ path, permissions: { camera: 'granted' } });

      await expect(visitor.page.getByRole('heading', { name: `新規 ${suffix}` })).toBeVisible();
      return path;
    });

    await test.step('edited', async () => {
      await editor.getTextbox(`${nameLabel} (English)`).fill(`Renamed ${suffix}`);
      await editor.saveForm();
      await visitor.restart(itemPath);

      await expect(visitor.page.getByRole('heading', { name: `Renamed ${suffix}` })).toBeVisible();
    });

    await test.step('retired', async () => {
      await editor.retireItem();
      await visitor.restart(itemPath);

      await expect(visitor.page.getByText('We can’t find that page')).toBeVisible();
    });
  });
}
