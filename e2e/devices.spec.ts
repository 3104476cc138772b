import type { Page } from '@playwright/test';

import {
  createEmailAddress,
  expect,
  pullRecords,
  signIn,
  signInAsNewMember,
  test,
  waitForMail,
} from './support';
import {
  createProtectedAccount,
  enterForeground,
  expireSession,
  fillRecoveryCode,
  openNewSignInLink,
  openYouRow,
  pressButton,
  requestApproval,
  saveJournal,
  saveRecoveryCode,
  signInAsProtectedMember,
  signInAsSponsoredMember,
} from './support/account';

const WRONG_RECOVERY_CODE = 'AAAAA-AAAAA-AAAAA-AAAAA';

const getTodayTab = (page: Page) => page.getByRole('button', { name: 'Today', exact: true });
const getSignInButton = (page: Page) =>
  page.getByRole('button', { name: 'Send me a sign-in link' });
const readStorage = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

async function pressSheetButton(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

test.describe('a new phone', () => {
  test('does not get in with the work mailbox alone', async ({ page, openPhone }) => {
    const email = await signInAsSponsoredMember(page);
    const secondPhone = await openPhone();
    await requestApproval(secondPhone, email);

    await enterForeground(page);
    await pressButton(page, 'Deny');

    await expect(secondPhone.getByText('The request was denied')).toBeVisible();
    expect(await readStorage(secondPhone)).not.toContain('secure-store/credentials');
  });

  test('gets in by approval, also after a restart', async ({ page, openPhone }) => {
    const { email } = await signInAsProtectedMember(page);
    const secondPhone = await openPhone();
    const approvalCode = await requestApproval(secondPhone, email);
    await secondPhone.reload();

    await enterForeground(page);
    await pressButton(page, 'Allow');
    await page.getByLabel('Code on the new phone').fill(approvalCode);
    await pressButton(page, 'Allow sign-in');

    await expect(getTodayTab(secondPhone)).toBeVisible();
  });

  test('moves the account from a lost mailbox with the recovery code', async ({
    page,
    openPhone,
  }) => {
    const { email, recoveryCode } = await signInAsProtectedMember(await openPhone());
    const newEmail = createEmailAddress();
    await page.goto('/');

    await pressButton(page, "I can't get into my mailbox");
    await page.getByLabel('Old address').fill(email);
    await fillRecoveryCode(page, recoveryCode);
    await page.getByLabel('New address').fill(newEmail);
    await pressButton(page, 'Send me a code');
    await page.getByLabel('Code from the e-mail').fill((await waitForMail(newEmail)).code);
    await pressButton(page, 'Move my account and sign in');

    await pressButton(page, 'You');
    await expect(
      page.getByRole('button', { name: `Edit profile: Member, ${newEmail}` }),
    ).toBeVisible();
  });

  test('is announced on an open Today screen', async ({ page, openPhone }) => {
    await page.clock.install();
    const email = await signInAsNewMember(page);
    await expect(getTodayTab(page)).toBeVisible();

    await signIn(await openPhone(), email);
    await page.clock.fastForward('01:00');

    await expect(page.getByText('New sign-in on iPhone 16')).toBeVisible();
  });
});

test('a revoked phone wipes its records', async ({ page, openPhone }) => {
  const email = await signInAsNewMember(page);
  const secondPhone = await openPhone();
  await signIn(secondPhone, email);
  await saveJournal(secondPhone, 'MARKER');
  await enterForeground(page);

  await pressButton(page, 'Not me');
  await pressButton(page, 'Sign out iPhone 16');
  await pressButton(page, 'Sign it out');
  await expect(page.getByText('iPhone 16 was signed out')).toBeVisible();
  await enterForeground(secondPhone);

  await expect(secondPhone.getByText(/This phone was signed out/)).toBeVisible();
  expect(await readStorage(secondPhone)).not.toContain('MARKER');
});

test.describe('a phone whose session expired with an unsynced journal', () => {
  let email: string;

  test.beforeEach(async ({ page }) => {
    ({ email } = await signInAsProtectedMember(page));
    await page.context().setOffline(true);
    await saveJournal(page, 'MARKER');
    await expireSession(page);
  });

  test('gets back in with the link alone, and uploads it', async ({ page }) => {
    await signIn(page, email);

    await expect
      .poll(() => pullRecords(email, 'mood_entry'))
      .toMatchObject([{ journal: 'MARKER' }]);
  });

  test('shows and uploads none of it to a second member', async ({ page }) => {
    const secondEmail = await signInAsNewMember(page);

    await expect(page.getByRole('heading', { name: 'Log your first entry' })).toBeVisible();
    expect(await readStorage(page)).not.toContain('MARKER');
    expect(await pullRecords(secondEmail, 'mood_entry')).toEqual([]);
  });
});

test.describe('signing out the last phone of a protected account', () => {
  let email: string;
  let recoveryCode: string;

  test.beforeEach(async ({ page }) => {
    ({ email, recoveryCode } = await signInAsProtectedMember(page, { isOnlyDevice: true }));
  });

  test('needs the right recovery code', async ({ page }) => {
    await openYouRow(page, 'Sign out');
    await fillRecoveryCode(page, WRONG_RECOVERY_CODE);
    await pressSheetButton(page, 'Sign out');
    await expect(page.getByRole('alert')).toContainText("That recovery code isn't right");

    await fillRecoveryCode(page, recoveryCode);
    await pressSheetButton(page, 'Sign out');

    await expect(getSignInButton(page)).toBeVisible();
  });

  test('offers a new code, which then signs in', async ({ page }) => {
    await openYouRow(page, 'Sign out');
    await pressButton(page, 'Lost the code? Get a new one');
    const newCode = await saveRecoveryCode(page);
    await pressButton(page, 'Continue to sign out');
    await pressSheetButton(page, 'Sign out');
    await expect(getSignInButton(page)).toBeVisible();

    await openNewSignInLink(page, email);
    await fillRecoveryCode(page, newCode);
    await pressButton(page, 'Sign in with the code');

    await expect(getTodayTab(page)).toBeVisible();
  });

  test('offline, needs the code that this phone saved', async ({ page }) => {
    await openYouRow(page, 'Sign-in protection');
    await pressButton(page, 'Get a new recovery code');
    const newCode = await saveRecoveryCode(page);
    await page.reload();
    await pressButton(page, 'You');
    await page.context().setOffline(true);
    await pressButton(page, 'Sign out');

    await fillRecoveryCode(page, recoveryCode);
    await pressSheetButton(page, 'Sign out anyway');
    await expect(page.getByRole('alert')).toContainText("That isn't the code this phone last used");
    await fillRecoveryCode(page, newCode);
    await pressSheetButton(page, 'Sign out anyway');

    await expect(getSignInButton(page)).toBeVisible();
  });

  test('offline, is not offered on a phone that never saw the code', async ({ page }) => {
    await page.context().setOffline(true);

    await openYouRow(page, 'Sign out');

    await expect(page.getByText(/Signing out has to wait for a connection/)).toBeVisible();
    await expect(page.getByRole('dialog').getByRole('button', { name: /^Sign out/ })).toHaveCount(
      0,
    );
  });
});

test('a protected account is warned before leaving onboarding', async ({ page }) => {
  const { email, recoveryCode } = await createProtectedAccount();
  await openNewSignInLink(page, email);
  await fillRecoveryCode(page, recoveryCode);
  await pressButton(page, 'Sign in with the code');
  await expect(page.getByRole('heading', { name: 'A little about you' })).toBeVisible();

  await pressButton(page, 'Back to sign-in');

  await expect(page.getByText(/Sign out only if you have your recovery code/)).toBeVisible();
});
