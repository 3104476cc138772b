import { hasChatDraft } from '../chat/drafts';
import { hasStoredUnsentText } from '../chat/outbox';
import { BOOKING_DRAFT, hasChosenTests } from '../labs/booking-draft';
import { CHECK_IN_DRAFTS, findUnsavedDraftKey } from '../mood/check-in-drafts';
import { readRunStart } from '../run/run-log';
import type { AccountServices } from './account-services';

/** What exists only on this device, and so is destroyed by a wipe. */
export interface UnsavedWork {
  unsyncedCount: number;
  hasActiveRun: boolean;
  hasJournalDraft: boolean;
  hasUnsentText: boolean;
  hasBookingDraft: boolean;
}

/**
 * Reads the store, so it also serves an account that is not signed in. Null if there is none.
 * `outgoingCount` counts the messages in the live outbox, which a full store may have refused.
 */
export function readUnsavedWork(
  { records, values, sync }: AccountServices,
  outgoingCount = 0,
): UnsavedWork | null {
  const { queuedCount, rejectedCount } = sync.status.getState();
  const unsavedWork = {
    unsyncedCount: queuedCount + rejectedCount,
    hasActiveRun: readRunStart(values) !== null,
    hasJournalDraft: findUnsavedDraftKey(records, values.get(CHECK_IN_DRAFTS)) !== undefined,
    hasUnsentText: outgoingCount > 0 || hasChatDraft(values) || hasStoredUnsentText(values),
    hasBookingDraft: hasChosenTests(values.get(BOOKING_DRAFT)),
  };
  return Object.values(unsavedWork).some(Boolean) ? unsavedWork : null;
}
