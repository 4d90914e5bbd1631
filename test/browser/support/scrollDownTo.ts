import { expect, type Locator } from '@playwright/test';

const SCROLL_DISTANCE = 800;

/** Scrolls down until `target`, which a virtualized list may not have mounted yet, is in view. */
export async function scrollDownTo(target: Locator): Promise<Locator> {
  const page = target.page();
  await page.locator('body').hover();
  await expect(async () => {
    if ((await target.count()) === 0) await page.mouse.wheel(0, SCROLL_DISTANCE);
    else await target.scrollIntoViewIfNeeded({ timeout: 2000 });
    await expect(target).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 60_000 });
  return target;
}
