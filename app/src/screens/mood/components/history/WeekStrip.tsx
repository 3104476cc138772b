import { View } from 'react-native';

import { listDailyMeans } from '@/lib/mood/statistics';
import { shiftDate } from '@/lib/time/calendar';

import { useMoodDays } from '../../hooks/useMoodEntries';
import { DayButton } from './DayButton';

interface WeekStripProps {
  weekStart: string;
  highlightedDate: string;
}

/** The faces of one week, each of which opens its day. */
export function WeekStrip({ weekStart, highlightedDate }: WeekStripProps) {
  const weekEnd = shiftDate(weekStart, 6);
  const days = useMoodDays(weekStart, weekEnd);
  return (
    <View className="-mx-1 flex-row">
      {listDailyMeans(days, weekStart, weekEnd).map(({ date, mean }) => (
        <View key={date} className="flex-1">
          <DayButton
            date={date}
            mean={mean}
            labelPattern="EEE"
            isHighlighted={date === highlightedDate}
          />
        </View>
      ))}
    </View>
  );
}
