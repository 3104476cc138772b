import { View } from 'react-native';

import { LineChart } from '@/components/charts/LineChart';
import { Figure } from '@/components/Figure';
import { getMoodColor } from '@/components/mood/mood-scores';
import { MoodFace } from '@/components/mood/MoodFace';
import { getDateAxisLabels } from '@/lib/charts/date-labels';
import type { MoodDay } from '@/lib/mood/entry';
import { averageMoodDays, listDailyMeans } from '@/lib/mood/statistics';
import { formatCount } from '@/lib/numbers/format';
import { shiftDate } from '@/lib/time/calendar';
import { formatRelativeDate } from '@/lib/time/format';
import { useToday } from '@/stores/clock';

import { describeRange } from '../../mood-ranges';
import { MOOD_SCALE } from './mood-scale';

/** Over a longer period a strong line hides the points. */
const MAX_CONNECTED_DAY_COUNT = 90;

interface DailyMoodChartProps {
  /** The logged days among the last `dayCount`. */
  days: MoodDay[];
  dayCount: number;
}

export function DailyMoodChart({ days, dayCount }: DailyMoodChartProps) {
  const today = useToday();
  const { mean } = averageMoodDays(days);
  const period = `last ${describeRange(dayCount)}`;
  if (mean === null) return <Figure value="No check-ins" caption={`In the ${period}`} />;

  const dailyMeans = listDailyMeans(days, shiftDate(today, 1 - dayCount), today);
  const axisLabels = getDateAxisLabels(
    dailyMeans.map(({ date }) => date),
    today,
  );
  const loggedDays = `${formatCount(days.length, 'day')} logged`;
  return (
    <>
      <View className="flex-row items-center justify-between gap-3">
        <Figure
          value={mean.toFixed(1)}
          unit="average"
          caption={`Last ${describeRange(dayCount)} · ${loggedDays}`}
        />
        <MoodFace score={mean} size={44} />
      </View>
      <LineChart
        summary={`Daily mood over the ${period}: ${mean.toFixed(1)} of 5 on average, ${loggedDays}`}
        scale={MOOD_SCALE}
        columns={dailyMeans.map((day, index) => ({
          axisLabel: axisLabels[index],
          detail: `${formatRelativeDate(day.date, today)} · ${day.mean?.toFixed(1) ?? 'No check-in'}`,
        }))}
        series={[
          {
            color: dayCount > MAX_CONNECTED_DAY_COUNT ? 'inset' : 'muted',
            values: dailyMeans.map((day) => day.mean),
            pointColors: dailyMeans.map((day) => getMoodColor(day.mean ?? mean)),
          },
        ]}
      />
    </>
  );
}
