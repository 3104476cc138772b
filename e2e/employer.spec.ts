import {
  createEmailAddress,
  expect,
  getApiClient,
  getButton,
  openMailedLink,
  openYouRow,
  pressButton,
  pullRecords,
  signIn,
  signInAsNewMember,
  test,
  waitForMail,
} from './support';
import {
  EMPLOYER_CODE,
  fillRecoveryCode,
  openNewSignInLink,
  readDisplayedCode,
  saveJournal,
  saveRecoveryCode,
  signInAsProtectedMember,
  signInAsSponsoredMember,
} from './support/account';
import { finishOnboarding } from './support/onboarding';

const CHOICE_HEADING = { name: 'Is this a work address?' };

test('an employer code entered at sign-in leads to the protection choice', async ({
  page,
  email,
}) => {
  await page.goto('/');
  await pressButton(page, 'I have an employer code');
  await page.getByLabel('Employer code').fill(' ever green ');
  await page.getByLabel('E-mail address').fill(email);
  await pressButton(page, 'Send me a sign-in link');

  await openMailedLink(page, (await waitForMail(email)).link);
  await finishOnboarding(page);

  await expect(page.getByRole('heading', CHOICE_HEADING)).toBeVisible();
});

test('the protection choice returns at the next start', async ({ page }) => {
  await signInAsNewMember(page);
  await openYouRow(page, 'Employer');
  await pressButton(page, 'Add an employer code');
  await page.getByLabel('Employer code').fill(EMPLOYER_CODE);
  await pressButton(page, 'Join');
  await pressButton(page, 'Decide later');

  await page.reload();

  await expect(page.getByRole('heading', CHOICE_HEADING)).toBeVisible();
});

test('confirming a personal address turns protection off', async ({ page }) => {
  await signInAsSponsoredMember(page);
  await pressButton(page, 'Finish protecting your account.');

  await pressButton(page, /^This address is personal/);
  await pressButton(page, "Yes, it's personal");

  await expect(getButton(page, 'Turn on protection')).toBeVisible();
});

test('after a move to a personal address, that mailbox opens the account', async ({
  page,
  openPhone,
}) => {
  const personalEmail = createEmailAddress();
  await signInAsSponsoredMember(page);
  await pressButton(page, 'Finish protecting your account.');

  await pressButton(page, /^Move to a personal address/);
  await page.getByLabel('New address').fill(personalEmail);
  await pressButton(page, 'Send me a code');
  await page.getByLabel('Code from the e-mail').fill((await waitForMail(personalEmail)).code);
  await pressButton(page, 'Change address');
  await expect(getButton(page, 'Turn on protection')).toBeVisible();

  const secondPhone = await openPhone();
  await signIn(secondPhone, personalEmail);
  await openYouRow(secondPhone, 'Employer');
  await expect(secondPhone.getByRole('heading', { name: 'Provided by Evergreen' })).toBeVisible();
});

test('a saved recovery code signs a new phone in', async ({ page, openPhone }) => {
  const email = await signInAsSponsoredMember(page);
  await pressButton(page, 'Finish protecting your account.');
  await pressButton(page, /^Save a recovery code/);
  const recoveryCode = await saveRecoveryCode(page);
  const secondPhone = await openPhone();

  await openNewSignInLink(secondPhone, email);
  await fillRecoveryCode(secondPhone, recoveryCode.toLowerCase());
  await pressButton(secondPhone, 'Sign in with the code');

  await expect(getButton(secondPhone, 'Today')).toBeVisible();
});

test('the recovery code can be copied', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signInAsNewMember(page);
  await openYouRow(page, 'Sign-in protection');
  await pressButton(page, 'Turn on protection');
  const displayedCode = await readDisplayedCode(page, 'Your code');

  await pressButton(page, 'Copy code');

  await expect(page.getByText('Code copied')).toBeVisible();
  const copiedText = await page.evaluate(() => navigator.clipboard.readText());
  expect(copiedText.replaceAll('-', '')).toBe(displayedCode);
});

test('the previous recovery code does not confirm a new one', async ({ page }) => {
  const { recoveryCode } = await signInAsProtectedMember(page);
  await openYouRow(page, 'Sign-in protection');
  await pressButton(page, 'Get a new recovery code');
  await pressButton(page, "I've saved it");

  await fillRecoveryCode(page, recoveryCode);
  await pressButton(page, 'Confirm code');

  await expect(page.getByRole('alert')).toContainText("That isn't the code we just showed you");
});

test('leaving an employer keeps the records', async ({ page }) => {
  const { email } = await signInAsProtectedMember(page);
  await saveJournal(page, 'Still mine');
  await openYouRow(page, 'Employer');

  await pressButton(page, 'Leave employer');
  await pressButton(page, 'Leave');

  await expect(page.getByRole('heading', { name: 'You use Dayleaf on your own' })).toBeVisible();
  await expect
    .poll(() => pullRecords(email, 'mood_entry'))
    .toMatchObject([{ journal: 'Still mine' }]);
  const { data: account } = await (await getApiClient(email)).GET('/account');
  expect(account).toMatchObject({ employer_name: null, protection: 'on' });
});
