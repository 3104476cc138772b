import type { Page } from '@playwright/test';
import { addDays, format } from 'date-fns';
import type { Booking } from '@/lib/labs/types';
import { callDevRoute, getApiClient } from './api';
import { listNotifications } from './notifications';
import { pressButton } from './screen';
import { signInAsNewMember } from './sign-in';

export type PaymentMethod = 'Card ending 4242' | 'Card ending 0002' | 'Bank transfer';

/** Returns the HH:mm `time` of the day `dayCount` days from today. */
export function getDayAt(dayCount: number, time: string): Date {
  return new Date(`${format(addDays(new Date(), dayCount), 'yyyy-MM-dd')}T${time}`);
}

/** `arrangement` is the body of POST /dev/bookings. The default is confirmed and 48 hours away. */
export async function arrangeBooking(email: string, arrangement: object = {}): Promise<Booking> {
  return (await (await callDevRoute('/bookings', { email, ...arrangement })).json()) as Booking;
}

export async function listUpcomingBookings(email: string): Promise<Booking[]> {
  return (await (await getApiClient(email)).GET('/bookings')).data!.bookings;
}

/** Signs in to an account with one booking, and opens it from Care. */
export async function openNewBooking(page: Page, email: string, arrangement: object = {}) {
  const booking = await arrangeBooking(email, arrangement);
  await signInAsNewMember(page, { email });
  await pressButton(page, 'Care');
  await pressButton(page, /^Full blood count/);
  return booking;
}

export async function pickSlot(page: Page, start: Date): Promise<void> {
  await page.getByRole('radio', { name: format(start, 'EEEE d MMMM'), exact: true }).click();
  await page.getByRole('radio', { name: format(start, 'H:mm'), exact: true }).click();
}

export async function fillContact(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Address' }).fill('14 Example Street');
  await page.getByRole('textbox', { name: 'Phone number' }).fill('+1 202 555 0142');
}

/** Goes from a tab to the choice of a slot for one test, which costs $25.00. */
export async function openSlotPicker(page: Page): Promise<void> {
  await pressButton(page, 'Care');
  await pressButton(page, 'Book a test');
  await page.getByRole('checkbox', { name: 'Full blood count' }).click();
  await pressButton(page, 'Continue');
  await fillContact(page);
  await pressButton(page, 'Choose a time');
}

/** Continues from `openSlotPicker` to the review, with the slot at 7:30 in three days. */
export async function openReview(page: Page): Promise<void> {
  await openSlotPicker(page);
  await pickSlot(page, getDayAt(3, '07:30'));
  await pressButton(page, 'Review booking');
}

export async function finishCheckout(page: Page, method: PaymentMethod): Promise<void> {
  const checkout = page.frameLocator('iframe[title="Checkout"]');
  await checkout.getByRole('radio', { name: method }).check();
  await checkout.getByRole('button', { name: /^Pay/ }).click();
}

/** Makes the calendar show the slot at `start` as full, and the server refuse it. */
export async function fillSlot(page: Page, email: string, start: Date): Promise<void> {
  await page.route('**/bookings', (route) =>
    route.fulfill({ status: 409, json: { code: 'slot_unavailable', message: 'Full.' } }),
  );
  await page.route('**/lab/slots', async (route) => {
    const { data: calendar } = await (await getApiClient(email)).GET('/lab/slots');
    for (const slot of calendar!.days.flatMap(({ slots }) => slots)) {
      slot.is_available = Date.parse(slot.start) !== start.getTime();
    }
    await route.fulfill({ json: calendar });
  });
}

/** Answers as a server without a payment gateway does. */
export async function disableBooking(page: Page, email: string): Promise<void> {
  const { data: overview } = await (await getApiClient(email)).GET('/lab');
  await page.route('**/lab', (route) =>
    route.fulfill({ json: { ...overview, is_booking_available: false } }),
  );
}

export async function listVisitReminders(page: Page) {
  return (await listNotifications(page)).map(({ trigger, body }) => ({ trigger, body }));
}
