import { addHours } from 'date-fns';
import { readFileSync } from 'node:fs';
import {
  callDevRoute,
  doubleTapButton,
  enterForeground,
  expect,
  expectHeading,
  getApiClient,
  getButton,
  openYouRow,
  pressButton,
  signInAsNewMember,
  test,
} from './support';
import {
  arrangeBooking,
  disableBooking,
  fillSlot,
  finishCheckout,
  getDayAt,
  listUpcomingBookings,
  listVisitReminders,
  openNewBooking,
  openReview,
  openSlotPicker,
  pickSlot,
} from './support/bookings';
import { createOperatorClient } from './support/console';
import { API_URL } from './support/environment';

const createReminder = (dayCount: number, slot: string) => ({
  trigger: { type: 'date', fireAt: getDayAt(dayCount, '18:00').getTime() },
  body: `Your slot is ${slot}.`,
});

test.describe('booking', () => {
  test(
    'a payment confirms the booking and shows its reference',
    { tag: '@acceptance-6' },
    async ({ page }) => {
      const email = await signInAsNewMember(page);
      await openReview(page);
      await pressButton(page, 'Book and pay $25.00');

      await finishCheckout(page, 'Card ending 4242');

      await expectHeading(page, "You're booked");
      const [booking] = await listUpcomingBookings(email);
      expect(booking?.status).toBe('confirmed');
      await expect(page.getByText(booking!.payment!.reference)).toBeVisible();
    },
  );

  test('a double tap on Review does not book', async ({ page }) => {
    const email = await signInAsNewMember(page);
    await openSlotPicker(page);
    await pickSlot(page, getDayAt(3, '07:30'));

    await doubleTapButton(page, 'Review booking', getButton(page, /^Book and pay/));

    await getButton(page, 'Book and pay $25.00').click({ trial: true });
    expect(await listUpcomingBookings(email)).toEqual([]);
  });

  test('going back to Care and restarting the app loses nothing', async ({ page }) => {
    await signInAsNewMember(page);
    await openReview(page);

    for (let step = 0; step < 4; step += 1) await pressButton(page, 'Back');
    await page.reload();
    for (const name of ['Care', 'Continue your booking', 'Continue', 'Choose a time']) {
      await pressButton(page, name);
    }

    await expect(page.getByRole('radio', { name: '7:30', exact: true })).toBeChecked();
    await pressButton(page, 'Review booking');
    await expect(page.getByText('14 Example Street')).toBeVisible();
  });

  test('a retry after a lost reply books once', async ({ page }) => {
    const email = await signInAsNewMember(page);
    await openReview(page);
    await page.route(
      '**/bookings',
      async (route) => {
        await route.fetch({ url: `${API_URL}/bookings` });
        await route.abort();
      },
      { times: 1 },
    );
    await pressButton(page, /^Book and pay/);
    await expect(page.getByText(/^You're offline\. Check/)).toBeVisible();
    expect(await listUpcomingBookings(email)).toHaveLength(1);

    await pressButton(page, /^Book and pay/);

    await expectHeading(page, 'Waiting for payment');
    expect(await listUpcomingBookings(email)).toHaveLength(1);
  });

  test('a slot that was taken meanwhile returns to the picker', async ({ page }) => {
    const email = await signInAsNewMember(page);
    await openReview(page);
    await fillSlot(page, email, getDayAt(3, '07:30'));

    await pressButton(page, /^Book and pay/);

    await expect(page.getByRole('radio', { name: '7:30, full' })).toBeDisabled();
    await expect(page.getByText('That time is no longer free. Choose another.')).toBeVisible();
  });

  test('the address and phone of the last booking are filled in', async ({ page, email }) => {
    await arrangeBooking(email);
    await signInAsNewMember(page, { email });

    await pressButton(page, 'Care');
    await pressButton(page, 'Book a test');
    await page.getByRole('textbox', { name: 'Search tests' }).fill('ferritin');
    await page.getByRole('checkbox', { name: 'Iron studies' }).click();
    await pressButton(page, 'Continue');

    await expect(page.getByRole('textbox', { name: 'Address' })).toHaveValue('14 Example Street');
    await expect(page.getByRole('textbox', { name: 'Phone' })).toHaveValue('+1 202 555 0142');
  });

  test('without a gateway, Care says that booking is unavailable', async ({ page }) => {
    await disableBooking(page, await signInAsNewMember(page));

    await pressButton(page, 'Care');

    await expect(page.getByText("Lab test booking isn't available right now.")).toBeVisible();
    await expect(getButton(page, 'Book a test')).toBeHidden();
  });
});

test.describe('payment', () => {
  test('a declined payment can be retried', async ({ page, email }) => {
    await openNewBooking(page, email, { state: 'pending_payment' });
    await pressButton(page, 'Pay $64.00');
    await finishCheckout(page, 'Card ending 0002');
    await expectHeading(page, 'Payment failed');

    await pressButton(page, /^Try again/);
    await finishCheckout(page, 'Card ending 4242');

    await expectHeading(page, "You're booked");
  });

  test('a delayed payment confirms without a refresh', async ({ page, email }) => {
    const { payment } = await openNewBooking(page, email, { state: 'payment_processing' });
    await expectHeading(page, 'Confirming your payment');

    const event = { outcome: 'succeeded', amount_minor: 6400, currency: 'USD' };
    await callDevRoute('/payment-events', { ...event, reference: payment!.reference });

    await expectHeading(page, "You're booked");
  });
});

test.describe('changes', () => {
  test(
    'cancelling 48 hours ahead refunds in full',
    { tag: '@acceptance-7' },
    async ({ page, email }) => {
      await openNewBooking(page, email);
      await expect.poll(() => listVisitReminders(page)).toHaveLength(1);
      await pressButton(page, /^Cancel booking/);
      await expectHeading(page, 'You get 100% back');
      await pressButton(page, 'Cancel this booking');
      await expect(page.getByRole('alert')).toHaveText('Choose a reason.');

      await page.getByRole('radio', { name: 'Travel' }).click();
      await pressButton(page, 'Cancel this booking');

      await expectHeading(page, 'Refund pending');
      await expect(page.getByText(/^\$64\.00100% of your payment$/)).toBeVisible();
      await expect(page.getByText(/^CancelledToday, \d+:\d\d$/)).toBeVisible();
      await expect(page.getByText('ReasonTravel', { exact: true })).toBeVisible();
      await expect.poll(() => listVisitReminders(page)).toEqual([]);
    },
  );

  test('a cancellation shows its outcome without scrolling', async ({ page, email }) => {
    await openNewBooking(page, email);
    await getButton(page, 'View receipt').scrollIntoViewIfNeeded();
    await pressButton(page, /^Cancel booking/);
    await page.getByRole('radio', { name: 'Travel' }).click();

    await pressButton(page, 'Cancel this booking');

    await expect(page.getByRole('heading', { name: 'Booking cancelled' })).toBeInViewport();
  });

  test(
    'rescheduling keeps the id and moves the reminder',
    { tag: '@acceptance-8' },
    async ({ page, email }) => {
      const { id } = await openNewBooking(page, email, { slot_start: getDayAt(3, '09:00') });
      await expect.poll(() => listVisitReminders(page)).toEqual([createReminder(2, '9:00–9:30')]);
      const newStart = getDayAt(5, '10:00');
      const scheduledVisits = [
        { booking_id: id, slot_start: newStart.toISOString().replace('.000', '') },
      ];
      const report = page.waitForRequest((request) =>
        Boolean(request.postData()?.includes(JSON.stringify(scheduledVisits))),
      );

      await pressButton(page, /^Reschedule/);
      await pickSlot(page, newStart);
      await pressButton(page, 'Move booking');

      await expect(page.getByText('10:00–10:30', { exact: true })).toBeVisible();
      expect(await listUpcomingBookings(email)).toMatchObject([
        { id, slot_start: scheduledVisits[0]?.slot_start },
      ]);
      await expect.poll(() => listVisitReminders(page)).toEqual([createReminder(4, '10:00–10:30')]);
      expect((await report).postDataJSON()).toMatchObject({
        is_enabled: true,
        time_zone: 'America/New_York',
      });
    },
  );

  test('a move by the lab shows on Today until read, and moves the reminder', async ({
    page,
    email,
  }) => {
    const { id } = await arrangeBooking(email, { slot_start: getDayAt(3, '09:00') });
    await signInAsNewMember(page, { email });
    await expect.poll(() => listVisitReminders(page)).toHaveLength(1);
    const operatorClient = await createOperatorClient();

    await operatorClient.POST('/lab-console/bookings/{booking_id}/move', {
      params: { path: { booking_id: id } },
      body: { slot_start: getDayAt(5, '10:00').toISOString() },
    });
    await enterForeground(page);

    await expect.poll(() => listVisitReminders(page)).toEqual([createReminder(4, '10:00–10:30')]);
    await pressButton(page, 'The lab moved your visit.');
    const client = await getApiClient(email);
    await expect.poll(async () => (await client.GET('/account/notices')).data?.updates).toEqual([]);
  });

  test('a refused action says why', async ({ page, email }) => {
    await openNewBooking(page, email, { reschedule_count: 3 });

    await expect(page.getByText(/has been moved 3 times/)).toBeVisible();
    await expect(getButton(page, /^Reschedule/)).toBeHidden();
  });

  test('offline, each action says so', async ({ page, email, context }) => {
    await openNewBooking(page, email);
    await context.setOffline(true);

    for (const name of [/^Reschedule/, /^Cancel booking/, 'View receipt']) {
      await pressButton(page, name);
      await expectHeading(page, "You're offline");
      await pressButton(page, 'Back');
    }
  });

  test('account deletion first shows the bookings that it cancels', async ({ page, email }) => {
    await arrangeBooking(email, { slot_start: addHours(new Date(), 5) });
    await signInAsNewMember(page, { email });
    await openYouRow(page, 'Privacy');

    await pressButton(page, /^Delete account/);

    await expectHeading(page, 'Lab visits that will be cancelled');
    await expect(page.getByText('$32.00 refund (50%)')).toBeVisible();
  });
});

test.describe('documents', () => {
  test('the receipt opens in the app', async ({ page, email }) => {
    const { payment } = await openNewBooking(page, email);

    await pressButton(page, 'View receipt');

    await expect(page.getByRole('img', { name: payment!.reference })).toBeVisible();
  });

  test('the report can be shared', async ({ page, email }) => {
    await openNewBooking(page, email, { state: 'report_ready', has_report: true });
    await pressButton(page, 'View report');
    await expect(page.getByRole('img', { name: /^Page 1/ })).toBeVisible();

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      pressButton(page, 'Share'),
    ]);

    expect(readFileSync(await download.path(), 'latin1')).toMatch(/^%PDF/);
  });
});
