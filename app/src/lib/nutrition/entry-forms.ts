import { z } from 'zod';

import { formatInteger } from '../numbers/format';
import { parseWholeNumber } from '../numbers/parse-whole-number';
import { MEAL_TYPES } from './meals';

export const MAXIMUM_MEAL_TEXT_LENGTH = 500;
export const MAXIMUM_KCAL = 10_000;

function createInstantSchema(getNow: () => number) {
  return z
    .object({ at: z.string(), utc_offset_minutes: z.number() })
    .refine(({ at }) => Date.parse(at) <= getNow(), "That time hasn't come yet.");
}

/** `getNow` returns epoch milliseconds. */
export function createMealFormSchema(getNow: () => number) {
  return z
    .object({
      meal: z.enum(MEAL_TYPES),
      text: z
        .string()
        .trim()
        .min(1, 'Say what you had.')
        .max(MAXIMUM_MEAL_TEXT_LENGTH, `Use ${MAXIMUM_MEAL_TEXT_LENGTH} characters or fewer.`),
      kcal: z
        .string()
        .trim()
        .refine(
          (text) => text === '' || (parseWholeNumber(text) ?? Infinity) <= MAXIMUM_KCAL,
          `Enter a whole number up to ${formatInteger(MAXIMUM_KCAL)}, or leave it empty.`,
        )
        .transform(parseWholeNumber),
      instant: createInstantSchema(getNow),
    })
    .transform(({ instant, ...fields }) => ({ ...fields, ...instant }));
}

export function createDrinkFormSchema(getNow: () => number) {
  return z
    .object({ ml: z.number(), instant: createInstantSchema(getNow) })
    .transform(({ ml, instant }) => ({ ml, ...instant }));
}
