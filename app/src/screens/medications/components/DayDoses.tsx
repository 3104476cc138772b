import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Figure } from '@/components/Figure';
import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { computeAdherence, type Dose, findNextDose } from '@/lib/medications/doses';
import { shiftDate } from '@/lib/time/calendar';
import { useToday } from '@/stores/clock';

import { useDoses, useListedDoses } from '../hooks/useDoses';
import { DoseList } from './DoseList';
import { PillBox } from './PillBox';

/** The summary of `date`, above its doses. */
export function DayDoses({ date }: { date: string }) {
  const formatTime = useTimeFormat();
  const listedDoses = useListedDoses(date);
  const doses = listedDoses.filter((dose) => dose.date === date);
  const { taken, skipped, missed } = computeAdherence(doses);
  const today = useToday();
  const tomorrow = shiftDate(today, 1);
  const nextDose = findNextDose([...listedDoses, ...useDoses(tomorrow, tomorrow)]);

  function describeNextDose({ status, date: doseDate, time }: Dose): string {
    if (status === 'due') return 'A dose is due now';
    return `Next ${doseDate === tomorrow ? 'tomorrow ' : ''}at ${formatTime(time)}`;
  }

  const caption = [
    date === today && nextDose && describeNextDose(nextDose),
    skipped > 0 && `${skipped} skipped`,
    missed > 0 && `${missed} missed`,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      <Card glow={{ color: 'medications' }}>
        {doses.length > 0 ? (
          <Figure
            isLarge
            value={String(taken)}
            unit={`of ${doses.length} taken`}
            caption={caption}
          />
        ) : (
          <CardHeader title="No doses on this day" subtitle={caption} />
        )}
        <PillBox doses={doses} />
      </Card>
      <DoseList doses={listedDoses} />
    </>
  );
}
