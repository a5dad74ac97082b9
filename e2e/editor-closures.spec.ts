import { launchArViewer } from './support/ar-viewer';
import { expect, test } from './support/editor';
import { createText, getFutureDate, REMOTE_COORDINATES } from './support/editor-api';

const CLOSURE_LABEL = 'Closed for bad weather';

test('shows one announcement for two spots wherever the app has them', async ({
  page,
  editor,
  api,
  visitor,
  suffix,
}) => {
  const gorge = await api.createSpot('Gorge', { published: true });
  const falls = await api.createSpot('Falls', { published: true, lng: REMOTE_COORDINATES.lng + 0.02 });
  const course = await api.createCourse('Gorge Walk', [gorge.id, falls.id], { published: true });

  await editor.openPath('/closures/new');
  await page.getByRole('searchbox').fill(suffix);
  await page.getByRole('checkbox', { name: 'Select all 2', exact: true }).check();
  await editor.getTextbox('End date').fill(getFutureDate(3));
  await editor.getButton('Announce for 2 spots').click();
  await page.waitForURL('**/closures');

  await test.step('the AR label', async () => {
    await launchArViewer(visitor, { position: { lat: falls.lat - 0.003, lng: falls.lng }, headingDegrees: 0 });
    await expect(visitor.page.getByTestId(`ar-label-${falls.id}`)).toContainText(CLOSURE_LABEL);
  });
  await test.step('the list', async () => {
    await visitor.restart('/search');
    await visitor.page.getByRole('searchbox').fill(suffix);
    const rows = visitor.page.getByTestId(/^spot-row-/).filter({ hasText: suffix });
    await expect(rows).toContainText([CLOSURE_LABEL, CLOSURE_LABEL]);
  });
  await test.step('spot detail', async () => {
    await visitor.restart(`/spots/${falls.id}`);
    await expect(visitor.page.getByText(CLOSURE_LABEL).first()).toBeVisible();
  });
  await test.step('the course stop', async () => {
    await visitor.restart(`/courses/${course.id}`);
    await expect(visitor.page.getByTestId(`stop-row-${falls.id}`)).toContainText(CLOSURE_LABEL);
  });
});

test.describe('after the start date of a new closure is set to 2040-08-01', () => {
  test.beforeEach(async ({ editor }) => {
    await editor.openPath('/closures/new');
    await editor.getTextbox('Start date').fill('2040/8/1');
  });

  test('the end date is that day, also after the day is clicked in its calendar', async ({ page, editor }) => {
    await editor.getTextbox('End date').click();

    await page.locator('[data-dates-dropdown] [data-selected]').click();

    await expect(editor.getTextbox('End date')).toHaveValue('2040/08/01');
  });

  test('an end date without a year is reported as not applied', async ({ page, editor }) => {
    await editor.getTextbox('End date').fill('8/3');

    await editor.getTextbox('End date').blur();

    await expect(page.getByRole('alert')).toContainText('“8/3” was not applied');
  });
});

test('removes an open-ended closure of two spots from the list when it is ended for both', async ({
  page,
  editor,
  api,
  suffix,
}) => {
  const spotIds = [(await api.createSpot('Gorge')).id, (await api.createSpot('Falls')).id];
  const closure = { reason: 'holiday', startDate: getFutureDate(-40), endDate: null };
  await api.sendRequest('POST', '/closures', { spotIds, closure, body: createText() });
  await editor.openPath('/closures');
  const closureCard = page.getByRole('region').filter({ hasText: suffix });

  await closureCard.getByRole('button', { name: 'End for all 2 spots' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'End closure' }).click();

  await expect(closureCard).toBeHidden();
});
