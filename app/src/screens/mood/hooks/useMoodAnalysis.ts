import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import { shiftDate } from '@/lib/time/calendar';
import { useEnabledModules } from '@/modules';
import type { RecordStore } from '@/services/records/record-store';
import { useToday } from '@/stores/clock';
import { useRecordStore } from '@/stores/records';

import { analyzeMood, type MoodAnalysis } from '../analyze-mood';
import { useMoodTags } from './useMoodTags';

/**
 * Returns a new object after any write, since a factor can come from any entity. It is deferred,
 * and held while the screen is hidden, so that a save never waits for the analysis.
 */
function useStoreRevision(): { store: RecordStore } {
  const store = useRecordStore();
  const isFocused = useIsFocused();
  const [latestRevision, setLatestRevision] = useState({ store });
  const [shownRevision, setShownRevision] = useState(latestRevision);
  useEffect(() => store.subscribe(() => setLatestRevision({ store })), [store]);
  if (isFocused && shownRevision !== latestRevision) setShownRevision(latestRevision);
  return useDeferredValue(shownRevision);
}

/** Analyses the last `dayCount` days. */
export function useMoodAnalysis(dayCount: number): MoodAnalysis {
  const revision = useStoreRevision();
  const today = useToday();
  const modules = useEnabledModules();
  const { getTag } = useMoodTags();
  return useMemo(() => {
    const fromDate = shiftDate(today, 1 - dayCount);
    return analyzeMood(revision.store, { fromDate, toDate: today, getTag, modules });
  }, [revision, today, dayCount, getTag, modules]);
}
