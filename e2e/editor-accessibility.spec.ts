import { findSeriousViolations } from './support/accessibility';
import { expect, TABLET_VIEWPORT, test } from './support/editor';
import { EDITOR_SCENES } from './support/editor-scenes';

const DARK_TABLET_SCENE_NAMES = ['dashboard', 'spot-list-selection', 'spot-location', 'spot-conflict', 'spot-invalid'];

// axe would measure the contrast of a dialog that is still fading in.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

function defineTests(scenes: [string, (typeof EDITOR_SCENES)[string]][]) {
  for (const [name, arrange] of scenes) {
    test(`${name} has no serious accessibility violation`, async ({ page, editor, api, staffMember }) => {
      await arrange({ editor, api, staffMember });

      expect(await findSeriousViolations(page)).toEqual([]);
    });
  }
}

test.describe('on a desktop', () => defineTests(Object.entries(EDITOR_SCENES)));

test.describe('on a tablet in dark mode', () => {
  test.use({ viewport: TABLET_VIEWPORT, colorScheme: 'dark', hasTouch: true });

  defineTests(Object.entries(EDITOR_SCENES).filter(([name]) => DARK_TABLET_SCENE_NAMES.includes(name)));
});
