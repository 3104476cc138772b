import type { Page } from '@playwright/test';

import { createMoodEntry } from '../app/test/mood-entry';
import { createSleepEntry } from '../app/test/sleep-entry';
import {
  expect,
  getButton,
  pressButton,
  pullRecords,
  signInAsNewMember,
  test,
  type TestRecord,
} from './support';

test.use({ timezoneId: 'Europe/Berlin' });

const BERLIN_WINTER = { bed_utc_offset_minutes: 60, utc_offset_minutes: 60 };

// 23:30–07:00 and 00:30–07:00 in Berlin.
const NIGHTS: TestRecord[] = [
  createSleepEntry('2026-03-24T22:30', '2026-03-25T06:00', BERLIN_WINTER),
  createSleepEntry('2026-03-26T23:30', '2026-03-27T06:00', { ...BERLIN_WINTER, quality: 4 }),
].map((data) => ({ entity: 'sleep_entry', data }));

function createCheckIn(date: string, score: number): TestRecord {
  const instant = { at: `${date}T12:00:00.000Z`, utc_offset_minutes: 60 };
  return { entity: 'mood_entry', data: createMoodEntry({ score, ...instant }) };
}

/** Opens Sleep at noon on 29 March 2026, the day on which DST starts in Berlin. */
async function openSleep(page: Page, records: TestRecord[] = []) {
  await page.clock.install({ time: new Date('2026-03-29T12:00:00+02:00') });
  const email = await signInAsNewMember(page, { modules: ['mood', 'sleep'], records });
  await pressButton(page, /^Sleep/);
  return email;
}

test('dragging an end of the dial changes its time, and leaves the sheet open', async ({
  page,
}) => {
  await openSleep(page);
  await pressButton(page, 'Log sleep');
  const dial = page.getByRole('img', { name: /of sleep$/ });

  // The dial is 216 points wide. The drag starts at 07:00 and ends in the direction of 09:00.
  await dial.dragTo(dial, {
    sourcePosition: { x: 197, y: 132 },
    targetPosition: { x: 210, y: 210 },
    steps: 60,
  });

  await expect(page.getByLabel('Wake time')).toHaveValue('09:00');
});

test('23:00 to 07:00 is saved as 7 hours on the night that DST starts', async ({ page }) => {
  const email = await openSleep(page);

  await pressButton(page, 'Log sleep');
  await page.getByRole('radio', { name: 'Good' }).click();
  await pressButton(page, 'Save sleep');
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Sleep 7:00 h Slept well')).toBeVisible();
  await expect
    .poll(() => pullRecords(email, 'sleep_entry'))
    .toEqual([
      {
        bed_at: '2026-03-28T22:00:00.000Z',
        wake_at: '2026-03-29T05:00:00.000Z',
        quality: 4,
        bed_utc_offset_minutes: 60,
        utc_offset_minutes: 120,
      },
    ]);
});

test('average hours stand beside the mood of the wake dates', async ({ page }) => {
  const checkIns = [
    createCheckIn('2026-03-24', 1),
    createCheckIn('2026-03-25', 4),
    createCheckIn('2026-03-27', 5),
  ];

  await openSleep(page, [...NIGHTS, ...checkIns]);

  await expect(page.getByRole('group', { name: 'Last 7 days' })).toHaveText(/7:00h2 nights4\.5/);
});

test('a new entry is prefilled from the last night, and can be backdated', async ({ page }) => {
  await openSleep(page, NIGHTS);

  await pressButton(page, 'Log sleep');
  await page.getByLabel('Woke up on').fill('2026-03-28');
  await pressButton(page, 'Save sleep');

  await expect(getButton(page, /Good 0:30–7:00 Yesterday/)).toBeVisible();
});

test('an overlapping night is refused, and closing the form then asks first', async ({ page }) => {
  await openSleep(page, NIGHTS);

  await pressButton(page, 'Log sleep');
  await page.getByLabel('Woke up on').fill('2026-03-27');
  await pressButton(page, 'Save sleep');
  await expect(page.getByText(/You've already logged sleep then/)).toBeVisible();
  await pressButton(page, 'Close');

  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

test('a night is edited from the history', async ({ page }) => {
  await openSleep(page, NIGHTS);
  await pressButton(page, 'See all');

  await pressButton(page, /^7 h 30 min/);
  await page.getByLabel('Wake time').fill('07:45');
  await pressButton(page, 'Save sleep');

  await expect(getButton(page, /^8 h 15 min · Okay 23:30–7:45/)).toBeVisible();
});

test('deleting a night can be undone', async ({ page }) => {
  await openSleep(page, NIGHTS);
  const row = getButton(page, /^7 h 30 min/);

  await row.click();
  await pressButton(page, 'Delete sleep');
  await expect(page.getByRole('group', { name: 'Last 7 days' })).toContainText('1 night');
  await pressButton(page, 'Undo');

  await expect(row).toBeVisible();
});
