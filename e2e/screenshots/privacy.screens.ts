import type { Route } from '@playwright/test';

import {
  callDevRoute,
  captureScreen,
  expect,
  openYouRow,
  pressButton,
  setAppState,
  signIn,
  signInWithSampleData,
  test,
} from '../support';
import { answerPrompt, deleteAccount, removePasscode, turnOnAppLock } from '../support/privacy';

test.describe('a member', () => {
  let email: string;

  test.beforeEach(async ({ page }) => {
    email = await signInWithSampleData(page);
    await openYouRow(page, 'Privacy');
  });

  test('who can see what', async ({ page }) => {
    await captureScreen(page, 'privacy', { fullHeight: true });
    for (const [title, name] of [
      ['Your employer', 'privacy-employer'],
      ['The lab', 'privacy-lab'],
      ['Professionals', 'privacy-professionals'],
      ['Dayleaf', 'privacy-dayleaf'],
    ] as const) {
      await pressButton(page, new RegExp(`^${title}`));
      await captureScreen(page, name, { fullHeight: true });
      await pressButton(page, 'Back');
    }
  });

  test('access history', async ({ page }) => {
    await pressButton(page, /^Access history/);
    await expect(page.getByRole('heading', { name: /^No staff/ })).toBeVisible();
    await captureScreen(page, 'privacy-access-empty');

    await pressButton(page, 'Back');
    await page.context().setOffline(true);
    await pressButton(page, /^Access history/);
    await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
    await captureScreen(page, 'privacy-access-offline');

    await callDevRoute('/access-records', { email, record_count: 12 });
    await page.context().setOffline(false);
    await expect(page.getByText('Every time staff looked')).toBeVisible();
    await captureScreen(page, 'privacy-access');
  });

  test('app lock', async ({ page }) => {
    await turnOnAppLock(page);
    await page.getByRole('radio', { name: 'At once' }).click();
    await captureScreen(page, 'privacy-lock-on');

    await setAppState(page, 'background');
    await captureScreen(page, 'privacy-cover');

    await setAppState(page, 'active');
    await answerPrompt(page, 'Cancel');
    await captureScreen(page, 'privacy-locked');

    await removePasscode(page);
    await pressButton(page, 'Unlock');
    await page.getByRole('switch', { name: /^App lock/ }).click();
    await expect(page.getByRole('switch', { name: /^App lock/ })).not.toBeChecked();
    await page.getByRole('switch', { name: /^App lock/ }).click();
    await captureScreen(page, 'privacy-no-passcode');
  });

  test('export', async ({ page }) => {
    await pressButton(page, /^Export data/);
    await page.context().setOffline(true);
    await pressButton(page, 'Export my data');
    await captureScreen(page, 'privacy-export-offline');

    await page.context().setOffline(false);
    const heldRoute = new Promise<Route>((resolve) => void page.route('**/export', resolve));
    await pressButton(page, 'Try again');
    await expect(page.getByRole('progressbar', { name: 'Download the file' })).toBeVisible();
    await captureScreen(page, 'privacy-export-running');

    await (await heldRoute).continue();
    await expect(page.getByText('Your export is ready')).toBeVisible();
    await captureScreen(page, 'privacy-export-ready');
  });

  test('erase', async ({ page }) => {
    await pressButton(page, /^Erase records/);
    await captureScreen(page, 'privacy-erase');

    await pressButton(page, /^Mood/);
    await page.context().setOffline(true);
    await pressButton(page, 'Erase for good');
    await captureScreen(page, 'privacy-erase-offline');
  });

  test('delete', async ({ page, openPhone }) => {
    await pressButton(page, /^Delete account/);
    await captureScreen(page, 'privacy-delete', { fullHeight: true });

    await pressButton(page, 'Back');
    await deleteAccount(page);
    await expect(page.getByText('Take care')).toBeVisible();
    await captureScreen(page, 'privacy-deletion-confirmed');

    const secondPhone = await openPhone();
    await signIn(secondPhone, email);
    await captureScreen(secondPhone, 'privacy-undo');
  });
});

test('staff', async ({ page }) => {
  await signIn(page, 'professional@example.com');
  await openYouRow(page, 'Privacy');
  await captureScreen(page, 'privacy-staff');
});
