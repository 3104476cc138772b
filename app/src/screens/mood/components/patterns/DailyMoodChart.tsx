import { View } from 'react-native';

import { LineChart, type LineSeries } from '@/components/charts/LineChart';
import { Figure } from '@/components/Figure';
import { getMoodColor } from '@/components/mood/mood-scores';
import { MoodFace } from '@/components/mood/MoodFace';
import { Text } from '@/components/Text';
import { getDateAxisLabels } from '@/lib/charts/date-labels';
import type { MoodDay } from '@/lib/mood/entry';
import {
  averageMoodDays,
  computeMovingAverage,
  type DailyMean,
  listDailyMeans,
} from '@/lib/mood/statistics';
import { formatCount } from '@/lib/numbers/format';
import { shiftDate } from '@/lib/time/calendar';
import { formatRelativeDate } from '@/lib/time/format';
import { useToday } from '@/stores/clock';

import { describeRange } from '../../mood-ranges';
import { MOOD_SCALE } from './mood-scale';

/** Over a longer period a line through every day hides the points, so it shows their trend. */
const MAX_CONNECTED_DAY_COUNT = 30;
/** The trend averages about a twelfth of the period. */
const TREND_RADIUS_SHARE = 1 / 24;

function buildSeries(dailyMeans: DailyMean[]): LineSeries[] {
  const days: LineSeries = {
    color: 'muted',
    values: dailyMeans.map(({ mean }) => mean),
    pointColors: dailyMeans.map(({ mean }) => (mean === null ? 'muted' : getMoodColor(mean))),
  };
  if (dailyMeans.length <= MAX_CONNECTED_DAY_COUNT) return [days];
  const radius = Math.round(dailyMeans.length * TREND_RADIUS_SHARE);
  return [
    { ...days, marks: 'points' },
    { color: 'foreground', marks: 'line', values: computeMovingAverage(dailyMeans, radius) },
  ];
}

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
        height={132}
        scale={MOOD_SCALE}
        renderAxisValue={(score) => <MoodFace score={score} size={18} />}
        columns={dailyMeans.map((day, index) => ({
          axisLabel: axisLabels[index],
          detail: `${formatRelativeDate(day.date, today)} · ${day.mean?.toFixed(1) ?? 'No check-in'}`,
        }))}
        series={buildSeries(dailyMeans)}
      />
      {dayCount > MAX_CONNECTED_DAY_COUNT && (
        <Text variant="caption">Each dot is a day. The line is their trend.</Text>
      )}
    </>
  );
}
