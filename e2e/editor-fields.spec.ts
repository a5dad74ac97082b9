import { expect, test } from './support/editor';
import { createText, REMOTE_COORDINATES } from './support/editor-api';

const PHOTO_PATHS = ['server/seed/images/matsue-castle.webp', 'server/seed/images/lake-shinji.webp'];

test.describe('the spot form', () => {
  let spotId: string;

  test.beforeEach(async ({ editor, api }) => {
    spotId = (await api.createSpot('Hilltop Park', { sights: createText('A view of the lake') })).id;
    await editor.openPath(`/spots/${spotId}`);
  });

  test('fills the longitude when "lat, lng" is pasted into the latitude', async ({ page, context, editor }) => {
    await context.grantPermissions(['clipboard-write']);
    await editor.getTextbox('Latitude').click();
    await page.evaluate(() => navigator.clipboard.writeText('35.47514, 133.05076'));

    await page.keyboard.press('ControlOrMeta+V');

    await expect(editor.getTextbox('Longitude')).toHaveValue('133.05076');
  });

  test('increases the latitude when the map is clicked north of the pin', async ({ page, editor }) => {
    await page
      .locator('.leaflet-container')
      .first()
      .click({ position: { x: 150, y: 30 } });

    expect(Number(await editor.getTextbox('Latitude').inputValue())).toBeGreaterThan(REMOTE_COORDINATES.lat);
  });

  test('reports swapped coordinates at the latitude', async ({ editor }) => {
    await editor.getTextbox('Latitude').fill('133.05076');
    await editor.getTextbox('Longitude').fill('35.47514');

    await editor.submitForm();

    await expect(editor.getTextbox('Latitude')).toHaveAccessibleDescription(/swapped/);
  });

  test('reports an empty latitude in Japanese when the editor is in Japanese', async ({ page, editor }) => {
    await page.getByRole('navigation').getByText('日本語').click();
    await editor.getTextbox('緯度').clear();

    await editor.getButton('保存する').click();

    await expect(editor.getTextbox('緯度')).toHaveAccessibleDescription(/入力してください/);
  });

  test('keeps the caret while an input method composes in the middle of a name', async ({ page, context, editor }) => {
    const session = await context.newCDPSession(page);
    await editor.getTextbox('Name (日本語)').fill('国宝城');
    await page.keyboard.press('ArrowLeft');

    await session.send('Input.imeSetComposition', { text: 'まつ', selectionStart: 2, selectionEnd: 2 });
    await session.send('Input.imeSetComposition', { text: 'まつえ', selectionStart: 3, selectionEnd: 3 });
    await page.keyboard.insertText('松江');

    await expect(editor.getTextbox('Name (日本語)')).toHaveValue('国宝松江城');
  });

  test('previews the English text for Korean when the Korean text is missing', async ({ page }) => {
    await page.getByRole('radiogroup', { name: 'Preview language' }).getByText('한국어').click();

    await expect(page.getByRole('region', { name: 'Preview' })).toContainText('볼거리A view of the lake');
  });

  test('keeps a credit with its photo when the photo is dragged to the top', async ({ editor, api }) => {
    await editor.uploadFiles(PHOTO_PATHS);
    await editor.getTextbox('Photo credit (Photo 2)').fill('Tourism office');

    await editor.dragElement(editor.getButton('Move Photo 2'), { x: 0, y: -74 });
    await editor.saveForm();

    expect((await api.getSpot(spotId)).photoCredits).toEqual(['Tourism office', '']);
  });

  test('stores seasonal hours without Monday that end past midnight', async ({ page, editor, api }) => {
    await editor.getButton('Add hours').click();
    await page.getByRole('group', { name: 'Hours 1' }).getByText('Mon', { exact: true }).click();
    await page.getByLabel('Closes: hour').fill('01');
    await page.getByRole('checkbox', { name: 'Only in one season' }).check();
    await page.getByLabel('Season end: month').selectOption('Feb');

    await editor.saveForm();

    expect((await api.getSpot(spotId)).openingHours).toEqual([
      {
        weekdays: [0, 2, 3, 4, 5, 6],
        season: { start: '04-01', end: '02-29' },
        timeRanges: [{ opensAt: '09:00', closesAt: '01:00' }],
      },
    ]);
  });

  test('stores a news item with a maintenance closure', async ({ page, editor, api }) => {
    await editor.getButton('Add news').click();
    await editor.getTextbox('Message (日本語)').fill('遊歩道を補修します。');
    await page.getByRole('switch', { name: 'This is a closure' }).check();
    await page.getByRole('radio', { name: 'Closed for maintenance' }).check();
    await editor.getButton('Done').click();

    await editor.saveForm();

    expect((await api.getSpot(spotId)).news).toMatchObject([
      { body: { ja: '遊歩道を補修します。' }, closure: { reason: 'maintenance' } },
    ]);
  });

  test('opens a sign whose QR code is the share URL', async ({ page, editor }) => {
    await editor.selectMenuItem('QR code sign');

    await expect(page.getByRole('img', { name: `/share/spots/${spotId}` })).toBeVisible();
  });
});

