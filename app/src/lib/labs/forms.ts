import { z } from 'zod';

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

const createTextSchema = (maxLength: number) =>
  z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);

export const contactFormSchema = z.object({
  name: createTextSchema(MAX_CONTACT_NAME_LENGTH).min(1, 'Enter the name for the report.'),
  address: createTextSchema(MAX_ADDRESS_LENGTH).min(1, 'Enter the address for the visit.'),
  address_details: createTextSchema(MAX_ADDRESS_LENGTH),
  phone: createTextSchema(MAX_PHONE_LENGTH).regex(PHONE_PATTERN, PHONE_MESSAGE),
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
