import { launchArViewer } from './support/ar-viewer';
import { expect, test } from './support/editor';
import { createText, getFutureDate, REMOTE_COORDINATES } from './support/editor-api';

const CLOSURE_LABEL = 'Closed for bad weather';

test.describe('after one announcement closes two spots for bad weather', () => {
  let spotId: string;
  let courseId: string;

  test.beforeEach(async ({ page, editor, api, suffix }) => {
    const gorge = await api.createSpot('Gorge', { published: true });
    const falls = await api.createSpot('Falls', { published: true, lng: REMOTE_COORDINATES.lng + 0.02 });
    spotId = falls.id;
    courseId = (await api.createCourse('Gorge Walk', [gorge.id, falls.id], { published: true })).id;

    await editor.openPath('/closures/new');
    await page.getByRole('searchbox').fill(suffix);
    await page.getByRole('checkbox', { name: 'Select all 2' }).check();
    await editor.getTextbox('End date').fill(getFutureDate(3));
    await editor.getButton('Announce for 2 spots').click();
    await page.waitForURL('**/closures');
  });

  test('the list marks both spots as closed', async ({ visitor, suffix }) => {
    await visitor.launch({ path: '/search' });
    await visitor.page.getByRole('searchbox').fill(suffix);

    await expect(visitor.page.getByTestId(/^spot-row-/).filter({ hasText: suffix })).toContainText([
      CLOSURE_LABEL,
      CLOSURE_LABEL,
    ]);
  });

  test('spot detail shows the closure', async ({ visitor }) => {
    await visitor.launch({ path: `/spots/${spotId}` });

    await expect(visitor.page.getByText(CLOSURE_LABEL).first()).toBeVisible();
  });

  test('the course marks the stop as closed', async ({ visitor }) => {
    await visitor.launch({ path: `/courses/${courseId}` });

    await expect(visitor.page.getByTestId(`stop-row-${spotId}`)).toContainText(CLOSURE_LABEL);
  });

  test('the AR label shows the closure', async ({ visitor }) => {
    const position = { lat: REMOTE_COORDINATES.lat - 0.003, lng: REMOTE_COORDINATES.lng + 0.02 };

    await launchArViewer(visitor, { position, headingDegrees: 0 });

    await expect(visitor.page.getByTestId(`ar-label-${spotId}`)).toContainText(CLOSURE_LABEL);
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
