import { expect, test } from './support/editor';
import { createText } from './support/editor-api';

test.describe('when two editors load one spot and the other saves access.ja first', () => {
  let spotId: string;

  test.beforeEach(async ({ editor, api }) => {
    const spot = await api.createSpot('Hilltop Park');
    spotId = spot.id;
    await editor.openPath(`/spots/${spotId}`);
    await editor.getButton('Save').waitFor();
    await api.updateSpot(spot, { access: createText('', 'バスで20分') });
  });

  test('a save of name.ko gets 409, keeps the typed text and shows the other change', async ({ page, editor }) => {
    await editor.getTextbox('Name (한국어)').fill('언덕 공원');

    const response = await editor.submitForm();

    expect(response.status()).toBe(409);
    await expect(page.getByRole('alert', { name: 'admin changed this' })).toContainText('バスで20分');
    await expect(editor.getTextbox('Name (한국어)')).toHaveValue('언덕 공원');
  });

  test('resubmitting name.ko stores both changes', async ({ editor, api }) => {
    await editor.getTextbox('Name (한국어)').fill('언덕 공원');
    await editor.submitForm();

    await editor.saveForm();

    expect(await api.getSpot(spotId)).toMatchObject({ name: { ko: '언덕 공원' }, access: { ja: 'バスで20分' } });
  });

  test('"Use theirs" replaces a conflicting access.ja', async ({ editor }) => {
    await editor.getTextbox('Access (日本語)').fill('車で10分');
    await editor.submitForm();

    await editor.getButton('Use theirs').click();

    await expect(editor.getTextbox('Access (日本語)')).toHaveValue('バスで20分');
  });

  test('restoring the first version and saving undoes the other change', async ({ page, editor, api }) => {
    await editor.selectMenuItem('History');
    await editor.getButton('Restore this version').click();
    await page.getByRole('dialog').waitFor({ state: 'hidden' });

    await editor.saveForm();

    expect((await api.getSpot(spotId)).access.ja).toBe('');
  });
});

test.describe('with unsaved text in the form', () => {
  const TYPED_TEXT = '丘の上の公園です。';
  let spotId: string;

  test.beforeEach(async ({ editor, api }) => {
    spotId = (await api.createSpot('Hilltop Park')).id;
    await editor.openPath(`/spots/${spotId}`);
    await editor.getTextbox('Sights (日本語)').fill(TYPED_TEXT);
  });

  test('a link asks first, and "Keep editing" keeps the text', async ({ page, editor }) => {
    await page.getByRole('link', { name: 'Dashboard' }).click();
    await editor.getButton('Keep editing').click();

    await expect(editor.getTextbox('Sights (日本語)')).toHaveValue(TYPED_TEXT);
  });

  test('"Discard changes" follows the link', async ({ page, editor }) => {
    await page.getByRole('link', { name: 'Dashboard' }).click();
    await editor.getButton('Discard changes').click();

    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Dashboard');
  });

  test('a save after a failed request stores the text', async ({ page, context, editor, api }) => {
    await context.setOffline(true);
    await editor.getButton('Save').click();
    await page.getByText('The server could not be reached').waitFor();
    await context.setOffline(false);

    await editor.saveForm();

    expect((await api.getSpot(spotId)).sights.ja).toBe(TYPED_TEXT);
  });

  test('a save after an expired sign-in is renewed stores the text', async ({ context, editor, api, staffMember }) => {
    await context.clearCookies();
    await editor.submitForm();
    await editor.submitCode(await editor.requestCode(staffMember.email));
    await editor.page.getByRole('dialog').waitFor({ state: 'hidden' });

    await editor.saveForm();

    expect((await api.getSpot(spotId)).sights.ja).toBe(TYPED_TEXT);
  });
});

test('names the event that uses a spot before retiring the spot', async ({ page, editor, api }) => {
  const spot = await api.createSpot('Village Hall');
  const event = await api.createEvent('Harvest Fair', { venueSpotId: spot.id });
  await editor.openPath(`/spots/${spot.id}`);

  await editor.selectMenuItem('Retire');

  await expect(page.getByRole('dialog')).toContainText(event.title.en);
});

test('publishes a retired spot after it is restored', async ({ editor, api }) => {
  const spot = await api.createSpot('Hilltop Park');
  await api.sendRequest('POST', `/spots/${spot.id}/retire`);
  await editor.openPath(`/spots/${spot.id}`);

  await editor.getButton('Restore as a draft').click();
  await editor.setPublished(true);
  await editor.saveForm();

  expect((await api.getSpot(spot.id)).published).toBe(true);
});
