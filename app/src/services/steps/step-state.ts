import { z } from 'zod';
import { defineAccountValue } from '../storage/value-store';

const statusSchema = z.enum([
  'complete',
  // The live counter is in use, and misses the steps taken while the app is closed.
  'partial',
  // The history is readable, but nothing on the phone writes steps to it.
  'no-data',
  'denied',
  'unavailable',
  'failed',
]);

export type StepStatus = z.infer<typeof statusSchema>;

/** Absent while the member has not chosen to count steps on this phone. */
export const STEP_STATUS = defineAccountValue('movement/step-status', statusSchema);

/** This phone's latest count, until it is saved as a `step_day` record and so synced. */
export const UNSAVED_STEP_COUNT = defineAccountValue(
  'movement/unsaved-step-count',
  z.object({ date: z.string(), steps: z.number(), is_partial: z.boolean() }),
);
