import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { getMoodColor, getMoodLabel, MOOD_SCORES } from '@/components/mood/mood-scores';
import { MoodFace } from '@/components/mood/MoodFace';
import { PeriodHeader } from '@/components/PeriodHeader';
import { Text } from '@/components/Text';
import { useColors } from '@/components/theme/colors';
import { Touchable } from '@/components/Touchable';
import { type MoodDay, selectMoodDays } from '@/lib/mood/entry';
import { averageMoodDays, listDailyMeans } from '@/lib/mood/statistics';
import { formatCount } from '@/lib/numbers/format';
import { getMonthRange, shiftMonth } from '@/lib/time/calendar';
import { formatDate } from '@/lib/time/format';
import { useToday } from '@/stores/clock';

import { useMoodDays } from '../../hooks/useMoodEntries';

const PIXEL_HEIGHT = 11;
const PIXEL_GAP = 2;
const MONTH_LABEL_HEIGHT = 20;
const LABELLED_DAYS = [1, 5, 10, 15, 20, 25, 30];

export function YearInPixels({ onSelectMonth }: { onSelectMonth: (month: string) => void }) {
  const today = useToday();
  const currentYear = Number(today.slice(0, 4));
  const [year, setYear] = useState(currentYear);
  const days = useMoodDays(`${year}-01-01`, `${year}-12-31`);
  const months = Array.from({ length: 12 }, (_, index) => shiftMonth(`${year}-01`, index));
  return (
    <Card>
      <PeriodHeader
        title={`${year} in pixels`}
        unit="year"
        isLatest={year >= currentYear}
        onShift={(yearCount) => setYear(year + yearCount)}
      />
      <View className="flex-row gap-0.75">
        <DayAxis />
        {months.map((month) => (
          <MonthColumn
            key={month}
            month={month}
            days={days}
            isFuture={month > today}
            onPress={() => onSelectMonth(month)}
          />
        ))}
      </View>
      <View className="-mx-2 flex-row flex-wrap justify-around gap-1">
        {MOOD_SCORES.map((score) => (
          <View key={score} className="flex-row items-center gap-0.75">
            <MoodFace score={score} size={16} />
            <Text maxFontSizeMultiplier={1.3} className="text-muted text-xs">
              {getMoodLabel(score)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

function DayAxis() {
  return (
    <View aria-hidden className="w-5">
      {LABELLED_DAYS.map((day) => (
        <Text
          key={day}
          allowFontScaling={false}
          className="absolute text-muted text-xs tabular-nums leading-3"
          style={{ top: MONTH_LABEL_HEIGHT + (day - 1) * (PIXEL_HEIGHT + PIXEL_GAP) }}
        >
          {day}
        </Text>
      ))}
    </View>
  );
}

interface MonthColumnProps {
  month: string;
  /** The logged days of the whole year. */
  days: MoodDay[];
  isFuture: boolean;
  onPress: () => void;
}

function MonthColumn({ month, days, isFuture, onPress }: MonthColumnProps) {
  const getColor = useColors(['inset', ...MOOD_SCORES.map(getMoodColor)]);
  const { fromDate, toDate } = getMonthRange(month);
  const monthDays = selectMoodDays(days, fromDate, toDate);
  const { mean, dayCount } = averageMoodDays(monthDays);
  const summary =
    mean === null
      ? 'no check-ins'
      : `${mean.toFixed(1)} average over ${formatCount(dayCount, 'day')}`;
  return (
    <Touchable
      aria-label={`${formatDate(month, 'MMMM yyyy')}, ${summary}`}
      disabled={isFuture}
      onPress={onPress}
      className="flex-1"
    >
      <Text
        allowFontScaling={false}
        className="text-center text-muted text-xs"
        style={{ height: MONTH_LABEL_HEIGHT }}
      >
        {formatDate(month, 'MMMMM')}
      </Text>
      {listDailyMeans(monthDays, fromDate, toDate).map((day) => (
        <View
          key={day.date}
          style={{
            height: PIXEL_HEIGHT,
            marginBottom: PIXEL_GAP,
            borderRadius: PIXEL_HEIGHT / 3,
            backgroundColor: getColor(day.mean === null ? 'inset' : getMoodColor(day.mean)),
          }}
        />
      ))}
    </Touchable>
  );
}
