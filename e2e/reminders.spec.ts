import { expect, getButton, openYouRow, pressButton, pullRecords, test } from './support';
import { IRON, openTodayAtNine } from './support/medications';
import { denyNotifications, listNotifications } from './support/notifications';

test("Taken on a notification marks that day's dose from a cold start", async ({ page }) => {
  const email = await openTodayAtNine(page, [IRON]);
  await expect.poll(() => listNotifications(page)).not.toEqual([]);
  const [notification] = await listNotifications(page);
  const response = JSON.stringify({ action: 'taken', data: notification?.data, deliveredAt: 0 });

  await page.evaluate((text) => localStorage.setItem('dev.notifications.response', text), response);
  await page.reload();

  await expect
    .poll(() => pullRecords(email, 'dose_log'))
    .toMatchObject([{ date: '2026-03-11', status: 'taken' }]);
});

test('quiet hours silence a dose, and say so', async ({ page }) => {
  await openTodayAtNine(page, [IRON]);
  await expect.poll(() => listNotifications(page)).not.toEqual([]);
  await openYouRow(page, 'Reminders');

  await pressButton(page, /^Quiet hours/);
  await page.getByLabel('Until').fill('08:30');
  await expect(page.getByText('This silences Iron at 8:00.')).toBeVisible();
  await pressButton(page, 'Save quiet hours');

  await expect.poll(() => listNotifications(page)).toEqual([]);
});

test('quiet hours say when they would silence the daily check-in', async ({ page }) => {
  await openTodayAtNine(page, []);
  await openYouRow(page, 'Reminders');
  await page.getByRole('switch', { name: /^Daily check-in/ }).click();

  await pressButton(page, /^Quiet hours/);
  await page.getByLabel('From').fill('19:00');

  await expect(page.getByText('This silences Daily check-in at 20:00.')).toBeVisible();
});

test('closing changed quiet hours asks first', async ({ page }) => {
  await openTodayAtNine(page, []);
  await openYouRow(page, 'Reminders');
  await pressButton(page, /^Quiet hours/);
  await page.getByLabel('From').fill('21:00');

  await pressButton(page, 'Close');

  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

test('with notifications denied, Today still lists the due dose', async ({ page }) => {
  await denyNotifications(page);

  await openTodayAtNine(page, [IRON]);

  await expect(getButton(page, 'Mark Iron as taken')).toBeVisible();
  await openYouRow(page, 'Reminders');
  await expect(page.getByRole('heading', { name: 'Notifications are off' })).toBeVisible();
});
