import { CHECK_IN_DRAFTS, findUnsavedDraftKey } from '@/services/mood/check-in-drafts';
import { useRecordSelector } from './records';
import { useAccountValue } from './values';

export function useUnsavedDraftKey(): string | undefined {
  const drafts = useAccountValue(CHECK_IN_DRAFTS);
  return useRecordSelector((store) => findUnsavedDraftKey(store, drafts));
}
