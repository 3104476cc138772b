import { captureScreen, expect, openYouRow, pressButton, test } from '../support';
import { IRON, openTodayAtNine } from '../support/medications';
import { denyNotifications } from '../support/notifications';

test('reminders and quiet hours', async ({ page }) => {
  await openTodayAtNine(page, [IRON]);
  await openYouRow(page, 'Reminders');
  await page.getByRole('switch', { name: /^Daily check-in/ }).click();
  await pressButton(page, /^Quiet hours/);
  await page.getByLabel('Until').fill('08:30');
  await captureScreen(page, 'reminders-quiet-hours');

  await page.getByRole('button', { name: 'Save quiet hours' }).click();
  await captureScreen(page, 'reminders');

  await pressButton(page, /^Iron/);
  await captureScreen(page, 'reminders-silenced-dose');
});

test('notifications denied', async ({ page }) => {
  await denyNotifications(page);
  await openTodayAtNine(page, [IRON]);
  await openYouRow(page, 'Reminders');
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureScreen(page, 'reminders-denied');
});
