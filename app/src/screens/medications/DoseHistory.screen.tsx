import Pill from 'lucide-react-native/icons/pill';
import { useMemo, useState } from 'react';

import { StateCard } from '@/components/feedback/StateCard';
import { HistoryList } from '@/components/HistoryList';
import { StackLayout } from '@/layouts/Stack.layout';
import type { Dose } from '@/lib/medications/doses';
import { shiftDate } from '@/lib/time/calendar';
import { useToday } from '@/stores/clock';
import { useAllRecords } from '@/stores/records';

import { DoseRow } from './components/DoseRow';
import { useDoses } from './hooks/useDoses';

const PAGE_DAY_COUNT = 60;

const getDoseDate = (dose: Dose) => dose.date;

export function DoseHistoryScreen() {
  const today = useToday();
  const medications = useAllRecords('medication');

  /** Starts from the last course before `date`, so that a long break does not give an empty page. */
  function getPageStart(date: string): string {
    const lastDates = medications
      .filter(({ data }) => data.start <= date)
      .map(({ data }) => (data.end !== null && data.end < date ? data.end : date));
    const lastDate = lastDates.sort().at(-1);
    return lastDate ? shiftDate(lastDate, -PAGE_DAY_COUNT) : date;
  }

  const [fromDate, setFromDate] = useState(() => getPageStart(today));
  const doses = useDoses(fromDate, today);
  const pastDoses = useMemo(() => doses.filter(({ status }) => status !== 'upcoming'), [doses]);
  return (
    <StackLayout title="Dose history" isScrollable={false}>
      <HistoryList
        items={pastDoses}
        getDate={getDoseDate}
        renderRow={(dose) => <DoseRow dose={dose} />}
        onEndReached={() => setFromDate(getPageStart(fromDate))}
        emptyState={
          <StateCard
            icon={Pill}
            color="medications"
            title="No doses yet"
            message="Each dose is listed here once it is due, and you can correct it later."
          />
        }
      />
    </StackLayout>
  );
}
