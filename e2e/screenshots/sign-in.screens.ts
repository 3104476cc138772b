import {
  captureScreen,
  expect,
  openMailedLink,
  pressButton,
  requestSignInMail,
  signIn,
  signInAsNewMember,
  test,
} from '../support';

test('sign-in', async ({ page, email }) => {
  const sendButton = page.getByRole('button', { name: 'Send me a sign-in link' });
  await page.goto('/');
  await expect(sendButton).toBeVisible();
  await captureScreen(page, 'sign-in');

  await page.getByRole('button', { name: 'I have an employer code' }).click();
  await page.getByLabel('E-mail address').fill(email);
  await page.context().setOffline(true);
  await sendButton.click();
  await captureScreen(page, 'sign-in-offline');

  await page.context().setOffline(false);
  await sendButton.click();
  await page.getByLabel('Code from the e-mail').fill('000000');
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-code');

  await page.goto(`/#token=${'A'.repeat(43)}`);
  await expect(page.getByText('That link has expired')).toBeVisible();
  await captureScreen(page, 'sign-in-expired-link');
});

test('onboarding', async ({ page, email }) => {
  await signIn(page, email);
  await page.getByLabel('Name').fill('Member');
  await captureScreen(page, 'onboarding-profile');

  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen(page, 'onboarding-modules');

  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen(page, 'onboarding-notice');
});

test('first sync on a new phone', async ({ page, openPhone }) => {
  const email = await signInAsNewMember(await openPhone());
  await page.route('**/sync', () => undefined);

  await openMailedLink(page, (await requestSignInMail(email)).link);
  await expect(page.getByText('Welcome back')).toBeVisible();
  await captureScreen(page, 'restoring');
});
