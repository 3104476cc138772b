import { randomBytes } from 'node:crypto';
import { expect, type Page, test } from '@playwright/test';
import type { Booking } from '@/lib/labs/types';
import { countDaysBetween, getWeekStart, shiftDate } from '@/lib/time/calendar';
import { formatDate } from '@/lib/time/format';
import { callDevRoute, createEmailAddress, getApiClient } from './api';
import { arrangeBooking } from './bookings';
import { pickFile } from './device';
import { pressButton } from './screen';
import { signIn } from './sign-in';

const LAB_DATE_FORMAT = new Intl.DateTimeFormat('en-CA', { timeZone: 'America/New_York' });

let allocatedDateCount = 0;

export type ArrangedBooking = Booking & { date: string };

interface BookingOptions {
  email?: string;
  name?: string;
  date?: string;
  utcTime?: string;
  test_codes?: string[];
  has_report?: boolean;
}

export const getLabToday = () => LAB_DATE_FORMAT.format(new Date());

/**
 * Returns a date, over a week ago, whose bookings no other test lists. Workers share one lab, so
 * each takes every nth date. Today's weekday is skipped, because "Previous week" lists that day.
 */
export function allocatePastDate(): string {
  const { config, parallelIndex } = test.info();
  const dateIndex = allocatedDateCount * config.workers + parallelIndex;
  allocatedDateCount += 1;
  const weekCount = 1 + Math.floor(dateIndex / 6);
  return shiftDate(getLabToday(), -(7 * weekCount + 1 + (dateIndex % 6)));
}

/** Creates a booking in `state`, one of those in server/dev/labs/arrangements.py. */
export async function arrangeConsoleBooking(
  state: string,
  {
    email = createEmailAddress(),
    name = `Member ${randomBytes(3).toString('hex')}`,
    date = allocatePastDate(),
    utcTime = '13:00',
    ...arrangement
  }: BookingOptions = {},
): Promise<ArrangedBooking> {
  const booking = await arrangeBooking(email, {
    ...arrangement,
    state,
    slot_start: `${date}T${utcTime}:00Z`,
    contact: {
      name,
      address: '14 Example Street',
      address_details: 'Flat 2, second floor',
      phone: '+1 202 555 0142',
    },
  });
  return { ...booking, date };
}

async function createOperator(name?: string): Promise<string> {
  const email = createEmailAddress();
  await callDevRoute('/operators', { email, name });
  return email;
}

export async function signInAsOperator(page: Page, name?: string): Promise<void> {
  await signIn(page, await createOperator(name));
}

/** Returns the API client of a further operator. */
export async function createOperatorClient() {
  return getApiClient(await createOperator());
}

/** Starts on the console's current week. `date` is not in a later week. */
export async function selectConsoleDate(page: Page, date: string): Promise<void> {
  const weekCount = countDaysBetween(getWeekStart(date), getWeekStart(getLabToday())) / 7;
  for (let index = 0; index < weekCount; index += 1) await pressButton(page, 'Previous week');
  await pressButton(page, new RegExp(`^${formatDate(date, 'EEEE d MMMM')}:`));
}

export function getBookingCard(page: Page, booking: ArrangedBooking) {
  return page.getByRole('button', { name: booking.contact.name });
}

/** Signs `page` in as a new operator, and opens `booking` from its day's list. */
export async function openAsOperator(
  page: Page,
  booking: ArrangedBooking,
  operatorName?: string,
): Promise<void> {
  await signInAsOperator(page, operatorName);
  await selectConsoleDate(page, booking.date);
  await getBookingCard(page, booking).click();
  await expect(page.getByRole('heading', { name: booking.contact.name })).toBeVisible();
}

export async function advanceStage(page: Page, stageLabel: string): Promise<void> {
  await pressButton(page, `Mark ${stageLabel}`);
  await pressButton(page, 'Confirm');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Picks `content`, by default the sample report, under a PDF's name and type. */
export async function chooseReport(page: Page, content?: Buffer): Promise<void> {
  const buffer = content ?? Buffer.from(await (await callDevRoute('/report.pdf')).arrayBuffer());
  const file = { name: 'report.pdf', mimeType: 'application/pdf', buffer };
  await pickFile(page, /^Choose (PDF|another)/, file);
}

/** Starts on the upload screen. */
export async function submitReport(page: Page, name: string, content?: Buffer): Promise<void> {
  await chooseReport(page, content);
  await expect(page.getByRole('heading', { name: 'report.pdf' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Name on the report' }).fill(name);
  await pressButton(page, 'Upload report');
}
