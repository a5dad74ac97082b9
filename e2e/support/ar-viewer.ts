import type { Page } from '@playwright/test';

import { POSITION_PRESETS } from '../../dev/position-presets';
import type { LaunchOptions, PreviewApp } from './preview-app';

/** Opens the AR tab with every permission granted; by default at Matsue Castle, facing the keep. */
export function launchArViewer(
  app: PreviewApp,
  controls: LaunchOptions['controls'] = {},
  permissions: LaunchOptions['permissions'] = {},
) {
  return app.launch({
    path: '/ar',
    controls: { position: POSITION_PRESETS['Matsue Castle'], headingDegrees: 0, ...controls },
    permissions: { camera: 'granted', location: 'granted', motion: 'granted', ...permissions },
  });
}

/** Drags from the middle of the range slider past its end, to an edge of the screen. */
export async function dragSliderToEdge(page: Page, edge: 'left' | 'right') {
  const slider = page.getByRole('slider');
  const sliderTop = await slider.evaluate((element) => element.getBoundingClientRect().top);
  const edgeX = { left: 1, right: (page.viewportSize()?.width ?? 0) - 1 }[edge];
  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(edgeX, sliderTop, { steps: 5 });
  await page.mouse.up();
}
