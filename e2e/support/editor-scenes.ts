import type { EditorFixtures } from './editor';
import { createText } from './editor-api';
import type { EditorPage } from './editor-page';
import { IMPORT_SCENES } from './import-scenes';

type SceneFixtures = Pick<EditorFixtures, 'editor' | 'api' | 'staffMember'> & { consoleErrors: string[] };
export type Scene = (fixtures: SceneFixtures) => Promise<unknown>;

const SPOT_PATH = '/spots/matsue-castle';
const COURSE_PATH = '/courses/matsue-castle-town';
const SPOT_LIST_URL = /\/admin\/spots\?/;
const DASHBOARD_URL = '**/admin/dashboard';
const COMPLETE_COUNTS = { totalCount: 12, publishedCount: 12, draftCount: 0, retiredCount: 0, warningCounts: {} };
const TEXT_FILE = { name: 'IMG_0001.heic', mimeType: 'image/heic', buffer: Buffer.from('not an image') };

async function openLoadedPage({ page, openPath, labels }: EditorPage, path: string) {
  await openPath(path);
  await page.getByRole('heading', { level: 1 }).waitFor();
  await page.getByLabel(labels.common.loading).first().waitFor({ state: 'hidden' });
}

function createPageScene(path: string): Scene {
  return ({ editor }) => openLoadedPage(editor, path);
}

function createInvalidFormScene(path: string): Scene {
  return async ({ editor }) => {
    await editor.openPath(path);
    await editor.submitForm();
    await editor.page.getByRole('alert').first().waitFor();
  };
}

async function scrollToSection(editor: EditorPage, path: string, name: string) {
  await openLoadedPage(editor, path);
  await editor.page.getByRole('region', { name, exact: true }).evaluate((section) => section.scrollIntoView());
}

