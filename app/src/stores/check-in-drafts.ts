import { CHECK_IN_DRAFTS, NEW_ENTRY_DRAFT_KEY } from '@/services/mood/check-in-drafts';
import { useRecordSelector } from './records';
import { useAccountValue } from './values';

/** Returns the key of the first draft whose entry is new or still exists, if there is one. */
export function useUnsavedDraftKey(): string | undefined {
  const draftKeys = Object.keys(useAccountValue(CHECK_IN_DRAFTS) ?? {});
  return useRecordSelector((store) =>
    draftKeys.find((key) => key === NEW_ENTRY_DRAFT_KEY || store.get('mood_entry', key)),
  );
}
