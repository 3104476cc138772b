import type { Page } from '@playwright/test';

/** Goes through onboarding with its default choices. */
export async function finishOnboarding(page: Page): Promise<void> {
  await page.getByLabel('Name').fill('Member');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('checkbox', { name: /not a medical device/ }).click();
  await page.getByRole('button', { name: 'Start using Dayleaf' }).click();
}
