import type { Page } from '@playwright/test';
import { pressButton } from './screen';

/** Goes through onboarding with its default choices. */
export async function finishOnboarding(page: Page): Promise<void> {
  await page.getByLabel('Name').fill('Member');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: /not a medical device/ }).click();
  await pressButton(page, 'Start using Dayleaf');
}
