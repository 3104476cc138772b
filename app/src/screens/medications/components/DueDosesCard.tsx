import { isInDuePeriod } from '@/lib/medications/doses';
import { useCurrentMinute, useToday } from '@/stores/clock';

import { useListedDoses } from '../hooks/useDoses';
import { DoseList } from './DoseList';

/** A marked dose keeps its row, so that a double tap cannot mark the dose below it. */
export function DueDosesCard() {
  const now = useCurrentMinute();
  const doses = useListedDoses(useToday());
  return <DoseList doses={doses.filter(({ scheduledAt }) => isInDuePeriod(scheduledAt, now))} />;
}