test.describe('the form of a 1 km course', () => {
  let courseId: string;

  test.beforeEach(async ({ editor, api }) => {
    const trailhead = await api.createSpot('Trailhead');
    const summit = await api.createSpot('Summit', { lat: 35.259 });
    courseId = (await api.createCourse('Ridge Walk', [trailhead.id, summit.id])).id;
    await editor.openPath(`/courses/${courseId}`);
    await expect(editor.getTextbox('Distance')).toHaveValue('1.0 km');
  });

  test('stores an added stop after the others', async ({ editor, api }) => {
    const lookout = await api.createSpot('Lookout');

    await editor.selectSpot('Add a stop', lookout.name.en);
    await editor.saveForm();

    expect((await api.getCourse(courseId)).stopSpotIds[2]).toBe(lookout.id);
  });

  test('stores a third point when the map is clicked beside the line', async ({ page, editor, api }) => {
    await page
      .locator('.leaflet-container')
      .first()
      .click({ position: { x: 150, y: 220 } });

    await editor.saveForm();

    expect((await api.getCourse(courseId)).polyline).toHaveLength(3);
  });

  test('recalculates the distance when a point is dragged', async ({ page, editor }) => {
    await editor.dragElement(page.locator('.leaflet-marker-draggable').first(), { x: 300, y: 0 });

    await expect(editor.getTextbox('Distance')).toHaveValue('1.3 km');
  });

  test('returns to 1.0 km when a redraw is undone', async ({ editor }) => {
    await editor.getButton('Redraw').click();

    await editor.getButton('Undo').click();

    await expect(editor.getTextbox('Distance')).toHaveValue('1.0 km');
  });

  test('starts a straight line at the stop that is dragged to the top', async ({ editor, api, suffix }) => {
    await editor.dragElement(editor.getButton(`Move Summit ${suffix}`), { x: 0, y: -38 });

    await editor.saveForm();

    expect((await api.getCourse(courseId)).polyline[0]).toEqual([REMOTE_COORDINATES.lng, 35.259]);
  });
});

test.describe('the form of an event on 2040-08-01', () => {
  test.beforeEach(async ({ editor, api }) => {
    const event = await api.createEvent('Harvest Fair', { startDate: '2040-08-01', endDate: '2040-08-01' });
    await editor.openPath(`/events/${event.id}`);
  });

  test('reports an earlier end date at that field', async ({ editor }) => {
    await editor.getTextbox('End date').fill('2040/7/31');

    await editor.submitForm();

    await expect(editor.getTextbox('End date')).toHaveAccessibleDescription(/cannot be before the start date/);
  });

  test('saves a duplicate on 2041-08-01', async ({ page, editor }) => {
    await editor.selectMenuItem('Duplicate for next year');
    await page.getByRole('heading', { name: 'New event' }).waitFor();

    await editor.saveForm();

    await expect(editor.getTextbox('Start date')).toHaveValue('2041/08/01');
  });

  test('duplicates text that was saved after the form opened', async ({ page, editor }) => {
    await editor.getTextbox('About (日本語)').fill('新米を販売します。');
    await editor.saveForm();

    await editor.selectMenuItem('Duplicate for next year');
    await page.getByRole('heading', { name: 'New event' }).waitFor();

    await expect(editor.getTextbox('About (日本語)')).toHaveValue('新米を販売します。');
  });
});

test.describe('with a Mapbox token', () => {
  // The test server has no token, so its content security policy does not admit the tile host.
  test.use({ bypassCSP: true });

  test('the map requests its tiles with that token', async ({ page, editor }) => {
    const configuration = { mapboxAccessToken: 'pk.test', publicUrl: 'https://example.test' };
    await page.route('**/admin/configuration', (route) => route.fulfill({ json: configuration }));
    await page.route('https://api.mapbox.com/**', (route) => route.fulfill({ path: PHOTO_PATHS[0] }));

    await editor.openPath('/spots/new');

    await expect(page.locator('.leaflet-tile').first()).toHaveAttribute(
      'src',
      /\/\d+\/\d+\/\d+\?access_token=pk\.test$/,
    );
  });
});
