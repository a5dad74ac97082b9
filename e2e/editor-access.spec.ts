import { generateEmail } from './support/accounts';
import { expect, test } from './support/editor';
import { createToken } from './support/editor-api';
import { createEditorPage } from './support/editor-page';

test('lets an added staff member sign in with an emailed code', async ({ page, editor }) => {
  const email = generateEmail();
  await editor.openPath('/staff');
  await editor.getButton('Add staff').click();
  await editor.getTextbox('Email address').fill(email);
  await editor.getButton('Add').click();
  await page.getByRole('row', { name: email }).waitFor();
  await editor.getButton('Sign out').click();
  await page.getByRole('heading', { name: 'Staff sign-in' }).waitFor();

  await editor.submitCode(await editor.requestCode(email));

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Dashboard');
});

test('tells a visitor with a valid code that the address is not on the staff list', async ({ page }) => {
  const editor = createEditorPage(page);
  await editor.openPath('/');

  await editor.submitCode(await editor.requestCode(generateEmail()));

  await expect(editor.getTextbox('6-digit code')).toHaveAccessibleDescription(/not on the staff list/);
});

test('asks a removed staff member to sign in at their next request', async ({ page, editor, colleague, api }) => {
  const email = generateEmail();
  await api.sendRequest('POST', '/staff', { email, role: 'editor' });
  await colleague.createSession(await createToken(email));
  await colleague.openPath('/spots/matsue-castle');
  await colleague.getButton('Save').waitFor();
  await editor.openPath('/staff');

  await editor.getButton(`Remove ${email}`).click();
  await editor.getButton('Remove').click();
  await page.getByText(`Removed ${email}`).waitFor();
  await colleague.submitForm();

  await expect(colleague.page.getByRole('dialog', { name: 'Sign in again' })).toBeVisible();
});
