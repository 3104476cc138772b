import type { Page } from '@playwright/test';
import { pressButton } from './screen';

/** Starts on a screen with a Check in button. */
export async function saveGoodMood(page: Page): Promise<void> {
  await pressButton(page, 'Check in');
  await page.getByRole('radio', { name: 'Good' }).click();
  await pressButton(page, 'Save check-in');
}
