import { z } from 'zod';

import { createTextSchema } from '../forms/schemas';

const MAXIMUM_NAME_LENGTH = 80;
const MINIMUM_BIRTH_YEAR = 1900;

/** Validates the typed name and birth year. The year is optional. */
export function createProfileFormSchema(currentYear: number) {
  return z.object({
    name: createTextSchema(MAXIMUM_NAME_LENGTH).min(1, 'Enter your name.'),
    birth_year: z
      .string()
      .trim()
      .refine(
        (text) =>
          text === '' ||
          (/^\d{4}$/.test(text) &&
            Number(text) >= MINIMUM_BIRTH_YEAR &&
            Number(text) <= currentYear),
        `Enter a year from ${MINIMUM_BIRTH_YEAR} to ${currentYear}.`,
      )
      .transform((text) => (text === '' ? null : Number(text))),
  });
}

export type ProfileFormInput = z.input<ReturnType<typeof createProfileFormSchema>>;
export type ProfileFormOutput = z.output<ReturnType<typeof createProfileFormSchema>>;
