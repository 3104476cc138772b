import { memo } from 'react';

import { HistoryList, type HistoryListProps } from '@/components/HistoryList';
import { getLocalDate } from '@/lib/time/local-time';

import type { MoodEntry } from '../../mood-entries';
import { EntryRow } from './EntryRow';

interface TimelineProps extends Omit<HistoryListProps<MoodEntry>, 'getDate' | 'renderRow'> {
  /** The words to highlight. */
  query?: string;
}

// Earlier entries arrive while the list is shown, and leave the visible rows as they are.
const MemoizedEntryRow = memo(EntryRow);

function getEntryDate(entry: MoodEntry): string {
  return getLocalDate(entry.at, entry.utc_offset_minutes);
}

export function Timeline({ query, ...listProps }: TimelineProps) {
  return (
    <HistoryList
      {...listProps}
      getDate={getEntryDate}
      renderRow={(entry) => <MemoizedEntryRow entry={entry} query={query} />}
    />
  );
}
