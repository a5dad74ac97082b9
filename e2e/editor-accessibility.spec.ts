import { findSeriousViolations } from './support/accessibility';
import { expect, TABLET_VIEWPORT, test } from './support/editor';
import { EDITOR_SCENES } from './support/editor-scenes';

/** Each distinct page or dialog is checked once, in the state that shows most of it. */
function defineTests(sceneNames: (keyof typeof EDITOR_SCENES)[]) {
  for (const name of sceneNames) {
    test(`${name} has no serious accessibility violation`, async ({
      page,
      editor,
      api,
      staffMember,
      consoleErrors,
    }) => {
      await EDITOR_SCENES[name]({ editor, api, staffMember, consoleErrors });

      expect(await findSeriousViolations(page)).toEqual([]);
    });
  }
}

test.describe('on a desktop', () => {
  defineTests([
    'sign-in-wrong-code',
    'spot-list-selection',
    'spot-location',
    'spot-history',
    'spot-sign',
    'course',
    'event-duplicate',
    'frame-invalid',
    'closure-new',
    'import-preview',
    'import-track-gap',
  ]);
});

test.describe('on a tablet in dark mode', () => {
  test.use({ viewport: TABLET_VIEWPORT, colorScheme: 'dark', hasTouch: true });

  defineTests([
    'dashboard',
    'spot-conflict',
    'spot-news',
    'closure-end',
    'staff-add',
    'import-file',
    'import-columns',
    'import-result',
  ]);
});
