import {
  captureScreen,
  expect,
  getButton,
  pressButton,
  signIn,
  signInAsNewMember,
  signInWithSampleData,
  test,
} from '../support';
import { finishOnboarding } from '../support/onboarding';
import { corruptPushedMoods, refuseSyncs } from '../support/sync-failures';
import { saveGoodMood } from '../support/today';

test('first use', async ({ page, email }) => {
  await signIn(page, email);
  await finishOnboarding(page);
  await page.context().setOffline(true);
  await expect(page.getByText(/You're offline/)).toBeVisible();
  await captureScreen(page, 'today-empty-offline');

  await page.getByRole('button', { name: 'Trends' }).click();
  await captureScreen(page, 'trends-empty');
});

test('a year of use', async ({ page }) => {
  await signInWithSampleData(page);
  await expect(page.getByText('How are you feeling?')).toBeVisible();
  await captureScreen(page, 'today');
  await captureScreen(page, 'today-full', { fullHeight: true });

  await pressButton(page, /^Sync status/);
  await captureScreen(page, 'sync');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Add an entry' }).click();
  await captureScreen(page, 'add');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Trends' }).click();
  await captureScreen(page, 'trends', { fullHeight: true });
});

test('a rejected entry', async ({ page }) => {
  await signInAsNewMember(page, { modules: ['mood', 'sleep'] });
  await corruptPushedMoods(page);
  await saveGoodMood(page);
  await expect(page.getByText("1 entry couldn't be synced.")).toBeVisible();
  await captureScreen(page, 'today-rejected');

  await pressButton(page, /^Sync status/);
  await captureScreen(page, 'sync-rejected');
});

test('a failed sync', async ({ page }) => {
  await signInAsNewMember(page, { modules: ['mood', 'sleep'] });
  await refuseSyncs(page);
  await saveGoodMood(page);
  await expect(getButton(page, /Can't sync right now/)).toBeVisible();
  await captureScreen(page, 'today-sync-failed');

  await pressButton(page, /^Sync status/);
  await captureScreen(page, 'sync-failed');
});

test('You and Settings', async ({ page }) => {
  await signInWithSampleData(page);
  await pressButton(page, 'You');
  await captureScreen(page, 'you');

  for (const [title, name] of [
    ['What you track', 'you-modules'],
    ['Settings', 'you-settings'],
    ['About Dayleaf', 'you-about'],
  ] as const) {
    await page.getByRole('button', { name: title }).click();
    await captureScreen(page, name);
    await page.getByRole('button', { name: 'Back' }).click();
  }

  await pressButton(page, /^Edit profile/);
  await captureScreen(page, 'you-profile');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'you-sign-out');
});