/** Each screen and state of the editor, for the screenshots and the accessibility test. None publishes anything. */
export const EDITOR_SCENES = {
  'sign-in': async ({ editor }) => {
    await editor.page.context().clearCookies();
    await openLoadedPage(editor, '/');
  },
  'sign-in-wrong-code': async ({ editor, staffMember }) => {
    await editor.page.context().clearCookies();
    await editor.openPath('/');
    await editor.requestCode(staffMember.email);
    await editor.submitCode('12345');
    await editor.page.getByText(editor.labels.session.codeInvalid).waitFor();
  },
  'sign-in-expired': async ({ editor }) => {
    await openLoadedPage(editor, '/frames/new');
    await editor.page.context().clearCookies();
    await editor.submitForm();
    await editor.page.getByRole('dialog').waitFor();
  },
  dashboard: createPageScene('/'),
  'dashboard-complete': async ({ editor }) => {
    const json = { spots: COMPLETE_COUNTS, courses: COMPLETE_COUNTS, events: COMPLETE_COUNTS, frames: COMPLETE_COUNTS };
    await editor.page.route(DASHBOARD_URL, (route) => route.fulfill({ json }));
    await openLoadedPage(editor, '/');
  },
  'render-error': async ({ editor, consoleErrors }) => {
    await editor.page.route(DASHBOARD_URL, (route) => route.fulfill({ json: {} }));
    await editor.openPath('/');
    await editor.getButton(editor.labels.errors.reload).hover();
    // React logs the error that this scene provokes.
    consoleErrors.length = 0;
  },
  'not-found': createPageScene('/spots/unknown'),
  'spot-list': createPageScene('/spots'),
  'spot-list-selection': async ({ editor, api }) => {
    await api.createSpot('Hilltop Park');
    await editor.openPath('/spots?sort=updated');
    await editor.page.getByRole('checkbox', { name: editor.labels.list.selectPage }).check();
  },
  'spot-list-no-matches': createPageScene('/spots?search=zzzz'),
  'spot-list-empty': async ({ editor }) => {
    await editor.page.route(SPOT_LIST_URL, (route) => route.fulfill({ json: { items: [], totalCount: 0 } }));
    await openLoadedPage(editor, '/spots');
  },
  'spot-list-loading': async ({ editor }) => {
    await editor.page.route(SPOT_LIST_URL, () => undefined);
    await editor.openPath('/spots');
    await editor.page.getByRole('searchbox').waitFor();
  },
  'spot-list-error': async ({ editor }) => {
    await editor.page.route(SPOT_LIST_URL, (route) => route.abort());
    await openLoadedPage(editor, '/spots');
  },
  spot: createPageScene('/spots/inasa-no-hama'),
  'spot-location': ({ editor }) => scrollToSection(editor, SPOT_PATH, editor.labels.spot.location),
  'spot-new': createPageScene('/spots/new'),
  'spot-invalid': createInvalidFormScene('/spots/new'),
  'spot-upload-refused': async ({ editor }) => {
    await scrollToSection(editor, '/spots/new', editor.labels.spot.location);
    await editor.uploadFiles(TEXT_FILE);
    await editor.page.getByText(TEXT_FILE.name).waitFor();
  },
  'spot-news': async ({ editor: { page, labels, openPath } }) => {
    await openPath(SPOT_PATH);
    await page.getByRole('region', { name: labels.fields.news }).getByRole('button', { name: labels.news.add }).click();
    await page.getByRole('switch', { name: labels.news.isClosure }).check();
  },
  'spot-conflict': async ({ editor, api }) => {
    const spot = await api.createSpot('Hilltop Park', { access: createText('By bus') });
    await editor.openPath(`/spots/${spot.id}`);
    await editor.getTextbox(editor.labels.fields.phone).fill('0854-00-0001');
    await api.updateSpot(spot, { access: { ...spot.access, en: '20 minutes by bus' }, phone: '0854-00-0002' });
    await editor.submitForm();
    await editor.getButton(editor.labels.conflict.useRemote).waitFor();
  },
  'spot-history': async ({ editor, api }) => {
    const spot = await api.createSpot('Hilltop Park');
    await api.updateSpot(spot, { access: createText('20 minutes by bus', 'バスで20分'), genre: 'sight' });
    await editor.openPath(`/spots/${spot.id}`);
    await editor.selectMenuItem(editor.labels.history.title);
    await editor.getButton(editor.labels.history.restore).waitFor();
  },
  'spot-history-empty': async ({ editor }) => {
    await editor.openPath(SPOT_PATH);
    await editor.selectMenuItem(editor.labels.history.title);
    await editor.page.getByText(editor.labels.history.empty).waitFor();
  },
  'spot-retire': async ({ editor }) => {
    await editor.openPath(SPOT_PATH);
    await editor.selectMenuItem(editor.labels.retirement.retire);
    await editor.page.getByText(editor.labels.retirement.usedBy).waitFor();
  },
  'spot-retired': async ({ editor, api }) => {
    await editor.openPath(`/spots/${(await api.createSpot('Hilltop Park')).id}`);
    await editor.retireItem();
  },
  'spot-unsaved': async ({ editor }) => {
    await editor.openPath(SPOT_PATH);
    await editor.setPublished(false);
    await editor.page.getByRole('main').getByRole('link').first().click();
  },
  'spot-sign': createPageScene(`${SPOT_PATH}/sign`),
  'course-list': createPageScene('/courses'),
  'course-new': createPageScene('/courses/new'),
  course: ({ editor }) => scrollToSection(editor, COURSE_PATH, editor.labels.fields.stopSpotIds),
  'course-distant-stop': async ({ editor }) => {
    await editor.openPath(COURSE_PATH);
    await editor.page.getByRole('combobox', { name: editor.labels.course.addStop }).fill('月照寺');
    await editor.page.getByRole('option').click();
    await editor.page.getByRole('alert').scrollIntoViewIfNeeded();
  },
  'event-list': createPageScene('/events'),
  event: async ({ editor }) => {
    await editor.openPath('/events/sample-castle-lanterns');
    await editor.getButton(editor.labels.form.moreActions).click();
  },
  'event-duplicate': async ({ editor }) => {
    await editor.openPath('/events/sample-castle-lanterns/duplicate');
    await editor.getTextbox(editor.labels.fields.startDate).click();
  },
  'frame-list': createPageScene('/frames'),
  frame: async ({ editor, api }) => openLoadedPage(editor, `/frames/${(await api.createFrame('Spring')).id}`),
  'frame-invalid': createInvalidFormScene('/frames/new'),
  'closure-list': createPageScene('/closures'),
  'closure-list-empty': async ({ editor }) => {
    await editor.page.route('**/admin/closures', (route) => route.fulfill({ json: { items: [] } }));
    await openLoadedPage(editor, '/closures');
  },
  'closure-end': async ({ editor }) => {
    await editor.openPath('/closures');
    await editor.page.getByRole('link', { name: editor.labels.cities.izumo }).first().waitFor();
    await editor.getButton(editor.labels.closures.end).first().click();
  },
  'closure-new': async ({ editor }) => {
    await editor.openPath('/closures/new');
    await editor.selectOption(editor.labels.fields.city, editor.labels.cities.sakaiminato);
    await editor.page.getByRole('checkbox').first().check();
  },
  staff: createPageScene('/staff'),
  'staff-add': async ({ editor }) => {
    await editor.openPath('/staff');
    await editor.getButton(editor.labels.staff.add).click();
  },
  ...IMPORT_SCENES,
} satisfies Record<string, Scene>;
