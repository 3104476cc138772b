import type { Page } from '@playwright/test';

import {
  doubleTapButton,
  expect,
  getButton,
  openMailedLink,
  pressButton,
  pullRecords,
  requestSignInMail,
  signIn,
  test,
  waitForMail,
} from './support';
import { finishOnboarding } from './support/onboarding';

async function requestLink(page: Page, email: string) {
  await page.getByLabel('E-mail address').fill(email);
  await pressButton(page, 'Send me a sign-in link');
}

test('a new member signs in by link, onboards and reaches Today', async ({ page, email }) => {
  await page.goto('/');
  await requestLink(page, ` ${email.toUpperCase()} `);

  await openMailedLink(page, (await waitForMail(email)).link);
  await finishOnboarding(page);

  await expect(page.getByRole('heading', { name: 'Log your first entry' })).toBeVisible();
});

test('the mailed code signs in when the mail is read elsewhere', async ({ page, email }) => {
  await page.goto('/');
  await requestLink(page, email);

  await page.getByLabel('Code from the e-mail').fill((await waitForMail(email)).code);
  await pressButton(page, 'Sign in');

  await expect(page.getByRole('heading', { name: 'A little about you' })).toBeVisible();
});

test('correcting a wrong code clears its error', async ({ page, email }) => {
  await page.goto('/');
  await requestLink(page, email);
  await page.getByLabel('Code from the e-mail').tap();
  await page.keyboard.type('000 000');
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toBeVisible();

  await page.getByLabel('Code from the e-mail').fill('00000');

  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a spent link offers a new one', async ({ page, email, openPhone }) => {
  const { link } = await requestSignInMail(email);
  await openMailedLink(page, link);
  await expect(page.getByRole('heading', { name: 'A little about you' })).toBeVisible();
  const secondPhone = await openPhone();

  await openMailedLink(secondPhone, link);

  await expect(getButton(secondPhone, 'Get a new link')).toBeVisible();
});

test('signing in offline says so and keeps the address', async ({ page, email }) => {
  await page.goto('/');
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await page.context().setOffline(true);

  await requestLink(page, email);

  await expect(page.getByRole('alert')).toContainText("You're offline");
  await expect(page.getByLabel('E-mail address')).toHaveValue(email);
});

test('an unknown employer code is reported and does not block sign-in', async ({ page, email }) => {
  await page.goto('/');
  await pressButton(page, 'I have an employer code');
  await page.getByLabel('Employer code').fill('UNKNOWN');
  await requestLink(page, email);

  await openMailedLink(page, (await waitForMail(email)).link);
  await finishOnboarding(page);

  await expect(page.getByRole('alert')).toContainText("We don't recognise that employer code");
  await pressButton(page, 'Close');
  await expect(page.getByRole('heading', { name: 'Log your first entry' })).toBeVisible();
});

test('onboarding cannot finish until the medical notice is accepted', async ({ page, email }) => {
  await signIn(page, email);
  await page.getByLabel('Name').fill('Member');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Continue');

  await pressButton(page, 'Start using Dayleaf');

  await expect(page.getByRole('alert')).toHaveText('Tick the box to continue.');
});

test('a double tap does not skip a step of onboarding', async ({ page, email }) => {
  await signIn(page, email);
  await page.getByLabel('Name').fill('Member');

  await doubleTapButton(page, 'Continue', page.getByText('What would you like to track?'));

  await expect(page.getByText('2 of 3')).toBeVisible();
});

test.describe('the modules step of onboarding', () => {
  test.beforeEach(async ({ page, email }) => {
    await signIn(page, email);
    await page.getByLabel('Name').fill('Member');
    await pressButton(page, 'Continue');
  });

  test('turns cycle tracking on', async ({ page, email }) => {
    await page.getByRole('switch', { name: 'Cycle' }).click();

    await pressButton(page, 'Continue');
    await page.getByRole('checkbox', { name: /not a medical device/ }).click();
    await pressButton(page, 'Start using Dayleaf');

    await expect.poll(() => pullRecords(email, 'profile')).toMatchObject([{ cycle_enabled: true }]);
  });

  test('needs at least one module', async ({ page }) => {
    await expect(page.getByRole('switch', { name: 'Mood' })).toBeChecked();
    const enabledSwitches = page.getByRole('switch', { checked: true });
    for (const tile of (await enabledSwitches.all()).reverse()) await tile.click();

    await pressButton(page, 'Continue');

    await expect(page.getByRole('alert')).toHaveText('Choose at least one.');
  });
});

test('staff get no member tabs', async ({ page }) => {
  await signIn(page, 'professional@example.com');

  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  await expect(getButton(page, 'You')).toBeVisible();
  await expect(getButton(page, 'Today')).toHaveCount(0);
});
