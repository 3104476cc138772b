import type { Page } from '@playwright/test';

import { shiftDate } from '@/lib/time/calendar';

import { captureScreen, expect, pressButton, test } from '../support';
import {
  advanceStage,
  arrangeConsoleBooking,
  chooseReport,
  getBookingCard,
  getLabToday,
  openAsOperator,
  selectConsoleDate,
  signInAsOperator,
  submitReport,
  allocatePastDate,
} from '../support/console';

const LONG_NAME = 'Member With A Very Long Double-Barrelled Family Name';
const TODAY_BOOKINGS = [
  ['report_ready', '12:00', 'Member A', ['essential']],
  ['at_lab', '12:30', 'Member B', ['blood-count', 'vitamin-d']],
  ['in_transit', '13:00', LONG_NAME, ['thyroid', 'iron', 'b12']],
  ['confirmed', '14:30', 'Member C', ['heart']],
  ['refund_pending', '15:00', 'Member D', ['lipids']],
  ['refund_failed', '16:00', 'Member E', ['energy']],
] as const;

const selectOption = (page: Page, name: RegExp) => page.getByRole('radio', { name }).click();

async function captureWithText(page: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

test('empty, loading and failed lists', async ({ page, allowError }) => {
  allowError(/status of 500/);
  await page.route('**/lab-console/refunds', (route) => route.fulfill({ json: [] }));
  await signInAsOperator(page);
  await selectConsoleDate(page, allocatePastDate());
  await captureWithText(page, 'No bookings on this day', 'console-empty');
  await selectOption(page, /^Refunds/);
  await captureWithText(page, 'No refunds due', 'console-refunds-empty');

  await page.route('**/lab-console/bookings?*', (route) => route.fulfill({ status: 500 }));
  await selectOption(page, /^Reports/);
  await captureWithText(page, "That didn't load", 'console-failed');

  await page.route('**/lab-console/bookings?*', () => {});
  await pressButton(page, 'Try again');
  await captureScreen(page, 'console-loading');

  await page.route('**/lab-console/summary?*', (route) =>
    route.fulfill({ status: 409, json: { code: 'booking_unavailable', message: 'No hours.' } }),
  );
  await page.reload();
  await captureWithText(page, "The lab isn't set up yet", 'console-not-set-up');
});

test('lists and refunds', async ({ page }) => {
  const date = getLabToday();
  for (const [state, utcTime, name, testCodes] of TODAY_BOOKINGS) {
    await arrangeConsoleBooking(state, { date, utcTime, name, test_codes: [...testCodes] });
  }
  for (const dayCount of [-3, -2, -2, -1, -1, -1, 1, 1, 2]) {
    await arrangeConsoleBooking(dayCount < 0 ? 'report_ready' : 'confirmed', {
      date: shiftDate(date, dayCount),
      has_report: dayCount < 0,
    });
  }
  await signInAsOperator(page);
  await captureWithText(page, 'Member A', 'console');
  await pressButton(page, /show month$/);
  await captureScreen(page, 'console-month');
  await pressButton(page, 'Show week');
  await page.context().setOffline(true);
  await pressButton(page, 'Refresh');
  await captureWithText(page, /need a connection/, 'console-offline');
  await page.context().setOffline(false);

  await selectOption(page, /^Reports/);
  await captureWithText(page, 'Waiting for a report', 'console-reports');
  await selectOption(page, /^Refunds/);
  await captureWithText(page, 'Member D', 'console-refunds');
  await pressButton(page, /Member E/);
  await captureWithText(page, 'Failed refund', 'console-refund-failed');
  await pressButton(page, 'Close');
  await pressButton(page, /Member D/);
  await selectOption(page, /^Refunded/);
  await captureScreen(page, 'console-refund');
});

test('a missed collection', async ({ page }) => {
  await openAsOperator(page, await arrangeConsoleBooking('confirmed', { name: 'Member F' }));
  await captureScreen(page, 'console-booking', { fullHeight: true });
  await pressButton(page, 'Mark sample collected');
  await captureScreen(page, 'console-advance');
  await page.route('**/advance', (route) =>
    route.fulfill({ status: 409, json: { code: 'status_changed', message: 'Changed.' } }),
  );
  await pressButton(page, 'Confirm');
  await captureWithText(page, /has changed since/, 'console-advance-conflict');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Move collection');
  await page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(2).click();
  await selectOption(page, /^0?9:30/);
  await captureScreen(page, 'console-move');
  await page.route('**/move', (route) =>
    route.fulfill({ status: 409, json: { code: 'slot_unavailable', message: 'Full.' } }),
  );
  await pressButton(page, 'Move to this time');
  await captureWithText(page, /no longer free/, 'console-move-conflict');
});

test('cancelled and unpaid bookings', async ({ page }) => {
  const cancelled = await arrangeConsoleBooking('refunded', { name: LONG_NAME });
  const expired = await arrangeConsoleBooking('hold_expired', { date: cancelled.date });
  await openAsOperator(page, cancelled);
  await captureScreen(page, 'console-booking-cancelled', { fullHeight: true });
  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  await getBookingCard(page, expired).click();
  await captureWithText(page, "You're offline", 'console-booking-offline');
  await page.context().setOffline(false);
  await captureWithText(page, 'Not paid in time', 'console-booking-unpaid');
});

test('a report', async ({ page }) => {
  await openAsOperator(page, await arrangeConsoleBooking('at_lab', { name: 'Member G' }));
  await captureScreen(page, 'console-booking-at-lab', { fullHeight: true });
  await pressButton(page, 'Add report');
  await captureScreen(page, 'console-upload');
  await chooseReport(page, Buffer.from('GIF89a'));
  await captureWithText(page, /isn't a PDF/, 'console-upload-wrong-type');
  await chooseReport(page, Buffer.alloc(22_000_000));
  await captureWithText(page, /22.0 MB/, 'console-upload-too-large');
  await submitReport(page, 'Member H');
  await captureWithText(page, /doesn't match/, 'console-upload-name-mismatch');
  await pressButton(page, 'View');
  await captureWithText(page, /^1 page/, 'console-report-preview');
  await pressButton(page, 'Back');

  await page.route('**/report', () => {});
  await submitReport(page, 'Member G');
  await captureWithText(page, 'Stop upload', 'console-uploading');
  await pressButton(page, 'Stop upload');
  await page.unroute('**/report');
  await pressButton(page, 'Upload report');
  await advanceStage(page, 'report ready');
  await captureScreen(page, 'console-booking-complete');
  await pressButton(page, 'View report');
  await captureWithText(page, /^1 page · For/, 'console-report-uploaded');
});
