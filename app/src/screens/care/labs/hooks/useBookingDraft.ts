import { useTryWrite } from '@/components/hooks/useTryWrite';
import { BOOKING_DRAFT, type BookingDraft } from '@/services/labs/booking-draft';
import { useAccountValue, useAccountValueStore } from '@/stores/values';

export const EMPTY_DRAFT: BookingDraft = { testIds: [], contact: null, slot: null, attempt: null };

/** What the booking flow has collected. `updateDraft` shows a failed write and returns false. */
export function useBookingDraft() {
  const values = useAccountValueStore();
  const tryWrite = useTryWrite();
  const getDraft = () => values.get(BOOKING_DRAFT) ?? EMPTY_DRAFT;
  function updateDraft(changes: Partial<BookingDraft>): boolean {
    return tryWrite(() => values.set(BOOKING_DRAFT, { ...getDraft(), ...changes }));
  }
  return { draft: useAccountValue(BOOKING_DRAFT) ?? EMPTY_DRAFT, getDraft, updateDraft };
}
