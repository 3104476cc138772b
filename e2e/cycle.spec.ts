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
  type TestRecord,
} from './support';
import { createPeriodDay } from './support/cycle';
import { finishOnboarding } from './support/onboarding';

async function openCycle(page: Page, now: string, records: TestRecord[]) {
  await page.clock.install({ time: new Date(now) });
  const email = await signInAsNewMember(page, { modules: ['cycle'], records });
  await pressButton(page, /^Cycle/);
  return email;
}

test(
  'two period starts predict the next period and the fertile window',
  { tag: '@acceptance-4' },
  async ({ page }) => {
    await openCycle(page, '2026-01-30T17:00:00Z', [createPeriodDay('2026-01-01')]);

    await pressButton(page, /^29 January/);
    await page.getByRole('checkbox', { name: 'Medium' }).click();
    await pressButton(page, 'Save day');

    await expect(page.getByText('26 Feb', { exact: true })).toBeVisible();
    await expect(page.getByText('7–13 Feb')).toBeVisible();
  },
);

test('a new member sees no cycle tracking until turning it on', async ({ page, email }) => {
  await signIn(page, email);
  await finishOnboarding(page);
  await expect(page.getByRole('heading', { name: 'Log your first entry' })).toBeVisible();
  await expect(getButton(page, /^Cycle/)).toHaveCount(0);

  await openYouRow(page, 'What you track');
  await page.getByRole('switch', { name: /^Cycle/ }).click();

  await expect.poll(() => pullRecords(email, 'profile')).toMatchObject([{ cycle_enabled: true }]);
});

test('pregnancy mode shows the weeks in place of estimates', async ({ page }) => {
  await openCycle(page, '2026-02-20T17:00:00Z', [createPeriodDay('2026-01-01')]);

  await pressButton(page, /^Pregnancy mode/);
  await pressButton(page, 'Turn on');

  await expect(page.getByText('7 weeks', { exact: true })).toBeInViewport();
  await expect(page.getByText('Next period')).toHaveCount(0);
});

test('a double tap turns pregnancy mode on once', async ({ page }) => {
  const email = await openCycle(page, '2026-02-20T17:00:00Z', []);
  await pressButton(page, /^Pregnancy mode/);

  await getButton(page, 'Turn on').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect.poll(() => pullRecords(email, 'pregnancy')).toHaveLength(1);
});

test('closing pregnancy mode asks before a changed due date is lost', async ({ page }) => {
  await openCycle(page, '2026-02-20T17:00:00Z', []);
  await pressButton(page, /^Pregnancy mode/);
  await page.getByLabel('Due date').fill('2026-07-30');

  await pressButton(page, 'Close');

  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

test('turning pregnancy mode off can be undone', async ({ page }) => {
  const data = { due_date: '2026-10-08', active: true, ended_on: null };
  await page.clock.install({ time: new Date('2026-02-20T17:00:00Z') });
  await signInAsNewMember(page, { modules: ['cycle'], records: [{ entity: 'pregnancy', data }] });
  await pressButton(page, /^Pregnancy/);
  await pressButton(page, /^Pregnancy mode/);
  await pressButton(page, 'Turn off pregnancy mode');
  await pressButton(page, 'Turn off');

  await pressButton(page, 'Undo');

  await expect(page.getByText('7 weeks', { exact: true })).toBeVisible();
});

test('a cleared day comes back with Undo', async ({ page }) => {
  await openCycle(page, '2026-03-10T17:00:00Z', [createPeriodDay('2026-03-01')]);
  await pressButton(page, /^1 March/);
  await pressButton(page, 'Clear day');
  await expect(page.getByText('Start from your latest period')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(getButton(page, '1 March, Period, logged')).toBeVisible();
});

test('deleting an ended pregnancy record brings the estimates back', async ({ page }) => {
  const data = { due_date: '2026-10-08', active: false, ended_on: '2026-01-10' };
  await openCycle(page, '2026-01-12T17:00:00Z', [
    createPeriodDay('2026-01-01'),
    { entity: 'pregnancy', data },
  ]);

  await pressButton(page, /^Pregnancy mode/);
  await pressButton(page, 'Delete the record of 10 Jan 2026');

  await expect(page.getByText('29 Jan', { exact: true })).toBeVisible();
});

for (const timezoneId of ['America/Los_Angeles', 'Europe/Berlin', 'Pacific/Tongatapu']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a cycle day keeps its date', async ({ page }) => {
      await openCycle(page, '2026-03-10T12:00:00Z', [createPeriodDay('2026-03-01')]);

      await expect(getButton(page, '1 March, Period, logged')).toBeVisible();
      await expect(page.getByText('29 Mar', { exact: true })).toBeVisible();
    });
  });
}
