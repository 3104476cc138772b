import type { Page } from '@playwright/test';

export async function openPrivacy(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'You', exact: true }).click();
  await page.getByRole('button', { name: /^Privacy/ }).click();
}

/** Answers the preview's stand-in for the biometric prompt. */
export async function answerPrompt(page: Page, answer: 'Authenticate' | 'Cancel'): Promise<void> {
  await page.locator('dialog').getByRole('button', { name: answer }).click();
}

/** Starts on the Privacy screen. */
export async function turnOnAppLock(page: Page): Promise<void> {
  await page.getByRole('switch', { name: /^App lock/ }).click();
  await answerPrompt(page, 'Authenticate');
}

/** The preview reads a hidden tab as the app's background state. */
export async function setAppState(page: Page, state: 'active' | 'background'): Promise<void> {
  await page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    state === 'active' ? 'visible' : 'hidden',
  );
}

export async function removePasscode(page: Page): Promise<void> {
  await page.evaluate(() => localStorage.setItem('authenticator/no-passcode', 'true'));
}

/** Starts on the Privacy screen. */
export async function deleteAccount(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Delete account/ }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
}
