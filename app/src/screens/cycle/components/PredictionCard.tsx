import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { type ColorName, useColor } from '@/components/theme/colors';
import type { CurrentCycle } from '@/lib/cycle/cycle-history';
import { getMonth } from '@/lib/time/calendar';
import { formatDate } from '@/lib/time/format';

import { CycleRing } from './CycleRing';

export function PredictionCard({ cycle }: { cycle: CurrentCycle }) {
  const { nextStart, fertileStart, fertileEnd, cycleCount, cycleLength } = cycle;
  const startPattern = getMonth(fertileStart) === getMonth(fertileEnd) ? 'd' : 'd MMM';
  const basis =
    cycleCount > 0
      ? `your last ${cycleCount} cycles, ${cycleLength} days on average`
      : `a ${cycleLength}-day cycle until you have logged two of your own`;
  return (
    <Card glow={{ color: 'cycle', origin: 'top' }}>
      <CycleRing cycle={cycle} />
      <View className="flex-row flex-wrap gap-2">
        <Estimate color="cycle" title="Next period" dates={formatDate(nextStart, 'd MMM')} />
        <Estimate
          color="calm"
          title="Fertile window"
          dates={`${formatDate(fertileStart, startPattern)}–${formatDate(fertileEnd, 'd MMM')}`}
        />
      </View>
      <Text variant="caption" className="px-1">
        Estimates use {basis}. They are not a method of contraception.
      </Text>
    </Card>
  );
}

/** Its dot is the key to the ring's dots of the same `color`. */
function Estimate({ color, title, dates }: { color: ColorName; title: string; dates: string }) {
  const backgroundColor = useColor(color);
  return (
    <View accessible className="min-w-2/5 grow rounded-2xl bg-inset p-3">
      <View className="flex-row items-center gap-1.5">
        <View className="size-2.5 rounded-full" style={{ backgroundColor }} />
        <Text className="font-semibold text-sm">{title}</Text>
      </View>
      <Text variant="section" className="mt-1">
        {dates}
      </Text>
      <Text variant="caption">Estimate</Text>
    </View>
  );
}
