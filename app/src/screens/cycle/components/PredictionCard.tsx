import Droplet from 'lucide-react-native/icons/droplet';
import Sprout from 'lucide-react-native/icons/sprout';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { getMonth } from '@/lib/time/calendar';
import { formatDate } from '@/lib/time/format';

import type { CurrentCycle } from '../hooks/useCycle';
import { CycleRing } from './CycleRing';

export function PredictionCard({ cycle }: { cycle: CurrentCycle }) {
  const { nextStart, fertileStart, fertileEnd, cycleCount, cycleLength } = cycle;
  const startPattern = getMonth(fertileStart) === getMonth(fertileEnd) ? 'd' : 'd MMM';
  const basis =
    cycleCount > 0
      ? `your last ${cycleCount} cycles, ${cycleLength} days on average`
      : `a ${cycleLength}-day cycle until you have logged two of your own`;
  return (
    <Card glow={{ color: 'cycle', origin: 'top' }} className="gap-0">
      <CycleRing cycle={cycle} />
      <ListRow
        icon={Droplet}
        color="cycle"
        title="Next period"
        subtitle="Estimate"
        trailing={<Text variant="heading">{formatDate(nextStart, 'd MMM')}</Text>}
      />
      <ListRow
        icon={Sprout}
        color="calm"
        title="Fertile window"
        subtitle="Estimate"
        trailing={
          <Text variant="heading" className="shrink">
            {formatDate(fertileStart, startPattern)}–{formatDate(fertileEnd, 'd MMM')}
          </Text>
        }
      />
      <Text variant="caption" className="mt-1">
        Estimates use {basis}. They are not a method of contraception.
      </Text>
    </Card>
  );
}
