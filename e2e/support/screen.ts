import { expect, type Locator, type Page } from '@playwright/test';
import { waitForStableScreen } from './stable-screen';

/** A string `name` must match in full. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

export function expectHeading(page: Page, name: string): Promise<void> {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function openYouRow(page: Page, title: string): Promise<void> {
  await pressButton(page, 'You');
  await pressButton(page, new RegExp(`^${title}`));
}

/**
 * Taps again once `nextElement` shows, 100 ms later by the page's clock, whatever the load. It then
 * waits for a stable screen, so that any effect of the second tap has happened.
 */
export async function doubleTapButton(
  page: Page,
  name: string | RegExp,
  nextElement: Locator,
  pointer: 'touch' | 'mouse' = 'touch',
): Promise<void> {
  const button = getButton(page, name);
  await button.click({ trial: true });
  const box = (await button.boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];

  async function tapButtonPosition(clickCount: number) {
    if (pointer === 'touch') return page.touchscreen.tap(x, y);
    await page.mouse.move(x, y);
    await page.mouse.down({ clickCount });
    await page.mouse.up({ clickCount });
  }

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await tapButtonPosition(1);
  await page.clock.runFor(100);
  await expect(nextElement).toBeVisible();
  await tapButtonPosition(2);
  await page.clock.resume();
  await waitForStableScreen(page);
}
