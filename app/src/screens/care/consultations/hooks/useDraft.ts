import { useState } from 'react';

import { getChatDraftKey } from '@/services/chat/drafts';
import { StorageWriteError } from '@/services/storage/errors';
import { useAccountValue, useAccountValueStore } from '@/stores/values';

export function useStoredDraft(consultationId: string): string | null {
  return useAccountValue(getChatDraftKey(consultationId));
}

/** The composer's text, which is stored on each change so that it outlives the screen and the app. */
export function useDraft(consultationId: string): [string, (text: string) => void] {
  const values = useAccountValueStore();
  const key = getChatDraftKey(consultationId);
  const [draft, setDraft] = useState(() => values.get(key) ?? '');

  function updateDraft(text: string) {
    setDraft(text);
    try {
      if (text.trim() === '') values.remove(key);
      else values.set(key, text);
    } catch (error) {
      // Full storage must not block typing or sending.
      if (!(error instanceof StorageWriteError)) throw error;
    }
  }
  return [draft, updateDraft];
}
