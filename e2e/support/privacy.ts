import type { Page } from '@playwright/test';
import { pressButton } from './screen';

/** Answers the preview's stand-in for the biometric prompt. */
export async function answerPrompt(page: Page, answer: 'Authenticate' | 'Cancel'): Promise<void> {
  await page.locator('dialog').getByRole('button', { name: answer }).click();
}

/** Starts on the Privacy screen. */
export async function turnOnAppLock(page: Page): Promise<void> {
  await page.getByRole('switch', { name: /^App lock/ }).click();
  await answerPrompt(page, 'Authenticate');
}

export async function removePasscode(page: Page): Promise<void> {
  await page.evaluate(() => localStorage.setItem('authenticator/no-passcode', 'true'));
}

/** Starts on the Privacy screen. */
export async function deleteAccount(page: Page): Promise<void> {
  await pressButton(page, /^Delete account/);
  await pressButton(page, 'Delete my account');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
}
