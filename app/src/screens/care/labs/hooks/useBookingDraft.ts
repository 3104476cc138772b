import { z } from 'zod';

import { useToasts } from '@/components/feedback/useToasts';
import { defineAccountValue } from '@/services/storage/value-store';
import { useAccountValue, useAccountValueStore } from '@/stores/values';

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

type BookingDraft = z.infer<typeof draftSchema>;

const BOOKING_DRAFT = defineAccountValue('labs/draft', draftSchema);

export const EMPTY_DRAFT: BookingDraft = { testIds: [], contact: null, slot: null, attempt: null };

/** What the booking flow has collected. `updateDraft` shows a failed write and returns false. */
export function useBookingDraft() {
  const values = useAccountValueStore();
  const { showError } = useToasts();
  const getDraft = () => values.get(BOOKING_DRAFT) ?? EMPTY_DRAFT;
  function updateDraft(changes: Partial<BookingDraft>): boolean {
    try {
      values.set(BOOKING_DRAFT, { ...getDraft(), ...changes });
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }
  return { draft: useAccountValue(BOOKING_DRAFT) ?? EMPTY_DRAFT, getDraft, updateDraft };
}
