import { readFile } from 'node:fs/promises';

import { expect, test } from './support/editor';
import { createText, REMOTE_COORDINATES } from './support/editor-api';
import { createCsvFile, createKmlFile } from './support/import-files';

const COORDINATE_CELLS = `${REMOTE_COORDINATES.lat},${REMOTE_COORDINATES.lng}`;

test('the valid rows of an imported sheet appear in the app once published', async ({
  page,
  editor,
  visitor,
  suffix,
}) => {
  await editor.openPath('/spots');
  await page.getByRole('link', { name: 'Import' }).click();
  await editor.uploadFiles(
    createCsvFile(
      '名称,名称_英語,住所,緯度,経度',
      `山の足湯 ${suffix},Hill Footbath ${suffix},安来市広瀬町,${COORDINATE_CELLS}`,
      `峠の茶屋 ${suffix},Pass Tea House ${suffix},安来市広瀬町,,`,
      `谷の展望台 ${suffix},Valley Lookout ${suffix},安来市広瀬町,${COORDINATE_CELLS}`,
    ),
  );

  await editor.getButton('Import 2 rows').click();
  await editor.getButton('Publish the 2 new items').click();
  await editor.getButton('Publish the 2 new items').waitFor({ state: 'detached' });
  await visitor.launch({ path: '/search' });
  await visitor.page.getByRole('searchbox').fill(suffix);

  await expect(visitor.page.getByText(`Hill Footbath ${suffix}`)).toBeVisible();
  await expect(visitor.page.getByText(`Valley Lookout ${suffix}`)).toBeVisible();
  await expect(visitor.page.getByText(`Pass Tea House ${suffix}`)).toBeHidden();
});

test('a sheet with an unknown title imports with the chosen field and genre', async ({ page, editor, api, suffix }) => {
  await editor.openPath('/spots/import');
  await editor.uploadFiles(createCsvFile('物件,エリア,緯度,経度', `山の足湯 ${suffix},安来,${COORDINATE_CELLS}`));

  await editor.getButton('Match columns').click();
  await editor.selectOption('Field for 物件', 'Name (Japanese)');
  await editor.selectOption(editor.labels.imports.preview.defaultGenre, 'Onsen');
  await editor.getButton('Import 1 row').click();
  await page.getByText('Imported: 1 new').waitFor();

  expect(await api.sendRequest('GET', `/spots?search=${suffix}`)).toMatchObject({
    items: [{ genre: 'onsen', status: 'draft' }],
  });
});

test('a translation typed into a downloaded export is stored by importing it', async ({ page, editor, api }) => {
  const spot = await api.createSpot('Hill Footbath', { sights: createText('Untranslated', '足湯') });
  await editor.openPath('/spots/import');
  await editor.getButton('Export').click();
  const download = page.waitForEvent('download');
  await page.getByRole('menuitem', { name: 'CSV' }).click();
  const lines = (await readFile(await (await download).path(), 'utf8')).split('\r\n');
  const ownLines = lines.filter((line, index) => index === 0 || line.startsWith(spot.id));

  await editor.uploadFiles(createCsvFile(...ownLines.map((line) => line.replace('Untranslated', 'A footbath'))));
  await editor.getButton('Import 1 row').click();
  await page.getByText('1 updated').waitFor();

  expect((await api.getSpot(spot.id)).sights.en).toBe('A footbath');
});

test('a file above 10 MB is refused with the limit', async ({ page, editor }) => {
  await editor.openPath('/events/import');

  await editor.uploadFiles({ ...createCsvFile(), buffer: Buffer.alloc(10 * 1024 * 1024 + 1) });

  await expect(page.getByRole('alert')).toContainText('at most 10 MB');
});

test('a loaded track gives a new course its line and stops', async ({ page, editor, api, suffix }) => {
  const lastStop = await api.createSpot('Summit', { lat: 35.22, lng: 133.15 });
  const firstStop = await api.createSpot('Trailhead', { lat: 35.21, lng: 133.15 });
  await editor.openPath('/courses/new');
  await page.getByRole('textbox').first().fill(`山道 ${suffix}`);

  await editor.getButton('Load from GPX or KML').click();
  await editor.uploadFiles(
    createKmlFile([
      [133.15, 35.21],
      [133.155, 35.215],
      [133.15, 35.22],
    ]),
  );
  await editor.getButton('Use the line and stops').click();

  const course = await api.getCourse(await editor.saveForm());
  expect(course.polyline).toHaveLength(3);
  expect(course.stopSpotIds).toEqual([firstStop.id, lastStop.id]);
});

test('a track with a gap can be used only after the clerk chooses how to treat it', async ({ page, editor }) => {
  await editor.openPath('/courses/new');
  await editor.getButton('Load from GPX or KML').click();
  await editor.uploadFiles(
    createKmlFile(
      [
        [133.1, 35.21],
        [133.1, 35.22],
      ],
      [
        [133.1, 35.229],
        [133.1, 35.24],
      ],
    ),
  );
  await expect(page.getByText('The line has a gap of 1,001 m')).toBeVisible();
  await expect(editor.getButton('Use only the line')).toBeHidden();

  await page.getByRole('radio', { name: 'Use only part 1' }).check();

  await expect(editor.getButton('Use only the line')).toBeVisible();
});
