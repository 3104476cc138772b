import { HistoryList, type HistoryListProps } from '@/components/HistoryList';
import { getLocalDate } from '@/lib/time/local-time';

import type { MoodEntry } from '../../mood-entries';
import { EntryRow } from './EntryRow';

interface TimelineProps extends Omit<HistoryListProps<MoodEntry>, 'getDate' | 'renderRow'> {
  /** The words to highlight. */
  query?: string;
}

function getEntryDate(entry: MoodEntry): string {
  return getLocalDate(entry.at, entry.utc_offset_minutes);
}

export function Timeline({ query, ...listProps }: TimelineProps) {
  return (
    <HistoryList
      {...listProps}
      getDate={getEntryDate}
      renderRow={(entry) => <EntryRow entry={entry} query={query} />}
    />
  );
}
