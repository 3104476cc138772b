import { z } from 'zod';

import { createTextSchema } from '../forms/schemas';

export const MEDICATION_LIMITS = { nameLength: 120, doseLength: 80, timeCount: 24 };

export const medicationFormSchema = z
  .object({
    name: createTextSchema(MEDICATION_LIMITS.nameLength).min(1, 'Enter a name.'),
    dose: createTextSchema(MEDICATION_LIMITS.doseLength),
    times: z
      .array(z.string())
      .min(1)
      .max(MEDICATION_LIMITS.timeCount)
      .refine((times) => new Set(times).size === times.length, 'Two of these times are the same.')
      .transform((times) => [...times].sort()),
    start: z.string(),
    end: z.string().nullable(),
  })
  .refine(({ start, end }) => end === null || end >= start, {
    path: ['end'],
    error: "The last day can't be before the first.",
  });
