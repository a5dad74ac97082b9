import { DESKTOP_VIEWPORT, TABLET_VIEWPORT, test } from '../support/editor';
import { EDITOR_SCENES } from '../support/editor-scenes';
import { saveScreenshot } from './define-scene';

test.use({ deviceScaleFactor: 1 });
test.skip(({ language }) => language === 'zh' || language === 'ko', 'The editor is in Japanese and English.');

for (const [name, arrange] of Object.entries(EDITOR_SCENES)) {
  test(`editor-${name}`, async ({ page, editor, api, staffMember, consoleErrors }, { project }) => {
    // The projects for the small phone stand for a tablet, and the others for a desktop.
    await page.setViewportSize(project.name.endsWith('360') ? TABLET_VIEWPORT : DESKTOP_VIEWPORT);

    await arrange({ editor, api, staffMember, consoleErrors });

    await saveScreenshot(page);
  });
}
