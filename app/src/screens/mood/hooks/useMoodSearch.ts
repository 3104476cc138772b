import { useEffect, useState } from 'react';

import { type MoodSearch, searchMoodEntries } from '@/lib/mood/search';
import { getMonthRange } from '@/lib/time/calendar';
import type { RecordStore } from '@/services/records/record-store';
import { useRecordMonths, useRecordStore } from '@/stores/records';

import { type MoodEntry, toMoodEntries } from '../mood-entries';

const BATCH_MONTH_COUNT = 3;
const BATCH_INTERVAL_MS = 16;
/** More rows than the tallest screen shows. */
const SCREEN_ENTRY_COUNT = 20;

interface SearchProgress {
  /** Oldest first. */
  entries: MoodEntry[];
  remainingMonths: readonly string[];
}

function searchNextBatch(
  store: RecordStore,
  search: MoodSearch,
  { entries, remainingMonths }: SearchProgress,
): SearchProgress {
  const records = remainingMonths.slice(-BATCH_MONTH_COUNT).flatMap((month) => {
    const { fromDate, toDate } = getMonthRange(month);
    return store.listRange('mood_entry', fromDate, toDate);
  });
  return {
    entries: [...searchMoodEntries(toMoodEntries(records), search), ...entries],
    remainingMonths: remainingMonths.slice(0, -BATCH_MONTH_COUNT),
  };
}

const isComplete = ({ remainingMonths }: SearchProgress) => remainingMonths.length === 0;

/** Rendering the list is costly, so this is false unless `next` would change what is visible. */
function shouldShow(next: SearchProgress, shown: SearchProgress): boolean {
  if (!isComplete(next)) {
    return shown.entries.length < Math.min(SCREEN_ENTRY_COUNT, next.entries.length);
  }
  const hasSameEntries =
    next.entries.length === shown.entries.length &&
    next.entries.every((entry, index) => entry === shown.entries[index]);
  return !isComplete(shown) || !hasSameEntries;
}

/**
 * Searches the newest months during the first render, and earlier ones in one batch per frame.
 * After a write or a new `search`, the previous entries stay until the scan has been repeated.
 */
export function useMoodSearch(search: MoodSearch): { entries: MoodEntry[]; isComplete: boolean } {
  const store = useRecordStore();
  const months = useRecordMonths('mood_entry');
  const [shownProgress, setShownProgress] = useState(() =>
    searchNextBatch(store, search, { entries: [], remainingMonths: months }),
  );

  useEffect(() => {
    let progress: SearchProgress = { entries: [], remainingMonths: months };
    const timer = setInterval(() => {
      const next = searchNextBatch(store, search, progress);
      progress = next;
      if (isComplete(next)) clearInterval(timer);
      // Not a transition: FlashList changes its layout while rendering, so it cannot be interrupted.
      setShownProgress((shown) => (shouldShow(next, shown) ? next : shown));
    }, BATCH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [store, months, search]);

  return { entries: shownProgress.entries, isComplete: isComplete(shownProgress) };
}
