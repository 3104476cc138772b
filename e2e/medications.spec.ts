import type { Page } from '@playwright/test';

import { expect, pullRecords, signInAsNewMember, test, type TestRecord } from './support';

const MEDICATION_ID = '7b0c9a52-3f1e-4d6a-9c38-5e2f8a1b4c70';

const IRON: TestRecord = {
  entity: 'medication',
  id: MEDICATION_ID,
  data: {
    name: 'Iron',
    dose: '14 mg',
    times: ['08:00'],
    start: '2026-03-10',
    end: null,
    created_at: '2026-03-09T12:00:00.000Z',
    past_schedules: [],
  },
};

async function openTodayAtNine(page: Page, records: TestRecord[]) {
  await page.clock.install({ time: new Date(2026, 2, 10, 9, 0) });
  return signInAsNewMember(page, { modules: ['medications'], records });
}

test('a medication added from a suggestion is due on Today', async ({ page }) => {
  await openTodayAtNine(page, []);
  await page.getByRole('button', { name: /^Medications/ }).click();
  await page.getByRole('button', { name: 'Add a medication' }).click();

  await page.getByRole('textbox', { name: 'Name' }).fill('parac');
  await page.getByRole('button', { name: 'Paracetamol' }).click();
  await page.getByRole('button', { name: 'Save medication' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Paracetamol Due · 8:00' })).toBeVisible();
});

test('a dose is missed after two hours, and can be corrected', async ({ page }) => {
  const email = await openTodayAtNine(page, [IRON]);
  await page.getByRole('button', { name: /^Medications/ }).click();

  await page.clock.fastForward('01:01:00');
  await page.getByRole('button', { name: /Missed · 8:00/ }).click();
  await page.getByRole('button', { name: 'Mark as taken' }).click();

  await expect
    .poll(() => pullRecords(email, 'dose_log'))
    .toMatchObject([{ date: '2026-03-10', time: '08:00', status: 'taken' }]);
});

test('undoing the deletion of a medication keeps its doses', async ({ page }) => {
  const email = await openTodayAtNine(page, [IRON]);
  await page.getByRole('button', { name: 'Mark Iron as taken' }).click();
  await page.getByRole('button', { name: /^Medications/ }).click();
  await page.getByRole('button', { name: /Daily at 8:00/ }).click();
  await page.getByRole('button', { name: 'Delete medication' }).click();
  await expect.poll(() => pullRecords(email, 'medication')).toEqual([]);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect.poll(() => pullRecords(email, 'dose_log')).toMatchObject([{ status: 'taken' }]);
});
