import { useState } from 'react';
import { z } from 'zod';

import { StorageWriteError } from '@/services/storage/errors';
import { defineAccountValue } from '@/services/storage/value-store';
import { useAccountValue, useAccountValueStore } from '@/stores/values';

function getDraftKey(consultationId: string) {
  return defineAccountValue(`chat/draft/${consultationId}`, z.string());
}

export function useStoredDraft(consultationId: string): string | null {
  return useAccountValue(getDraftKey(consultationId));
}

/** The composer's text, which is stored on each change so that it outlives the screen and the app. */
export function useDraft(consultationId: string): [string, (text: string) => void] {
  const values = useAccountValueStore();
  const key = getDraftKey(consultationId);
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
