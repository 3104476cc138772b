import { z } from 'zod';

import { parseWholeNumber } from '../numbers/parse-whole-number';

export const localInstantSchema = z.object({ at: z.string(), utc_offset_minutes: z.number() });

/** Trims the text before it checks `maxLength`. */
export function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);
}

export function createWholeNumberSchema(minimum: number, maximum: number, message: string) {
  return z
    .string()
    .transform(parseWholeNumber)
    .pipe(z.number(message).min(minimum, message).max(maximum, message));
}

/** Outputs null for blank text. */
export function createOptionalWholeNumberSchema(maximum: number, message: string) {
  return z
    .string()
    .trim()
    .refine((text) => text === '' || (parseWholeNumber(text) ?? Infinity) <= maximum, message)
    .transform(parseWholeNumber);
}
