import { View } from 'react-native';

import { LineChart } from '@/components/charts/LineChart';
import { Figure } from '@/components/Figure';
import { getMoodColor } from '@/components/mood/mood-scores';
import { MoodFace } from '@/components/mood/MoodFace';
import { getDateAxisLabels } from '@/lib/charts/date-labels';
import type { MoodDay } from '@/lib/mood/entry';
import { averageMoodDays, listDailyMeans, listWeeklyMeans } from '@/lib/mood/statistics';
import { formatCount } from '@/lib/numbers/format';
import { shiftDate } from '@/lib/time/calendar';
import { formatDate, formatRelativeDate } from '@/lib/time/format';
import { useToday } from '@/stores/clock';

import { describeRange } from '../../mood-ranges';
import { MOOD_SCALE } from './mood-scale';

/** A longer period has one point per week. */
const MAX_DAILY_POINT_COUNT = 30;

interface MoodChartProps {
  /** The logged days among the last `dayCount`. */
  days: MoodDay[];
  dayCount: number;
}

export function MoodChart({ days, dayCount }: MoodChartProps) {
  const today = useToday();
  const { mean } = averageMoodDays(days);
  const period = `last ${describeRange(dayCount)}`;
  if (mean === null) return <Figure value="No check-ins" caption={`In the ${period}`} />;

  const isWeekly = dayCount > MAX_DAILY_POINT_COUNT;
  const listMeans = isWeekly ? listWeeklyMeans : listDailyMeans;
  const points = listMeans(days, shiftDate(today, 1 - dayCount), today);
  const axisLabels = getDateAxisLabels(
    points.map(({ date }) => date),
    today,
  );
  const describeDate = (date: string) =>
    isWeekly ? `Week of ${formatDate(date, 'd MMM yyyy')}` : formatRelativeDate(date, today);
  const loggedDays = `${formatCount(days.length, 'day')} logged`;
  return (
    <>
      <View className="flex-row items-center justify-between gap-3">
        <Figure
          value={mean.toFixed(1)}
          unit="average"
          caption={`Last ${describeRange(dayCount)}${isWeekly ? ', by week' : ''} · ${loggedDays}`}
        />
        <MoodFace score={mean} size={44} />
      </View>
      <LineChart
        key={dayCount}
        summary={`${isWeekly ? 'Weekly' : 'Daily'} mood over the ${period}: ${mean.toFixed(1)} of 5 on average, ${loggedDays}`}
        height={132}
        scale={MOOD_SCALE}
        renderAxisValue={(score) => <MoodFace score={score} size={18} />}
        columns={points.map((point, index) => ({
          axisLabel: axisLabels[index],
          detail: `${describeDate(point.date)} · ${point.mean?.toFixed(1) ?? 'No check-in'}`,
        }))}
        series={[
          {
            color: 'muted',
            values: points.map((point) => point.mean),
            pointColors: points.map((point) => getMoodColor(point.mean ?? mean)),
          },
        ]}
      />
    </>
  );
}
