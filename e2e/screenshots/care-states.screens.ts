import type { Page } from '@playwright/test';
import {
  captureScreen,
  enterForeground,
  expect,
  getApiClient,
  pressButton,
  signInAsNewMember,
  test,
} from '../support';
import { openNewBooking, openReview, openSlotPicker } from '../support/bookings';
import {
  getComposer,
  getMessageLog,
  openConversation,
  signInWithThread,
} from '../support/consultations';

async function captureText(page: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(page.getByText(text)).toBeVisible();
  await page.getByText(text).scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

test('a loading catalogue', async ({ page }) => {
  await signInAsNewMember(page);
  await page.route('**/lab/tests', () => undefined);
  await pressButton(page, 'Care');
  await pressButton(page, 'Book a test');
  await captureScreen(page, 'labs-catalogue-loading');
});

test('a fully booked lab', async ({ page }) => {
  const client = await getApiClient(await signInAsNewMember(page));
  const { data: calendar } = await client.GET('/lab/slots');
  for (const slot of calendar!.days.flatMap(({ slots }) => slots)) slot.is_available = false;
  await page.route('**/lab/slots', (route) => route.fulfill({ json: calendar }));
  await openSlotPicker(page);
  await captureText(page, 'No free times', 'labs-fully-booked');
});

test('a withdrawn test', async ({ page }) => {
  await signInAsNewMember(page);
  await openReview(page);
  await page.route('**/lab/tests', (route) => route.fulfill({ json: [] }));
  await enterForeground(page);
  await captureText(page, 'No longer offered', 'labs-test-withdrawn');
});

test('an unreadable document, an empty list and a late cancellation', async ({ page, email }) => {
  await openNewBooking(page, email);
  await page.route('**/receipt', (route) =>
    route.fulfill({ contentType: 'application/pdf', body: '%PDF-' }),
  );
  await pressButton(page, 'View receipt');
  await captureText(page, "This file can't be shown here", 'booking-document-unreadable');
  await pressButton(page, 'Back');

  await page.route('**/refund-quote', (route) =>
    route.fulfill({ status: 409, json: { code: 'slot_started', message: 'Started.' } }),
  );
  await pressButton(page, /^Cancel booking/);
  await captureText(page, 'Too late to cancel', 'booking-cancel-refused');

  await page.reload();
  await pressButton(page, 'Care');
  await pressButton(page, 'All bookings');
  await page.getByRole('radio', { name: 'Past' }).click();
  await captureScreen(page, 'bookings-empty');
});

test('an empty directory', async ({ page }) => {
  await signInAsNewMember(page);
  await page.route('**/professionals', (route) => route.fulfill({ json: [] }));
  await pressButton(page, 'Care');
  await pressButton(page, 'Find a professional');
  await captureText(page, 'Nobody is listed yet', 'consultations-professionals-empty');
});

test('a dropped socket, failed history and a long message', async ({ page }) => {
  await page.routeWebSocket('**/chat', (socket) => socket.close());
  await page.route(/\/messages\?.*before=/, (route) => route.abort());
  const messages = Array.from({ length: 60 }, (_, index) => ({
    sender: 'member' as const,
    content: `Note ${index + 1}`,
    minutes_ago: 60 - index,
  }));
  const { professional } = await signInWithThread(page, {
    listing: { name: 'Wellness coach' },
    messages,
  });
  await openConversation(page, professional.name);
  await captureText(page, 'Reconnecting…', 'consultations-chat-reconnecting');

  await getMessageLog(page).hover();
  await page.mouse.wheel(0, -10_000);
  await captureText(page, "Earlier messages didn't load", 'consultations-chat-history-failed');

  await getComposer(page).fill('A long message. '.repeat(400));
  await captureText(page, /^A message can have up to/, 'consultations-chat-too-long');
});
