import { View } from 'react-native';

import { ChartFrame } from '@/components/charts/ChartFrame';
import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { getDateAxisLabels } from '@/lib/charts/date-labels';
import { formatCount } from '@/lib/numbers/format';
import {
  formatHours,
  getBedTime,
  getDurationMinutes,
  getWakeDate,
  getWakeTime,
} from '@/lib/sleep/entry';
import { computeClockScale, computeNightSpans } from '@/lib/sleep/night-spans';
import type { SleepDay, SleepSummary } from '@/lib/sleep/statistics';
import { formatDate } from '@/lib/time/format';
import { useToday } from '@/stores/clock';

import { useHourFormat } from '../hooks/useHourFormat';

const MAXIMUM_BAR_WIDTH = 18;
const BAR_SHARE_OF_COLUMN = 0.6;

interface NightsChartProps {
  dates: string[];
  /** At least one. */
  days: SleepDay[];
  summary: SleepSummary;
  height: number;
}

/** One bar per night, from bedtime at the top to waking at the bottom. */
export function NightsChart({ dates, days, summary, height }: NightsChartProps) {
  const today = useToday();
  const formatTime = useTimeFormat();
  const formatHour = useHourFormat();
  const spans = computeNightSpans(days.map((day) => day.mainEntry));
  const scale = computeClockScale(spans);
  const pointsPerMinute = height / (scale.maximum - scale.minimum);
  const axisLabels = getDateAxisLabels(dates, today);

  function describeNight(date: string): string {
    const entry = days.find((day) => day.date === date)?.mainEntry;
    if (!entry) return 'Not logged';
    const times = `${formatTime(getBedTime(entry))}–${formatTime(getWakeTime(entry))}`;
    return `${times} · ${formatHours(getDurationMinutes(entry))} h`;
  }

  return (
    <ChartFrame
      height={height}
      summary={
        `Sleep over the last ${dates.length} days. ${formatCount(summary.dayCount, 'night')} ` +
        `logged, on average from ${formatTime(summary.meanBedTime)} ` +
        `to ${formatTime(summary.meanWakeTime)}.`
      }
      // The frame's axis ascends upwards, so time is negated to run downwards.
      scale={{
        minimum: -scale.maximum,
        maximum: -scale.minimum,
        ticks: scale.ticks.map((tick) => -tick).reverse(),
      }}
      formatAxisValue={(tick) => formatHour(-tick)}
      columns={dates.map((date, index) => ({
        axisLabel: axisLabels[index],
        detail: `${formatDate(date, 'd MMM')} · ${describeNight(date)}`,
      }))}
      renderPlot={({ width }) => {
        const columnWidth = width / dates.length;
        const barWidth = Math.min(MAXIMUM_BAR_WIDTH, columnWidth * BAR_SHARE_OF_COLUMN);
        return spans.map(({ entry, start, end }, index) => (
          <View
            key={entry.wake_at}
            className="absolute rounded-full bg-sleep"
            style={{
              left: (dates.indexOf(getWakeDate(entry)) + 0.5) * columnWidth - barWidth / 2,
              top: (start - scale.minimum) * pointsPerMinute,
              width: barWidth,
              height: Math.max(2, (end - start) * pointsPerMinute),
              opacity: index === spans.length - 1 ? 1 : 0.65,
            }}
          />
        ));
      }}
    />
  );
}
