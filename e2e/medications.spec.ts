import { expect, getButton, pressButton, pullRecords, refuseStorageWrites, test } from './support';
import { IRON, openTodayAtNine } from './support/medications';

test('a medication added from a suggestion is due on Today', async ({ page }) => {
  await openTodayAtNine(page, []);
  await pressButton(page, /^Medications/);
  await pressButton(page, 'Add a medication');

  await page.getByRole('textbox', { name: 'Name' }).fill('parac');
  await pressButton(page, 'Paracetamol');
  await pressButton(page, 'Save medication');
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Paracetamol Due · 8:00')).toBeVisible();
});

test('a dose is missed after two hours, and can be corrected', async ({ page }) => {
  const email = await openTodayAtNine(page, [IRON]);
  await pressButton(page, /^Medications/);

  await page.clock.fastForward('01:01:00');
  await pressButton(page, /Missed · 8:00/);
  await pressButton(page, 'Mark as taken');

  await expect
    .poll(() => pullRecords(email, 'dose_log'))
    .toMatchObject([{ date: '2026-03-10', time: '08:00', status: 'taken' }]);
});

test('marking a dose on Today does not move the next one under the finger', async ({ page }) => {
  const zinc = { entity: 'medication', data: { ...IRON.data, name: 'Zinc' } } as const;
  await openTodayAtNine(page, [IRON, zinc]);
  const zincButton = getButton(page, 'Mark Zinc as taken');
  const expectedBox = await zincButton.boundingBox();

  await pressButton(page, 'Mark Iron as taken');

  await expect(getButton(page, /^Iron.*Taken · 8:00/)).toBeVisible();
  expect(await zincButton.boundingBox()).toEqual(expectedBox);
});

test('marking a dose can be undone', async ({ page }) => {
  await openTodayAtNine(page, [IRON]);
  await pressButton(page, 'Mark Iron as taken');

  await pressButton(page, 'Undo');

  await expect(getButton(page, /Due · 8:00/)).toBeVisible();
});

test("yesterday's dose is corrected from the week of days", async ({ page }) => {
  const data = { ...IRON.data, start: '2026-03-09', created_at: '2026-03-08T12:00:00.000Z' };
  await openTodayAtNine(page, [{ ...IRON, data }]);
  await pressButton(page, /^Medications/);

  await pressButton(page, 'Monday 9 March: 0 of 1 taken');
  await pressButton(page, /Missed · 8:00/);
  await pressButton(page, 'Mark as taken');

  await expect(getButton(page, /^Monday 9 March: 1 of 1 taken/)).toBeVisible();
});

test("a medication added after its time shows tomorrow's dose as the next", async ({ page }) => {
  await openTodayAtNine(page, []);
  await pressButton(page, /^Medications/);
  await pressButton(page, 'Add a medication');

  await page.getByRole('textbox', { name: 'Name' }).fill('Iron');
  await page.getByLabel('Every day at').fill('06:00');
  await pressButton(page, 'Save medication');

  await expect(page.getByText('Next tomorrow at 6:00')).toBeVisible();
});

test('undoing the deletion of a medication keeps its doses', async ({ page }) => {
  const email = await openTodayAtNine(page, [IRON]);
  await pressButton(page, 'Mark Iron as taken');
  await pressButton(page, /^Medications/);
  await pressButton(page, /Daily at 8:00/);
  await pressButton(page, 'Delete medication');
  await expect.poll(() => pullRecords(email, 'medication')).toEqual([]);

  await pressButton(page, 'Undo');

  await expect.poll(() => pullRecords(email, 'dose_log')).toMatchObject([{ status: 'taken' }]);
});

test('a write that the phone refuses shows an error and keeps the form', async ({ page }) => {
  await openTodayAtNine(page, []);
  await pressButton(page, /^Medications/);
  await pressButton(page, 'Add a medication');
  await page.getByRole('textbox', { name: 'Name' }).fill('Iron');
  await refuseStorageWrites(page);

  await pressButton(page, 'Save medication');

  await expect(page.getByText(/Couldn't save on this phone/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Iron');
});

test("last night's dose stays due after midnight, and is not one of today's", async ({ page }) => {
  await openTodayAtNine(page, [{ ...IRON, data: { ...IRON.data, times: ['23:30'] } }]);

  await page.clock.fastForward('15:30:00');

  await expect(getButton(page, 'Mark Iron as taken')).toBeVisible();
  await expect(getButton(page, /^Medications 0 of 1/)).toBeVisible();
});
