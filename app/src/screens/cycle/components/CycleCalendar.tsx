import { cn } from 'heroui-native';
import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { MonthCalendar } from '@/components/MonthCalendar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { hasFlow } from '@/lib/cycle/periods';
import { getMonth, getMonthRange, shiftDate } from '@/lib/time/calendar';
import { formatDate } from '@/lib/time/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';
import { useRecordsInRange } from '@/stores/records';

import type { CurrentCycle } from '../hooks/useCycle';

const ESTIMATED_PERIOD_DAY_COUNT = 5;

const MARKS = {
  period: { label: 'Period', className: 'border-cycle bg-cycle' },
  expected: { label: 'Estimated period', className: 'border-cycle border-dashed' },
  fertile: { label: 'Estimated fertile window', className: 'border-calm' },
};

function getEstimatedMark(date: string, cycle: CurrentCycle | null, today: string) {
  if (!cycle) return null;
  if (date >= cycle.fertileStart && date <= cycle.fertileEnd) return MARKS.fertile;
  const isExpected =
    date >= cycle.nextStart && date < shiftDate(cycle.nextStart, ESTIMATED_PERIOD_DAY_COUNT);
  return isExpected && date >= today ? MARKS.expected : null;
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
        <View
          className={cn(
            'size-9 items-center justify-center rounded-full border-2 border-transparent',
            date === today && 'bg-inset',
            mark?.className,
          )}
        >
          <Text
            maxFontSizeMultiplier={1.2}
            className={cn(
              date > today && 'text-muted',
              date === today && 'font-bold',
              isPeriodDay && 'font-semibold text-accent-foreground',
            )}
          >
            {Number(date.slice(8))}
          </Text>
        </View>
        {day && !isPeriodDay && <View className="mt-0.5 size-1 rounded-full bg-muted" />}
      </Touchable>
    );
  }

  return (
    <Card>
      <MonthCalendar month={month} onMonthChange={setMonth} renderDay={renderDay} />
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {Object.values(MARKS).map(({ label, className }) => (
          <View key={label} className="flex-row items-center gap-1.5">
            <View className={cn('size-3.5 rounded-full border-2', className)} />
            <Text variant="caption">{label}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
