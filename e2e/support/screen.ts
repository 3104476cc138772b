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
