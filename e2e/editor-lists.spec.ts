import { expect, test } from './support/editor';

test('publishes a draft with the switch in its row', async ({ page, editor, api, suffix }) => {
  const spot = await api.createSpot('Hilltop Park');
  await editor.openPath('/spots');
  await page.getByRole('searchbox').fill(suffix);

  await page.getByRole('switch', { name: spot.name.en }).click();
  await page.getByText('is now published').waitFor();

  expect((await api.getSpot(spot.id)).published).toBe(true);
});

test('publishes 26 drafts on two pages with "Select all"', async ({ page, editor, api, suffix }) => {
  await Promise.all(Array.from({ length: 26 }, (_, index) => api.createSpot(`Marker ${index}`)));
  await editor.openPath(`/spots?status=draft&search=${suffix}`);

  await page.getByRole('checkbox', { name: 'Select this page' }).check();
  await editor.getButton('Select all 26').click();
  await page.getByText('26 selected').waitFor();
  await editor.getButton('Publish').click();

  await expect(page.getByText('No matches')).toBeVisible();
});

test('names the missing languages of a spot that the dashboard links to', async ({ page, editor }) => {
  await editor.openPath('/');

  await page.getByRole('link', { name: 'Spots with missing translations' }).click();

  await expect(page.getByRole('row', { name: 'Inasa Beach' })).toContainText('No Korean');
});

test('keeps the city filter after returning from a form', async ({ page, editor }) => {
  await editor.openPath('/spots');
  await editor.selectOption('City', 'Sakaiminato');
  await page.getByRole('link', { name: 'Yumeminato Tower' }).click();

  await page.getByRole('link', { name: 'Cancel' }).click();

  await expect(page).toHaveURL(/\/spots\?city=sakaiminato$/);
});

test('shows an edited name after returning to the list', async ({ page, editor, api, suffix }) => {
  const spot = await api.createSpot('Hilltop Park');
  await editor.openPath(`/spots?search=${suffix}`);
  await page.getByRole('link', { name: spot.name.en }).click();
  await editor.getTextbox('Name (English)').fill(`Renamed ${suffix}`);
  await editor.saveForm();

  await page.goBack();

  await expect(page.getByRole('link', { name: `Renamed ${suffix}` })).toBeVisible();
});
