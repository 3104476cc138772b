import {
  captureScreen,
  createEmailAddress,
  enterForeground,
  expect,
  getApiClient,
  openYouRow,
  pressButton,
  signInAsNewMember,
  test,
} from '../support';
import {
  createProtectedAccount,
  EMPLOYER_CODE,
  expireSession,
  fillRecoveryCode,
  openNewSignInLink,
  readDisplayedCode,
  requestApproval,
  saveJournal,
  signInAsProtectedMember,
  signInAsSponsoredMember,
  WRONG_RECOVERY_CODE,
} from '../support/account';

test('joining an employer', async ({ page }) => {
  await signInAsNewMember(page);
  await openYouRow(page, 'Employer');
  await captureScreen(page, 'employer-none');

  await pressButton(page, 'Add an employer code');
  await captureScreen(page, 'employer-code');

  await page.getByLabel('Employer code').fill('UNKNOWN');
  await pressButton(page, 'Join');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'employer-wrong-code');

  await page.getByLabel('Employer code').fill(EMPLOYER_CODE);
  await pressButton(page, 'Join');
  await expect(page.getByText('Is this a work address?')).toBeVisible();
  await expect(page.getByText('You joined through')).toHaveCount(0);
  await captureScreen(page, 'protection-choice');

  await pressButton(page, 'Decide later');
  await captureScreen(page, 'employer-joined', { fullHeight: true });

  await page.context().setOffline(true);
  await pressButton(page, 'Leave employer');
  await pressButton(page, 'Leave');
  await captureScreen(page, 'employer-leave-offline');
});

test('turning protection on', async ({ page }) => {
  await signInAsNewMember(page);
  await openYouRow(page, 'Sign-in protection');
  await captureScreen(page, 'protection-off');

  await pressButton(page, 'Turn on protection');
  const code = await readDisplayedCode(page, 'Your code');
  await captureScreen(page, 'recovery-code');

  await pressButton(page, "I've saved it");
  await fillRecoveryCode(page, code);
  await captureScreen(page, 'recovery-code-confirm');

  await pressButton(page, 'Confirm code');
  await expect(page.getByText('Your code is ready')).toBeVisible();
  await captureScreen(page, 'recovery-code-done');

  await pressButton(page, 'Done');
  await captureScreen(page, 'protection-on');

  await page.context().setOffline(true);
  await pressButton(page, 'Back');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'sign-out-offline-code');
});

test('changing address', async ({ page }) => {
  await signInAsNewMember(page);
  await openYouRow(page, 'E-mail address');
  await page.getByLabel('New address').fill(createEmailAddress());
  await page.getByRole('radio', { name: 'Personal' }).click();
  await captureScreen(page, 'change-email');

  await pressButton(page, 'Send me a code');
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await captureScreen(page, 'change-email-code');
});

test('a protected account on a new phone', async ({ page }) => {
  const { email } = await createProtectedAccount();
  await openNewSignInLink(page, email);
  await fillRecoveryCode(page, WRONG_RECOVERY_CODE);
  await pressButton(page, 'Sign in with the code');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-second-factor');

  await pressButton(page, 'Ask for approval');
  await expect(page.getByText('Waiting for approval')).toBeVisible();
  await captureScreen(page, 'sign-in-approval');

  const client = await getApiClient(email);
  const { data: notices } = await client.GET('/account/notices');
  const params = { path: { approval_id: notices!.approvals[0]!.id } };
  await client.POST('/account/approvals/{approval_id}/deny', { params });
  await expect(page.getByText('The request was denied')).toBeVisible();
  await captureScreen(page, 'sign-in-approval-denied');

  await pressButton(page, 'Start again');
  await pressButton(page, "I can't get into my mailbox");
  await captureScreen(page, 'sign-in-lost-mailbox');
});

test('another account after an expired session', async ({ page, email }) => {
  await signInAsNewMember(page);
  await page.context().setOffline(true);
  await saveJournal(page, 'Unsynced');
  await expireSession(page);
  await captureScreen(page, 'sign-in-session-expired');

  await openNewSignInLink(page, email);
  await expect(page.getByText('This is a different account')).toBeVisible();
  await captureScreen(page, 'sign-in-account-switch');
});

test('an expired approval request', async ({ page }) => {
  const { email } = await createProtectedAccount();
  await page.route('**/auth/approval/poll', (route) =>
    route.fulfill({ status: 400, json: { code: 'approval_invalid', message: 'Expired.' } }),
  );
  await openNewSignInLink(page, email);
  await pressButton(page, 'Ask for approval');
  await expect(page.getByText('The request has expired')).toBeVisible();
  await captureScreen(page, 'sign-in-approval-expired');
});

test('too many employer codes', async ({ page }) => {
  const client = await getApiClient(await signInAsNewMember(page));
  for (let attempt = 0; attempt < 10; attempt += 1) {
    await expect(client.POST('/profile/join', { body: { code: 'UNKNOWN' } })).rejects.toThrow();
  }
  await openYouRow(page, 'Employer');
  await pressButton(page, 'Add an employer code');
  // A click waits for the sheet to stop moving.
  await page.getByLabel('Employer code').click();
  await page.getByLabel('Employer code').fill(EMPLOYER_CODE);
  await pressButton(page, 'Join');
  await expect(page.getByRole('alert')).toContainText('Too many attempts. Try again in');
  await captureScreen(page, 'employer-rate-limited');
});

test('approving a phone', async ({ page, openPhone }) => {
  const email = await signInAsSponsoredMember(page);
  const secondPhone = await openPhone();
  const approvalCode = await requestApproval(secondPhone, email);
  await captureScreen(secondPhone, 'sign-in-approval-wait');

  await expect(page.getByText('iPhone 16 wants to sign in')).toBeVisible({ timeout: 15_000 });
  await captureScreen(page, 'today-approval');

  await pressButton(page, 'Allow');
  await captureScreen(page, 'approve-device');

  await page.getByLabel('Code on the new phone').fill(approvalCode);
  await pressButton(page, 'Allow sign-in');
  await expect(secondPhone.getByRole('button', { name: 'Decide later' })).toBeVisible();
  await enterForeground(page);
  await expect(page.getByText('New sign-in on iPhone 16')).toBeVisible();
  await captureScreen(page, 'today-new-sign-in');

  await pressButton(page, 'Not me');
  await expect(page.getByText('Pixel 9')).toBeVisible();
  await captureScreen(page, 'devices');

  await page.context().setOffline(true);
  await enterForeground(page);
  await captureScreen(page, 'devices-offline');
});

test('signing out the last phone', async ({ page }) => {
  await signInAsProtectedMember(page, { isOnlyDevice: true });
  await openYouRow(page, 'Sign out');
  await expect(page.getByRole('textbox', { name: 'Recovery code' })).toBeVisible();
  await captureScreen(page, 'sign-out-last-phone');

  await page.context().setOffline(true);
  await enterForeground(page);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'sign-out-offline');
});

test('signing out with unsaved work', async ({ page }) => {
  await signInAsNewMember(page);
  await pressButton(page, 'Care');
  await pressButton(page, 'Book a test');
  await page.getByRole('checkbox', { name: 'Full blood count' }).click();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Check in' })).toBeVisible();
  await page.context().setOffline(true);
  await saveJournal(page, 'Not synced');
  await openYouRow(page, 'Sign out');
  await expect(page.getByText('Check-in saved')).toHaveCount(0);
  await captureScreen(page, 'sign-out-unsaved');

  await pressButton(page, 'Close');
  await pressButton(page, /^Privacy/);
  await pressButton(page, /^Delete account/);
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'privacy-delete-unsaved');
});
