import {
  createEmailAddress,
  enterForeground,
  expect,
  getButton,
  pressButton,
  pullRecords,
  readStorage,
  signIn,
  signInAsNewMember,
  test,
  waitForMail,
} from './support';
import {
  expireSession,
  fillRecoveryCode,
  openNewSignInLink,
  requestApproval,
  saveJournal,
  signInAsProtectedMember,
  signInAsSponsoredMember,
} from './support/account';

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

    await expect(getButton(secondPhone, 'Today')).toBeVisible();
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
    await expect(getButton(page, 'Today')).toBeVisible();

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

  test('keeps it when a sign-in to another account is cancelled', async ({
    page,
    email: secondEmail,
  }) => {
    await openNewSignInLink(page, secondEmail);
    await expect(page.getByText('1 change has not synced yet and will be lost.')).toBeVisible();

    await pressButton(page, 'Keep it and go back');
    await signIn(page, email);

    await expect
      .poll(() => pullRecords(email, 'mood_entry'))
      .toMatchObject([{ journal: 'MARKER' }]);
  });

  test('shows and uploads none of it to a second member', async ({ page, email: secondEmail }) => {
    await openNewSignInLink(page, secondEmail);

    await pressButton(page, 'Switch and lose changes');

    await expect(page.getByLabel('Name')).toBeVisible();
    expect(await readStorage(page)).not.toContain('MARKER');
    expect(await pullRecords(secondEmail, 'mood_entry')).toEqual([]);
  });
});
