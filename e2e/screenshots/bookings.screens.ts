import { addHours } from 'date-fns';
import {
  captureScreen,
  enterForeground,
  expect,
  expectHeading,
  openYouRow,
  pressButton,
  signInAsNewMember,
  test,
} from '../support';
import {
  arrangeBooking,
  disableBooking,
  fillContact,
  fillSlot,
  finishCheckout,
  getDayAt,
  openNewBooking,
  openReview,
  pickSlot,
} from '../support/bookings';
import { createOperatorClient } from '../support/console';
import { APP_API_HOST } from '../support/environment';

const FULL_HEIGHT = { fullHeight: true };
const getHoursAhead = (hourCount: number) => addHours(new Date(), hourCount);

test('flow', async ({ page }) => {
  await signInAsNewMember(page);
  await pressButton(page, 'Care');
  await captureScreen(page, 'care-empty');
  await pressButton(page, 'Book a test');
  await page.getByRole('checkbox', { name: 'Essential check' }).click();
  await captureScreen(page, 'labs-catalogue');
  await pressButton(page, /^Heart health/);
  await captureScreen(page, 'labs-test');
  await pressButton(page, 'Close');
  await page.getByRole('textbox', { name: 'Search tests' }).fill('zzz');
  await captureScreen(page, 'labs-no-match');
  await pressButton(page, 'Show all tests');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Choose a time');
  await captureScreen(page, 'labs-contact-errors');
  await fillContact(page);
  await pressButton(page, 'Choose a time');
  await pickSlot(page, getDayAt(3, '07:30'));
  await captureScreen(page, 'labs-slot');
  await pressButton(page, 'Review booking');
  await captureScreen(page, 'labs-review', FULL_HEIGHT);
  await pressButton(page, /^Book and pay/);
  await finishCheckout(page, 'Card ending 0002');
  await expectHeading(page, 'Payment failed');
  await captureScreen(page, 'booking-payment-failed');
  await pressButton(page, /^Try again/);
  await finishCheckout(page, 'Bank transfer');
  await expectHeading(page, 'Confirming your payment');
  await captureScreen(page, 'booking-payment-delayed');
  await expectHeading(page, "You're booked");
  await captureScreen(page, 'booking-confirmed', FULL_HEIGHT);
  await pressButton(page, 'View receipt');
  await expect(page.getByRole('img', { name: /^Page 1/ })).toBeVisible();
  await captureScreen(page, 'booking-receipt');
});

test('changes', async ({ page, email }) => {
  await openNewBooking(page, email, { slot_start: getDayAt(4, '09:00') });
  await pressButton(page, /^Reschedule/);
  await pickSlot(page, getDayAt(4, '10:00'));
  await captureScreen(page, 'booking-reschedule');
  await pressButton(page, 'Back');
  await pressButton(page, /^Cancel booking/);
  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByRole('textbox', { name: 'Your reason' }).fill('I already had these tests done.');
  await captureScreen(page, 'booking-cancel');
  await pressButton(page, 'Cancel this booking');
  await expectHeading(page, 'Booking cancelled');
  await captureScreen(page, 'booking-cancelled', FULL_HEIGHT);
});

test('lists', async ({ page, email }) => {
  await arrangeBooking(email, { slot_start: getDayAt(2, '07:30'), test_codes: ['essential'] });
  await arrangeBooking(email, { state: 'in_transit', slot_start: getDayAt(-1, '08:00') });
  await arrangeBooking(email, {
    state: 'refunded',
    slot_start: getDayAt(-40, '09:00'),
    test_codes: ['iron', 'b12', 'thyroid'],
  });
  await arrangeBooking(email, {
    state: 'report_ready',
    has_report: true,
    slot_start: getDayAt(-9, '09:00'),
    test_codes: ['heart'],
  });
  await signInAsNewMember(page, { email });
  await captureScreen(page, 'today-bookings');
  await pressButton(page, 'Care');
  await captureScreen(page, 'care-bookings');
  await pressButton(page, 'All bookings');
  await page.getByRole('radio', { name: 'Past' }).click();
  await captureScreen(page, 'bookings-past');
  await pressButton(page, /^Heart health/);
  await captureScreen(page, 'booking-report-ready');
  await pressButton(page, 'View report');
  await expect(page.getByRole('img', { name: /^Page 1/ })).toBeVisible();
  await captureScreen(page, 'booking-report');
  await page.reload();
  await openYouRow(page, 'Privacy');
  await pressButton(page, /^Delete account/);
  await captureScreen(page, 'privacy-delete-bookings', FULL_HEIGHT);
});

for (const [name, arrangement] of Object.entries({
  unpaid: { state: 'pending_payment' },
  expired: { state: 'hold_expired' },
  'in-transit': { state: 'in_transit', slot_start: getDayAt(-1, '07:30') },
  'report-pending': { state: 'report_ready', slot_start: getDayAt(-2, '07:30') },
  missed: { slot_start: getDayAt(-1, '07:30') },
  'refund-failed': { state: 'refund_failed' },
  refunded: { state: 'refunded' },
})) {
  test(`state ${name}`, async ({ page, email }) => {
    await openNewBooking(page, email, arrangement);
    await captureScreen(page, `booking-${name}`, FULL_HEIGHT);
  });
}

test('late and offline', async ({ page, email, context }) => {
  await openNewBooking(page, email, { slot_start: getHoursAhead(1) });
  await pressButton(page, /^Cancel booking/);
  await pressButton(page, 'Cancel this booking');
  await captureScreen(page, 'booking-cancel-late');
  await pressButton(page, 'Keep booking');
  await context.setOffline(true);
  await pressButton(page, /^Cancel booking/);
  await captureScreen(page, 'booking-offline');
});

test('moved by the lab', async ({ page, email }) => {
  const { id } = await arrangeBooking(email);
  await signInAsNewMember(page, { email });
  const operator = await createOperatorClient();
  await operator.POST('/lab-console/bookings/{booking_id}/move', {
    params: { path: { booking_id: id } },
    body: { slot_start: getDayAt(5, '10:00').toISOString() },
  });
  await enterForeground(page);
  await expect(page.getByText('The lab moved your visit.')).toBeVisible();
  await captureScreen(page, 'today-booking-notice');
  await pressButton(page, 'The lab moved your visit.');
  await captureScreen(page, 'booking-moved');

  await page.route(`http://${APP_API_HOST}/**`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Sample collection')).toBeVisible();
  await captureScreen(page, 'today-booking-offline');
  await pressButton(page, 'Care');
  await captureScreen(page, 'care-offline');
});

test('unavailable', async ({ page }) => {
  await disableBooking(page, await signInAsNewMember(page));
  await pressButton(page, 'Care');
  await captureScreen(page, 'care-unavailable');
});

test.describe('in another time zone', () => {
  test.use({ timezoneId: 'America/Chicago' });

  test('slot taken', async ({ page }) => {
    const email = await signInAsNewMember(page);
    await openReview(page);
    await fillSlot(page, email, getDayAt(3, '07:30'));
    await pressButton(page, /^Book and pay/);
    await expectHeading(page, 'Pick a time');
    await captureScreen(page, 'labs-slot-taken');
  });
});
