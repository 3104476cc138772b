import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';

import { Card } from '@/components/Card';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { Figure } from '@/components/Figure';
import { Icon } from '@/components/Icon';
import type { Completion } from '@/lib/habits/history';

function describeProgress(remainingCount: number, isToday: boolean): string {
  if (remainingCount === 0) return 'Everything you planned';
  return isToday ? `${remainingCount} to go today` : 'You can still tick this day';
}

/** How many of a day's planned habits are done. Renders nothing when none is planned. */
export function DayProgressCard({
  completion: { doneCount, scheduledCount },
  isToday,
}: {
  completion: Completion;
  isToday: boolean;
}) {
  if (scheduledCount === 0) return null;
  const remainingCount = scheduledCount - doneCount;
  return (
    <Card glow={{ color: 'accent' }} className="flex-row items-center justify-between">
      <Figure
        isLarge
        value={String(doneCount)}
        unit={`of ${scheduledCount} done`}
        caption={describeProgress(remainingCount, isToday)}
      />
      <ProgressRing progress={doneCount / scheduledCount} color="accent" size={72} strokeWidth={9}>
        <Icon icon={remainingCount === 0 ? Check : Flame} color="accent" size={26} />
      </ProgressRing>
    </Card>
  );
}
