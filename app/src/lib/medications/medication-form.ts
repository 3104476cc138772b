import { z } from 'zod';

export const MEDICATION_LIMITS = { nameLength: 120, doseLength: 80, timeCount: 24 };

export const medicationFormSchema = z
  .object({
    name: z
      .string()
      .trim()
      .min(1, 'Enter a name.')
      .max(
        MEDICATION_LIMITS.nameLength,
        `Use ${MEDICATION_LIMITS.nameLength} characters or fewer.`,
      ),
    dose: z
      .string()
      .trim()
      .max(
        MEDICATION_LIMITS.doseLength,
        `Use ${MEDICATION_LIMITS.doseLength} characters or fewer.`,
      ),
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
