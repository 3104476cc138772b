import type { Page } from '@playwright/test';

import {
  expect,
  getApiClient,
  getButton,
  openYouRow,
  pressButton,
  signInAsNewMember,
  test,
} from './support';
import {
  advanceStage,
  type ArrangedBooking,
  arrangeConsoleBooking,
  chooseReport,
  createOperatorClient,
  getBookingCard,
  openAsOperator,
  selectConsoleDate,
  signInAsOperator,
  submitReport,
} from './support/console';

async function readBooking(email: string, { id }: ArrangedBooking) {
  const params = { path: { booking_id: id } };
  return (await (await getApiClient(email)).GET('/bookings/{booking_id}', { params })).data!;
}

async function openRefund(page: Page, booking: ArrangedBooking): Promise<void> {
  await signInAsOperator(page);
  await page.getByRole('radio', { name: /^Refunds/ }).click();
  await getBookingCard(page, booking).click();
}

test(
  'the member opens the report that the operator advanced to and uploaded',
  { tag: '@acceptance-9' },
  async ({ page, openPhone }) => {
    const memberPage = await openPhone();
    const email = await signInAsNewMember(memberPage);
    const booking = await arrangeConsoleBooking('confirmed', { email });
    await openAsOperator(page, booking);

    for (const stageLabel of ['sample collected', 'in transit', 'at the lab', 'report ready']) {
      await advanceStage(page, stageLabel);
    }
    await pressButton(page, 'Add report');
    await submitReport(page, booking.contact.name);
    await expect(page.getByRole('heading', { name: 'Report uploaded' })).toBeVisible();

    await pressButton(memberPage, 'Care');
    await pressButton(memberPage, /Report ready/);
    await pressButton(memberPage, 'View report');
    await expect(memberPage.getByRole('img', { name: /^Page 1: Laboratory report/ })).toBeVisible();
  },
);

test("the operator's access shows in the member's access history", async ({ page, openPhone }) => {
  const memberPage = await openPhone();
  const email = await signInAsNewMember(memberPage);
  // The operators of parallel tests may list this booking too, under the default name.
  await openAsOperator(page, await arrangeConsoleBooking('confirmed', { email }), 'Named Operator');
  await advanceStage(page, 'sample collected');

  await openYouRow(memberPage, 'Privacy');
  await pressButton(memberPage, /^Access history/);

  const rows = memberPage.getByText(/^Named Operator · /).locator('..');
  await expect(rows).toHaveText([
    /^The lab changed a booking/,
    /^The lab opened a booking/,
    /^The lab opened a booking/,
  ]);
});

test('a status filter hides the other bookings of the day', async ({ page }) => {
  const confirmed = await arrangeConsoleBooking('confirmed');
  const inTransit = await arrangeConsoleBooking('in_transit', { date: confirmed.date });
  await signInAsOperator(page);
  await selectConsoleDate(page, confirmed.date);

  await page.getByRole('radio', { name: /^In transit/ }).click();

  await expect(getBookingCard(page, inTransit)).toBeVisible();
  await expect(getBookingCard(page, confirmed)).toBeHidden();
});

test('the list offers a refresh when the counts show a new booking', async ({ page }) => {
  const listed = await arrangeConsoleBooking('confirmed');
  await page.clock.install();
  await signInAsOperator(page);
  await selectConsoleDate(page, listed.date);
  await expect(getBookingCard(page, listed)).toBeVisible();
  const added = await arrangeConsoleBooking('confirmed', { date: listed.date });

  await page.clock.fastForward(30_000);
  await pressButton(page, /^These bookings have changed/);

  await expect(getBookingCard(page, added)).toBeVisible();
});

test('double taps advance one stage, which the list then shows', async ({ page }) => {
  const booking = await arrangeConsoleBooking('confirmed');
  await openAsOperator(page, booking);

  await getButton(page, 'Mark sample collected').dblclick();
  await getButton(page, 'Confirm').dblclick();
  await expect(getButton(page, 'Mark in transit')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getBookingCard(page, booking)).toContainText('Sample collected');
});

