import type { Page } from '@playwright/test';

import {
  expect,
  getApiClient,
  getButton,
  openYouRow,
  pressButton,
  signIn,
  signInAsNewMember,
  test,
} from './support';
import {
  createProtectedAccount,
  fillRecoveryCode,
  openNewSignInLink,
  protectAccount,
  saveRecoveryCode,
  signInAsProtectedMember,
  WRONG_RECOVERY_CODE,
} from './support/account';
import { getComposer, openConversation, signInWithThread } from './support/consultations';

const getSignInButton = (page: Page) => getButton(page, 'Send me a sign-in link');

async function pressSheetButton(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

async function signInOnOnlyDevice(page: Page, email: string, recoveryCode: string) {
  await (await getApiClient(email)).POST('/auth/sign-out');
  await openNewSignInLink(page, email);
  await fillRecoveryCode(page, recoveryCode);
  await pressButton(page, 'Sign in with the code');
}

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

    await expect(getButton(page, 'Today')).toBeVisible();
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

test('leaving onboarding returns to sign-in', async ({ page, email }) => {
  await signIn(page, email);

  await pressButton(page, 'Back to sign-in');
  await pressSheetButton(page, 'Sign out');

  await expect(getSignInButton(page)).toBeVisible();
});

test('leaving onboarding on the last phone needs the recovery code', async ({ page }) => {
  const { email, recoveryCode } = await createProtectedAccount();
  await signInOnOnlyDevice(page, email, recoveryCode);

  await pressButton(page, 'Back to sign-in');

  await expect(page.getByText(/you'll need your recovery code to get back in/)).toBeVisible();
});

test('leaving the first sync on the last phone needs the recovery code', async ({
  page,
  openPhone,
}) => {
  const firstPhone = await openPhone();
  const email = await signInAsNewMember(firstPhone);
  await openYouRow(firstPhone, 'Sign out');
  await Promise.all([
    firstPhone.waitForResponse('**/auth/sign-out'),
    pressSheetButton(firstPhone, 'Sign out'),
  ]);
  await page.route('**/sync', () => undefined);
  await signInOnOnlyDevice(page, email, await protectAccount(email));
  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeVisible();

  await pressButton(page, 'Sign out');

  await expect(page.getByText(/you'll need your recovery code to get back in/)).toBeVisible();
});

test('sign-out warns of a chat draft', async ({ page }) => {
  const { professional } = await signInWithThread(page);
  await openConversation(page, professional.name);
  await getComposer(page).fill('Half a question');
  await page.reload();

  await openYouRow(page, 'Sign out');

  await expect(page.getByText('Your unsent messages will be lost.')).toBeVisible();
});

test.describe('with an unfinished lab booking', () => {
  test.beforeEach(async ({ page }) => {
    await signInAsNewMember(page);
    await pressButton(page, 'Care');
    await pressButton(page, 'Book a test');
    await page.getByRole('checkbox', { name: 'Full blood count' }).click();
    await page.reload();
  });

  test('sign-out warns of it', async ({ page }) => {
    await openYouRow(page, 'Sign out');

    await expect(page.getByText('Your unfinished lab booking will be lost.')).toBeVisible();
  });

  test('deleting the account warns of it', async ({ page }) => {
    await openYouRow(page, 'Privacy');
    await pressButton(page, /^Delete account/);
    await pressButton(page, 'Delete my account');

    await expect(page.getByText('Your unfinished lab booking will be lost.')).toBeVisible();
  });
});
