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
import { getMonth, getMonthRange, getWeekday, shiftDate } from '@/lib/time/calendar';
import { formatDate } from '@/lib/time/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';
import { useRecordsInRange } from '@/stores/records';

/** The consecutive days of a mark that `isBand` are joined within their week. */
const MARKS = {
  period: { label: 'Period', className: 'bg-cycle', isBand: true },
  expected: {
    label: 'Estimated period',
    className: 'border-2 border-cycle border-dashed',
    isBand: false,
  },
  fertile: { label: 'Estimated fertile window', className: 'bg-calm opacity-25', isBand: true },
};
const LOGGED_DOT_CLASS_NAME = 'size-1 rounded-full bg-muted';

export function CycleCalendar({ cycle }: { cycle: CurrentCycle | null }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const [month, setMonth] = useState(getMonth(today));
  const { fromDate, toDate } = getMonthRange(month);
  const days = useRecordsInRange('cycle_day', fromDate, toDate);
  const findDay = (date: string) => days.find(({ data }) => data.date === date)?.data;

  function getMark(date: string) {
    const day = findDay(date);
    if (day && hasFlow(day)) return MARKS.period;
    if (!cycle || getMonth(date) !== month) return null;
    if (isFertileDate(cycle, date)) return MARKS.fertile;
    return date >= today && isExpectedPeriodDate(cycle, date) ? MARKS.expected : null;
  }

  function renderMark(date: string) {
    const mark = getMark(date);
    if (!mark) return null;
    const weekday = getWeekday(date);
    const joinsPrevious = mark.isBand && weekday > 1 && getMark(shiftDate(date, -1)) === mark;
    const joinsNext = mark.isBand && weekday < 7 && getMark(shiftDate(date, 1)) === mark;
    return (
      <View
        className={cn(
          'absolute h-9',
          joinsPrevious ? 'left-0' : 'left-1/2 -ml-4.5 rounded-l-[18px]',
          joinsNext ? 'right-0' : 'right-1/2 -mr-4.5 rounded-r-[18px]',
          mark.className,
        )}
      />
    );
  }

  function renderDay(date: string) {
    const mark = getMark(date);
    const isLogged = findDay(date) !== undefined;
    const isPeriodDay = mark === MARKS.period;
    const description = [formatDate(date, 'd MMMM'), mark?.label, isLogged && 'logged'];
    return (
      <Touchable
        aria-label={description.filter(Boolean).join(', ')}
        disabled={date > today}
        onPress={() => navigation.navigate('CycleDay', { date })}
        className="h-11 w-full items-center justify-center opacity-100"
      >
        {renderMark(date)}
        {date === today && (
          <View className="absolute size-9 rounded-full border-2 border-foreground" />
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
        {isLogged && !isPeriodDay && (
          <View className={cn('absolute bottom-2', LOGGED_DOT_CLASS_NAME)} />
        )}
      </Touchable>
    );
  }

  const shownMarks = cycle ? Object.values(MARKS) : [MARKS.period];
  return (
    <Card>
      <MonthCalendar month={month} onMonthChange={setMonth} renderDay={renderDay} />
      <View className="flex-row flex-wrap gap-x-4 gap-y-1.5 border-separator border-t pt-3">
        {shownMarks.map(({ label, className }) => (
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
      <View className="w-3.5 items-center">
        <View className={className} />
      </View>
      <Text variant="caption" className="shrink">
        {label}
      </Text>
    </View>
  );
}
