import type { Page } from '@playwright/test';

import {
  expect,
  getButton,
  pressButton,
  pullRecords,
  signInAsNewMember,
  test,
  type TestRecord,
} from './support';
import { createHabitRecords } from './support/habits';

// The server refuses stamps from the future, so the page's clock is in the past.
const THURSDAY_NOON = new Date(2026, 2, 12, 12);
const LAST_THREE_DAYS: [string, ...string[]] = ['2026-03-09', '2026-03-10', '2026-03-11'];

async function signInWithHabits(page: Page, records: TestRecord[], time = THURSDAY_NOON) {
  await page.clock.install({ time });
  return signInAsNewMember(page, { modules: ['habits'], records });
}

function getTile(page: Page) {
  return getButton(page, /^Habits/);
}

async function openHabit(page: Page) {
  await getTile(page).click();
  await pressButton(page, /^Read,/);
}

test('ticking today after three days shows 4', { tag: '@acceptance-3' }, async ({ page }) => {
  await signInWithHabits(page, createHabitRecords(LAST_THREE_DAYS));
  await expect(getTile(page)).toContainText('3-day streak');

  await page.getByRole('checkbox', { name: 'Read' }).click();

  await expect(getTile(page)).toContainText('4-day streak');
});

test('a habit made from the add sheet syncs with its days and time', async ({ page }) => {
  const email = await signInWithHabits(page, []);
  await pressButton(page, 'Add an entry');
  await pressButton(page, 'New habit');

  await page.getByRole('textbox', { name: 'Name' }).fill(' Read ');
  await pressButton(page, 'Weekends');
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await page.getByRole('switch', { name: /Remind me/ }).click();
  await page.getByLabel('Time', { exact: true }).fill('21:30');
  await pressButton(page, 'Save habit');

  await expect(page.getByRole('checkbox', { name: 'Read' })).not.toBeChecked();
  await expect
    .poll(() => pullRecords(email, 'habit'))
    .toMatchObject([{ name: 'Read', weekdays: [4, 6, 7], remind_at: '21:30' }]);
});

test('ticking a missed day repairs the streak', async ({ page }) => {
  await signInWithHabits(page, createHabitRecords(['2026-03-09', '2026-03-11']));
  await getTile(page).click();

  await pressButton(page, /^Tuesday 10 March/);
  await page.getByRole('checkbox', { name: 'Read' }).click();

  await expect(getButton(page, /^Read, 3-day streak/)).toBeVisible();
});

test('a new schedule keeps the streak of the old one', async ({ page }) => {
  const records = createHabitRecords(['2026-03-06', '2026-03-09', '2026-03-11'], {
    weekdays: [1, 3, 5],
  });
  await signInWithHabits(page, records);
  await openHabit(page);

  await pressButton(page, 'Edit habit');
  await pressButton(page, 'Every day');
  await pressButton(page, 'Save habit');
  await page.getByRole('checkbox', { name: 'Thursday 12 March' }).click();

  await expect(page.getByText('4 days', { exact: true })).toBeVisible();
});

test('an unticked day ends the streak at midnight while the app stays open', async ({ page }) => {
  await signInWithHabits(page, createHabitRecords(LAST_THREE_DAYS), new Date(2026, 2, 12, 23, 57));
  await expect(getTile(page)).toContainText('3-day streak');

  await page.clock.fastForward('04:00');

  await expect(page.getByText('Friday 13 March')).toBeVisible();
  await expect(getTile(page)).not.toContainText('streak');
});

test('a streak built in Berlin holds at 20:00 in New York', async ({ page }) => {
  // It is already 13 March in Berlin and in UTC.
  const records = createHabitRecords(['2026-03-07', '2026-03-08', ...LAST_THREE_DAYS]);
  await signInWithHabits(page, records, new Date('2026-03-12T20:00:00-04:00'));
  await expect(getTile(page)).toContainText('5-day streak');

  await page.getByRole('checkbox', { name: 'Read' }).click();

  await expect(getTile(page)).toContainText('6-day streak');
});

test('an archived habit leaves the list and keeps its best streak', async ({ page }) => {
  await signInWithHabits(page, createHabitRecords(LAST_THREE_DAYS));
  await openHabit(page);

  await pressButton(page, /^Archive habit/);
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Read Best: 3-day streak')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Read' })).toHaveCount(0);
});

test('undoing a synced deletion restores the checks on the server', async ({ page }) => {
  const email = await signInWithHabits(page, createHabitRecords(LAST_THREE_DAYS));
  await openHabit(page);
  const deletionReply = page.waitForResponse((response) =>
    Boolean(response.request().postData()?.includes('"data":null')),
  );
  await pressButton(page, /^Delete habit/);
  await deletionReply;
  expect(await pullRecords(email, 'habit_check')).toEqual([]);

  await pressButton(page, 'Undo');

  await expect(getButton(page, /^Read, 3-day streak/)).toBeVisible();
  await expect.poll(() => pullRecords(email, 'habit_check')).toHaveLength(3);
});
