import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { Text } from '@/components/Text';
import { computeAdherence, findNextDose } from '@/lib/medications/doses';

import { useListedDoses } from '../hooks/useDoses';
import { DoseList } from './DoseList';
import { PillBox } from './PillBox';

/** The summary of `date`, above its doses. */
export function DayDoses({ date }: { date: string }) {
  const formatTime = useTimeFormat();
  const listedDoses = useListedDoses(date);
  const doses = listedDoses.filter((dose) => dose.date === date);
  const { taken, skipped, missed } = computeAdherence(doses);
  const nextDose = findNextDose(listedDoses);
  const details = [
    nextDose?.status === 'due' && 'A dose is due now',
    nextDose?.status === 'upcoming' && `Next at ${formatTime(nextDose.time)}`,
    skipped > 0 && `${skipped} skipped`,
    missed > 0 && `${missed} missed`,
  ].filter(Boolean);
  return (
    <>
      <Card glow={{ color: 'medications' }}>
        {doses.length > 0 ? (
          <Figure
            isLarge
            value={String(taken)}
            unit={`of ${doses.length} taken`}
            caption={details.join(' · ') || 'Nothing left to take'}
          />
        ) : (
          <Text variant="heading">No doses on this day</Text>
        )}
        <PillBox doses={doses} />
      </Card>
      <DoseList doses={listedDoses} />
    </>
  );
}
