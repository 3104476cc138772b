import { expect, type Page } from '@playwright/test';
import { createEmailAddress, getApiClient, requestSignInMail } from './api';
import { enterForeground } from './device';
import { pressButton } from './screen';
import { openMailedLink, signInAsNewMember } from './sign-in';

export const EMPLOYER_CODE = 'EVERGREEN';
export const WRONG_RECOVERY_CODE = 'AAAAA-AAAAA-AAAAA-AAAAA';

/** Signs `page` in to a new account that has joined an employer and not yet chosen a protection. */
export async function signInAsSponsoredMember(page: Page): Promise<string> {
  const email = await signInAsNewMember(page);
  await (await getApiClient(email)).POST('/profile/join', { body: { code: EMPLOYER_CODE } });
  await enterForeground(page);
  await expect(page.getByText('Finish protecting your account.')).toBeVisible();
  return email;
}

/** Turns protection on through the API client of `email`, and returns the recovery code. */
export async function protectAccount(email: string): Promise<string> {
  const client = await getApiClient(email);
  const { data } = await client.POST('/account/recovery-code');
  await client.POST('/account/recovery-code/confirm', { body: data! });
  return data!.recovery_code;
}

/** Signs `page` in to a new protected account. `isOnlyDevice` signs the API client out. */
export async function signInAsProtectedMember(page: Page, { isOnlyDevice = false } = {}) {
  const email = await signInAsSponsoredMember(page);
  const recoveryCode = await protectAccount(email);
  if (isOnlyDevice) await (await getApiClient(email)).POST('/auth/sign-out');
  await enterForeground(page);
  await expect(page.getByText('Finish protecting your account.')).toBeHidden();
  return { email, recoveryCode };
}

/** Creates a protected account that no page is signed in to. */
export async function createProtectedAccount() {
  const email = createEmailAddress();
  return { email, recoveryCode: await protectAccount(email) };
}

export async function openNewSignInLink(page: Page, email: string): Promise<void> {
  await openMailedLink(page, (await requestSignInMail(email)).link);
}

/** Returns the letters and digits of the code that is displayed under `label`. */
export async function readDisplayedCode(page: Page, label: string): Promise<string> {
  return (await page.getByRole('img', { name: label }).innerText()).replace(/\s/g, '');
}

/** Asks for approval from `page`, and returns the code that it displays. */
export async function requestApproval(page: Page, email: string): Promise<string> {
  await openNewSignInLink(page, email);
  await pressButton(page, 'Ask for approval');
  return readDisplayedCode(page, 'Approval code');
}

export function fillRecoveryCode(page: Page, code: string): Promise<void> {
  return page.getByRole('textbox', { name: 'Recovery code' }).fill(code);
}

/** Goes through the recovery code screen, and returns the code. */
export async function saveRecoveryCode(page: Page): Promise<string> {
  const code = await readDisplayedCode(page, 'Your code');
  await pressButton(page, "I've saved it");
  await fillRecoveryCode(page, code);
  await pressButton(page, 'Confirm code');
  await expect(page.getByText('Your code is ready')).toBeVisible();
  return code;
}

/** Answers every sync with `session_expired`, until the app has signed out. */
export async function expireSession(page: Page): Promise<void> {
  await page.route('**/sync', (route) =>
    route.fulfill({ status: 401, json: { code: 'session_expired', message: 'Expired.' } }),
  );
  await page.context().setOffline(false);
  await enterForeground(page);
  await expect(page.getByText(/Sign in again to keep syncing/)).toBeVisible();
  await page.unroute('**/sync');
}

/** Saves a check-in with `journal` from Today. */
export async function saveJournal(page: Page, journal: string): Promise<void> {
  await pressButton(page, 'Check in');
  await page.getByRole('radio', { name: 'Good' }).click();
  await pressButton(page, 'Write a note');
  await page.getByRole('textbox', { name: 'Journal' }).fill(journal);
  await pressButton(page, 'Done');
  await pressButton(page, 'Save check-in');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
