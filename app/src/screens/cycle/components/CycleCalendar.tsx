import { cn } from 'heroui-native';
import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { MonthCalendar } from '@/components/MonthCalendar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { CurrentCycle } from '@/lib/cycle/cycle-history';
import { hasFlow } from '@/lib/cycle/periods';
import { isExpectedPeriodDate, isFertileDate } from '@/lib/cycle/predict-cycle';
import { getMonth, getMonthRange } from '@/lib/time/calendar';
import { formatDate } from '@/lib/time/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';
import { useRecordsInRange } from '@/stores/records';

const MARKS = {
  period: { label: 'Period', className: 'bg-cycle' },
  expected: { label: 'Estimated period', className: 'border-2 border-cycle border-dashed' },
  fertile: { label: 'Estimated fertile window', className: 'bg-calm opacity-25' },
};
const LOGGED_DOT_CLASS_NAME = 'size-1 rounded-full bg-muted';

function getEstimatedMark(date: string, cycle: CurrentCycle | null, today: string) {
  if (!cycle) return null;
  if (isFertileDate(cycle, date)) return MARKS.fertile;
  return date >= today && isExpectedPeriodDate(cycle, date) ? MARKS.expected : null;
}

export function CycleCalendar({ cycle }: { cycle: CurrentCycle | null }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const [month, setMonth] = useState(getMonth(today));
  const { fromDate, toDate } = getMonthRange(month);
  const days = useRecordsInRange('cycle_day', fromDate, toDate);

  function renderDay(date: string) {
    const day = days.find(({ data }) => data.date === date)?.data;
    const isPeriodDay = day !== undefined && hasFlow(day);
    const mark = isPeriodDay ? MARKS.period : getEstimatedMark(date, cycle, today);
    const description = [formatDate(date, 'd MMMM'), mark?.label, day && 'logged'];
    return (
      <Touchable
        aria-label={description.filter(Boolean).join(', ')}
        disabled={date > today}
        onPress={() => navigation.navigate('CycleDay', { date })}
        className="h-11 w-full items-center opacity-100"
      >
        <View className="size-8.5 items-center justify-center">
          <View className={cn('absolute inset-0 rounded-full', mark?.className)} />
          {date === today && (
            <View className="absolute -inset-0.75 rounded-full border-2 border-foreground" />
          )}
          <Text
            maxFontSizeMultiplier={1.2}
            className={cn(
              'tabular-nums',
              date > today && !mark && 'text-muted',
              date === today && 'font-bold',
              isPeriodDay && 'font-semibold text-accent-foreground',
            )}
          >
            {Number(date.slice(8))}
          </Text>
        </View>
        {day && !isPeriodDay && <View className={cn('mt-1.25', LOGGED_DOT_CLASS_NAME)} />}
      </Touchable>
    );
  }

  return (
    <Card>
      <MonthCalendar month={month} onMonthChange={setMonth} renderDay={renderDay} />
      <View className="flex-row flex-wrap gap-x-4 gap-y-1.5 border-separator border-t pt-3">
        {Object.values(MARKS).map(({ label, className }) => (
          <MarkKey key={label} label={label} className={cn('size-3.5 rounded-full', className)} />
        ))}
        <MarkKey label="Logged" className={LOGGED_DOT_CLASS_NAME} />
      </View>
    </Card>
  );
}

function MarkKey({ label, className }: { label: string; className?: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View className={className} />
      <Text variant="caption" className="shrink">
        {label}
      </Text>
    </View>
  );
}
