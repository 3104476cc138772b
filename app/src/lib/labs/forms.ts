import { z } from 'zod';

import { createTextSchema } from '../forms/schemas';

export const MAX_CONTACT_NAME_LENGTH = 80;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_PHONE_LENGTH = 32;
export const MAX_CANCEL_NOTE_LENGTH = 500;
/** 5 to 20 digits, with the usual separators. */
export const PHONE_PATTERN = new RegExp('^\\+?[ ()./-]*([0-9][ ()./-]*){5,20}$');

export const CANCEL_REASONS = [
  'travel',
  'schedule_conflict',
  'booked_by_mistake',
  'no_longer_needed',
  'other',
] as const;

const PHONE_MESSAGE = 'Enter a phone number, such as +1 202 555 0142.';

/** A number copied from a contacts app can hold direction marks, and non-breaking separators. */
function normalizePhone(phone: string): string {
  return phone
    .replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/\s/g, ' ')
    .trim();
}

export const contactFormSchema = z.object({
  name: createTextSchema(MAX_CONTACT_NAME_LENGTH).min(1, 'Enter the name for the report.'),
  address: createTextSchema(MAX_ADDRESS_LENGTH).min(1, 'Enter the address for the visit.'),
  address_details: createTextSchema(MAX_ADDRESS_LENGTH),
  phone: z
    .string()
    .overwrite(normalizePhone)
    .max(MAX_PHONE_LENGTH, PHONE_MESSAGE)
    .regex(PHONE_PATTERN, PHONE_MESSAGE),
});

export const cancelFormSchema = z
  .object({ reason: z.enum(CANCEL_REASONS, 'Choose a reason.'), note: z.string() })
  .transform(({ reason, note }) => ({ reason, note: reason === 'other' ? note : null }))
  .pipe(
    z.object({
      reason: z.enum(CANCEL_REASONS),
      note: createTextSchema(MAX_CANCEL_NOTE_LENGTH).min(1, 'Tell us the reason.').nullable(),
    }),
  );
