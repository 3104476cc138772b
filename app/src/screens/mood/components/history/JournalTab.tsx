import { useState } from 'react';

import { getMonth, getMonthRange } from '@/lib/time/calendar';
import { useToday } from '@/stores/clock';
import { useRecordMonths } from '@/stores/records';

import { useMoodEntries } from '../../hooks/useMoodEntries';
import { useOnThisDay } from '../../hooks/useOnThisDay';
import { OnThisDayCard } from './OnThisDayCard';
import { Timeline } from './Timeline';

/** Only months with an entry count, so a page is never empty. */
const PAGE_MONTH_COUNT = 6;

export function JournalTab() {
  const today = useToday();
  const months = useRecordMonths('mood_entry');
  const [monthCount, setMonthCount] = useState(PAGE_MONTH_COUNT);
  const shownMonths = months.slice(-monthCount);
  const entries = useMoodEntries(
    getMonthRange(shownMonths[0] ?? getMonth(today)).fromDate,
    getMonthRange(shownMonths.at(-1) ?? getMonth(today)).toDate,
  );
  const [isCollapsed, setIsCollapsed] = useState(true);
  // A second day tells the collapsed card that there are earlier years.
  const pastDays = useOnThisDay(isCollapsed ? 2 : Infinity);
  return (
    <Timeline
      items={entries}
      header={
        pastDays.length > 0 && (
          <OnThisDayCard
            days={pastDays}
            isCollapsed={isCollapsed}
            onExpand={() => setIsCollapsed(false)}
          />
        )
      }
      onEndReached={() => {
        if (monthCount < months.length) setMonthCount(monthCount + PAGE_MONTH_COUNT);
      }}
    />
  );
}