test('a booking that another operator advanced is refused and reloaded', async ({ page }) => {
  const booking = await arrangeConsoleBooking('confirmed');
  await openAsOperator(page, booking);
  const client = await createOperatorClient();
  for (const status of ['sample_collected', 'in_transit'] as const) {
    const params = { path: { booking_id: booking.id } };
    await client.POST('/lab-console/bookings/{booking_id}/advance', { params, body: { status } });
  }

  await pressButton(page, 'Mark sample collected');
  await pressButton(page, 'Confirm');
  await expect(page.getByText(/has changed since you opened it/)).toBeVisible();
  await pressButton(page, 'Cancel');

  await expect(getButton(page, 'Mark at the lab')).toBeVisible();
});

test('advancing without a connection says so', async ({ page }) => {
  await openAsOperator(page, await arrangeConsoleBooking('confirmed'));
  await page.context().setOffline(true);

  await pressButton(page, 'Mark sample collected');
  await pressButton(page, 'Confirm');

  await expect(page.getByRole('dialog').getByText(/You're offline/)).toBeVisible();
});

test('a replacement needs the name on the booking', async ({ page }) => {
  const booking = await arrangeConsoleBooking('report_ready', { has_report: true });
  await openAsOperator(page, booking);
  await pressButton(page, 'Replace report');

  await submitReport(page, 'Another Member');
  await expect(page.getByText("That name doesn't match the one on this booking.")).toBeVisible();
  await page.getByRole('textbox', { name: 'Name on the report' }).fill(booking.contact.name);
  await pressButton(page, 'Upload report');

  await expect(page.getByText('Report replaced')).toBeVisible();
});

test('a picked report can be viewed before the upload', async ({ page }) => {
  await openAsOperator(page, await arrangeConsoleBooking('at_lab'));
  await pressButton(page, 'Add report');

  await chooseReport(page);
  await pressButton(page, 'View');

  await expect(page.getByRole('img', { name: /^Page 1: Laboratory report/ })).toBeVisible();
});

test("reopening an uploaded report shows it, and enters the member's access history", async ({
  page,
  email,
}) => {
  await openAsOperator(
    page,
    await arrangeConsoleBooking('report_ready', { email, has_report: true }),
  );

  await pressButton(page, 'View report');

  await expect(page.getByRole('img', { name: /^Page 1: Laboratory report/ })).toBeVisible();
  const { data: history } = await (await getApiClient(email)).GET('/access-records');
  expect(history?.records[0]).toMatchObject({ action: 'opened', resource: 'report' });
});

test("a damaged PDF gets the server's refusal", async ({ page }) => {
  const booking = await arrangeConsoleBooking('at_lab');
  await openAsOperator(page, booking);
  await pressButton(page, 'Add report');

  await submitReport(page, booking.contact.name, Buffer.from('%PDF-1.7 truncated'));

  await expect(page.getByText(/isn't a PDF we can open/)).toBeVisible();
});

test('a recorded refund leaves the list of refunds due', async ({ page, email }) => {
  const booking = await arrangeConsoleBooking('refund_pending', { email });
  await openRefund(page, booking);

  await page.getByRole('radio', { name: 'Refunded' }).click();
  await pressButton(page, 'Record result');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await expect(getBookingCard(page, booking)).toBeHidden();
  expect((await readBooking(email, booking)).refunds).toMatchObject([{ status: 'refunded' }]);
});

test('a retried refund is pending again', async ({ page }) => {
  const booking = await arrangeConsoleBooking('refund_failed');
  await openRefund(page, booking);

  await pressButton(page, 'Retry refund');

  await expect(getBookingCard(page, booking)).toContainText('Pending');
});

test("moving a missed collection uses none of the member's reschedules", async ({
  page,
  email,
}) => {
  const booking = await arrangeConsoleBooking('confirmed', { email });
  await openAsOperator(page, booking);

  await pressButton(page, 'Move collection');
  await page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(3).click();
  await page.getByRole('radio', { name: /^0?9:30/ }).click();
  await pressButton(page, 'Move to this time');

  await expect(page.getByText(/^0?9:30–10:00/)).toBeVisible();
  expect(await readBooking(email, booking)).toMatchObject({ reschedule_count: 0 });
});
