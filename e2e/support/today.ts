import type { Page } from '@playwright/test';

/** Saves a new account's first check-in from Today. */
export async function saveGoodMood(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Check in' }).click();
  await page.getByRole('radio', { name: 'Good' }).click();
  await page.getByRole('button', { name: 'Save check-in' }).click();
}
