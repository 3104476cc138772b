import type { Page } from '@playwright/test';

import {
  expect,
  getButton,
  openYouRow,
  pressButton,
  pullRecords,
  signIn,
  signInAsNewMember,
  test,
} from './support';
import { finishOnboarding } from './support/onboarding';
import { corruptPushedMoods } from './support/sync-failures';
import { saveGoodMood } from './support/today';

function getGoodMoodTile(page: Page) {
  return getButton(page, /^Mood Good/);
}

test(
  'a new account shows prompts and no data',
  { tag: '@acceptance-1' },
  async ({ page, email }) => {
    await signIn(page, email);

    await finishOnboarding(page);

    await expect(page.getByRole('heading', { name: 'Log your first entry' })).toBeVisible();
    const tiles = page.getByRole('group', { name: "Today's tiles" });
    await expect(tiles).toContainText('Add how you feel today');
    await expect(tiles).not.toContainText(/\d/);
  },
);

test(
  'a mood logged offline reaches a second phone after reconnecting',
  { tag: '@acceptance-5' },
  async ({ page, openPhone }) => {
    const email = await signInAsNewMember(page);
    await page.context().setOffline(true);

    await saveGoodMood(page);
    await expect(getGoodMoodTile(page)).toBeVisible();
    await expect(page.getByText("You're offline. Entries are saved on this phone.")).toBeVisible();
    await page.context().setOffline(false);
    await expect(getButton(page, 'Sync status: Up to date')).toBeVisible();

    const secondPhone = await openPhone();
    await signIn(secondPhone, email);
    await expect(getGoodMoodTile(secondPhone)).toBeVisible();
  },
);

test('Today moves to the new day at midnight', async ({ page }) => {
  await page.clock.install({ time: new Date(2026, 2, 10, 23, 58) });
  await signInAsNewMember(page);
  await saveGoodMood(page);
  await expect(getGoodMoodTile(page)).toBeVisible();

  await page.clock.fastForward('03:00');

  await expect(page.getByText('Wednesday 11 March')).toBeVisible();
  await expect(getGoodMoodTile(page)).toHaveCount(0);
});

test('signing out warns of an unsynced entry', async ({ page }) => {
  await signInAsNewMember(page);
  await page.context().setOffline(true);
  await saveGoodMood(page);

  await openYouRow(page, 'Sign out');

  await expect(page.getByText(/1 change has not synced yet/)).toBeVisible();
});

test('a rejected entry is shown, and syncs on Try again', async ({ page }) => {
  const email = await signInAsNewMember(page);
  await corruptPushedMoods(page);
  await saveGoodMood(page);
  await pressButton(page, /1 entry couldn't be synced/);
  await page.unrouteAll();

  await pressButton(page, 'Try again');

  await expect.poll(() => pullRecords(email, 'mood_entry')).toMatchObject([{ score: 4 }]);
});
