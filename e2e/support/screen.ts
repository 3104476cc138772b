import { expect, type Locator, type Page } from '@playwright/test';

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

/** Taps again once `nextElement` shows, 100 ms later by the page's clock, whatever the load. */
export async function doubleTapButton(
  page: Page,
  name: string,
  nextElement: Locator,
): Promise<void> {
  const button = getButton(page, name);
  await button.click({ trial: true });
  const { x, y, width, height } = (await button.boundingBox())!;
  const tapButtonPosition = () => page.touchscreen.tap(x + width / 2, y + height / 2);

  await page.clock.pauseAt(Date.now() + 10_000);
  await tapButtonPosition();
  await page.clock.runFor(100);
  await expect(nextElement).toBeVisible();
  await tapButtonPosition();
  await page.clock.resume();
}
