import { z } from 'zod';

import {
  createOptionalWholeNumberSchema,
  createTextSchema,
  localInstantSchema,
} from '../forms/schemas';
import { formatInteger } from '../numbers/format';
import { MEAL_TYPES } from './meals';

export const MAXIMUM_MEAL_TEXT_LENGTH = 500;
export const MAXIMUM_KCAL = 10_000;

function createInstantSchema(getNow: () => number) {
  return localInstantSchema.refine(
    ({ at }) => Date.parse(at) <= getNow(),
    "That time hasn't come yet.",
  );
}

/** `getNow` returns epoch milliseconds. */
export function createMealFormSchema(getNow: () => number) {
  return z
    .object({
      meal: z.enum(MEAL_TYPES),
      text: createTextSchema(MAXIMUM_MEAL_TEXT_LENGTH).min(1, 'Say what you had.'),
      kcal: createOptionalWholeNumberSchema(
        MAXIMUM_KCAL,
        `Enter a whole number up to ${formatInteger(MAXIMUM_KCAL)}, or leave it empty.`,
      ),
      instant: createInstantSchema(getNow),
    })
    .transform(({ instant, ...fields }) => ({ ...fields, ...instant }));
}

export function createDrinkFormSchema(getNow: () => number) {
  return z
    .object({ ml: z.number(), instant: createInstantSchema(getNow) })
    .transform(({ ml, instant }) => ({ ml, ...instant }));
}
