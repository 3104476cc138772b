import { useRef, useState } from 'react';
import { ScrollView } from 'react-native';

import { Card } from '@/components/Card';
import { MonthCalendar } from '@/components/MonthCalendar';
import { Text } from '@/components/Text';
import { averageMoodDays } from '@/lib/mood/statistics';
import { formatCount } from '@/lib/numbers/format';
import { getMonth, getMonthRange } from '@/lib/time/calendar';
import { useToday } from '@/stores/clock';

import { useMoodDays } from '../../hooks/useMoodEntries';
import { DayButton } from './DayButton';
import { YearInPixels } from './YearInPixels';

export function CalendarTab() {
  const today = useToday();
  const scrollRef = useRef<ScrollView>(null);
  const [month, setMonth] = useState(getMonth(today));
  const { fromDate, toDate } = getMonthRange(month);
  const days = useMoodDays(fromDate, toDate);
  const moodByDate = new Map(days.map((day) => [day.date, day.mood]));
  const { mean } = averageMoodDays(days);

  function showMonth(nextMonth: string) {
    setMonth(nextMonth);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <ScrollView
      ref={scrollRef}
      showsVerticalScrollIndicator={false}
      contentContainerClassName="gap-3 px-4 pb-2"
    >
      <Card>
        <MonthCalendar
          month={month}
          maximumMonth={getMonth(today)}
          onMonthChange={setMonth}
          renderDay={(date) => (
            <DayButton
              date={date}
              isHighlighted={date === today}
              mean={moodByDate.get(date) ?? null}
              labelPattern="d"
            />
          )}
        />
        <Text variant="caption" className="text-center">
          {mean === null
            ? 'No check-ins this month. Tap a day to add one.'
            : `${mean.toFixed(1)} average · ${formatCount(days.length, 'day')} logged`}
        </Text>
      </Card>
      <YearInPixels onSelectMonth={showMonth} />
    </ScrollView>
  );
}
