import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  type CheckInValues,
  createCheckInSchema,
  toCheckInValues,
  type ValidCheckInValues,
} from '@/lib/mood/check-in-form';
import type { MoodRecord } from '@/lib/mood/entry';
import { toLocalInstant } from '@/lib/time/local-time';
import type { RouteParameters } from '@/navigation/types';
import { CHECK_IN_DRAFTS, NEW_ENTRY_DRAFT_KEY, writeDraft } from '@/services/mood/check-in-drafts';
import { useAccountValueStore } from '@/stores/values';

export type DraftStatus = 'none' | 'restored' | 'saved' | 'failed';

const checkInSchema = createCheckInSchema(() => Date.now());

function createEmptyValues({ score, date }: RouteParameters['CheckIn']): CheckInValues {
  const instant = date ? toLocalInstant(new Date(`${date}T12:00:00`)) : null;
  return { score: score ?? null, feelings: [], tags: [], journal: '', instant };
}

/** The check-in's fields. Once the journal differs from `saved`, every change is kept as a draft. */
export function useCheckInForm(parameters: RouteParameters['CheckIn'], saved?: MoodRecord) {
  const valueStore = useAccountValueStore();
  const draftKey = parameters.entryId ?? NEW_ENTRY_DRAFT_KEY;
  const [baseValues] = useState(() =>
    saved ? toCheckInValues(saved) : createEmptyValues(parameters),
  );
  const [draft] = useState(() => valueStore.get(CHECK_IN_DRAFTS)?.[draftKey]);
  const [draftStatus, setDraftStatus] = useState<DraftStatus>(draft ? 'restored' : 'none');
  const [resetCount, setResetCount] = useState(0);
  const form = useForm<CheckInValues, unknown, ValidCheckInValues>({
    resolver: zodResolver(checkInSchema),
    defaultValues: draft
      ? {
          ...draft,
          score: parameters.score ?? draft.score,
          instant: baseValues.instant ?? draft.instant,
        }
      : baseValues,
  });
  const values = useWatch({ control: form.control, compute: (current: CheckInValues) => current });

  function setField<Name extends keyof CheckInValues>(name: Name, value: CheckInValues[Name]) {
    const nextValues = { ...form.getValues(), [name]: value };
    form.setValue<keyof CheckInValues>(name, value, { shouldValidate: true });
    const hasDraft = nextValues.journal !== baseValues.journal;
    if (!writeDraft(valueStore, draftKey, hasDraft ? nextValues : null)) setDraftStatus('failed');
    else setDraftStatus(hasDraft ? 'saved' : 'none');
  }

  function removeDraft() {
    writeDraft(valueStore, draftKey, null);
  }

  function discardDraft() {
    removeDraft();
    form.reset(baseValues);
    setDraftStatus('none');
    setResetCount(resetCount + 1);
  }

  return {
    values,
    errors: form.formState.errors,
    isChanged: JSON.stringify(values) !== JSON.stringify(baseValues),
    draftStatus,
    /** A React key for the pickers, which order their options by the initial values. */
    resetCount,
    setField,
    removeDraft,
    discardDraft,
    handleSubmit: form.handleSubmit,
  };
}

export type CheckInForm = ReturnType<typeof useCheckInForm>;
