import { z } from 'zod';
import { defineAccountValue } from '../storage/value-store';

const draftSchema = z.object({
  testIds: z.array(z.string()),
  /** As typed, so not necessarily valid. */
  contact: z
    .object({
      name: z.string(),
      address: z.string(),
      address_details: z.string(),
      phone: z.string(),
    })
    .nullable(),
  slot: z
    .object({
      slot_start: z.string(),
      slot_end: z.string(),
      slot_utc_offset_minutes: z.number(),
      lab_time_zone: z.string(),
    })
    .nullable(),
  /** The last request that was sent, so that repeating it, even after a restart, books once. */
  attempt: z.object({ requestJson: z.string(), idempotencyKey: z.string() }).nullable(),
});

export type BookingDraft = z.infer<typeof draftSchema>;

export const BOOKING_DRAFT = defineAccountValue('labs/draft', draftSchema);

export function hasChosenTests(draft: BookingDraft | null): boolean {
  return draft !== null && draft.testIds.length > 0;
}
