import type { Locator, Page } from '@playwright/test';

const SWIPE_DISTANCE = 170;

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Drags from the center of `target` to the left. */
export async function swipeLeft(target: Locator) {
  await target.hover();
  const { x, y } = await target.evaluate((element) => {
    const bounds = element.getBoundingClientRect();
    return { x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height / 2 };
  });

  const { mouse } = target.page();
  await mouse.down();
  await mouse.move(x - SWIPE_DISTANCE, y, { steps: 12 });
  await mouse.up();
}
