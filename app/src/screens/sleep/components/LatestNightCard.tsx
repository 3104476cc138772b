import { cn } from 'heroui-native';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { Text } from '@/components/Text';
import { getBedTime, getDurationMinutes, getWakeTime } from '@/lib/sleep/entry';
import type { SleepDay } from '@/lib/sleep/statistics';
import { formatMinutes, formatRelativeDate } from '@/lib/time/format';
import { useToday } from '@/stores/clock';

import { getQualityText } from '../sleep-qualities';
import { QualityMoon } from './QualityMoon';
import { SleepDial } from './SleepDial';

// In points at the default text size. A narrower screen shows the times under the dial.
const MINIMUM_ROW_WIDTH = 375;

export function LatestNightCard({ day }: { day: SleepDay }) {
  const today = useToday();
  const formatTime = useTimeFormat();
  const { width, fontScale } = useWindowDimensions();
  const isRow = width / fontScale >= MINIMUM_ROW_WIDTH;
  const { mainEntry } = day;
  const bedTime = getBedTime(mainEntry);
  const wakeTime = getWakeTime(mainEntry);
  const minutes = getDurationMinutes(mainEntry);
  return (
    <Card glow={{ color: 'sleep' }} className="gap-4 pb-5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading" role="heading">
          {day.date === today ? 'Last night' : formatRelativeDate(day.date, today)}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <QualityMoon quality={mainEntry.quality} size={20} />
          <Text className="font-medium">{getQualityText(mainEntry.quality).description}</Text>
        </View>
      </View>
      <View className={cn('items-center justify-around gap-3', isRow && 'flex-row')}>
        <SleepDial bedTime={bedTime} wakeTime={wakeTime} minutes={minutes} />
        <View className={cn('gap-4', !isRow && 'w-full flex-row flex-wrap justify-around')}>
          <Figure value={formatTime(bedTime)} caption="Bedtime" />
          <Figure value={formatTime(wakeTime)} caption="Woke up" />
        </View>
      </View>
      {day.minutes > minutes && (
        <Text variant="caption" className="text-center">
          {formatMinutes(day.minutes)} in all, with your other sleep that day
        </Text>
      )}
    </Card>
  );
}
