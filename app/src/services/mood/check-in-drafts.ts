import { z } from 'zod';

import { type CheckInValues, checkInValuesSchema } from '@/lib/mood/check-in-form';
import type { RecordStore } from '../records/record-store';
import { StorageWriteError } from '../storage/errors';
import { defineAccountValue, type ValueStore } from '../storage/value-store';

export const NEW_ENTRY_DRAFT_KEY = 'new';

/** Keyed by the id of the entry that is being edited, or by NEW_ENTRY_DRAFT_KEY. */
export const CHECK_IN_DRAFTS = defineAccountValue(
  'mood/check_in_drafts',
  z.record(z.string(), checkInValuesSchema),
);

/** Returns the key of the first draft whose entry is new or still exists, if there is one. */
export function findUnsavedDraftKey(
  records: RecordStore,
  drafts: Record<string, CheckInValues> | null,
): string | undefined {
  return Object.keys(drafts ?? {}).find(
    (key) => key === NEW_ENTRY_DRAFT_KEY || records.get('mood_entry', key),
  );
}

/** Null `values` removes the draft. Returns false when the device refuses the write. */
export function writeDraft(
  store: ValueStore<'account'>,
  draftKey: string,
  values: CheckInValues | null,
): boolean {
  const { [draftKey]: previousDraft, ...otherDrafts } = store.get(CHECK_IN_DRAFTS) ?? {};
  try {
    if (values) store.set(CHECK_IN_DRAFTS, { ...otherDrafts, [draftKey]: values });
    else if (previousDraft) store.set(CHECK_IN_DRAFTS, otherDrafts);
    return true;
  } catch (error) {
    if (error instanceof StorageWriteError) return false;
    throw error;
  }
}
