import { useState } from 'react';
import { View } from 'react-native';

import { BarChart } from '@/components/charts/BarChart';
import { Figure } from '@/components/Figure';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { formatTotalDistanceValue } from '@/lib/movement/format';
import type { WeekTotals } from '@/lib/movement/totals';
import { formatInteger } from '@/lib/numbers/format';
import { getDistanceUnitLabel } from '@/lib/run/format';
import { METERS_PER_DISTANCE_UNIT, type Units } from '@/lib/run/units';
import { formatDate } from '@/lib/time/format';
import { useProfile } from '@/stores/profile';

const METRIC_OPTIONS = [
  { value: 'runMeters', label: 'Running' },
  { value: 'minutes', label: 'Active time' },
] as const;

type Metric = (typeof METRIC_OPTIONS)[number]['value'];

function getMetricFormat(metric: Metric, units: Units) {
  if (metric === 'minutes') return { unit: 'min', divisor: 1, formatValue: formatInteger };
  return {
    unit: getDistanceUnitLabel(units),
    divisor: METERS_PER_DISTANCE_UNIT[units],
    formatValue: (meters: number) => formatTotalDistanceValue(meters, units),
  };
}

function getAxisLabel(weeks: WeekTotals[], index: number): string | undefined {
  const week = weeks[index];
  if (index === weeks.length - 1) return 'Now';
  return week && index % 3 === 1 ? formatDate(week.fromDate, 'd MMM') : undefined;
}

/** The figures and chart of `weeks`, the last of which is the current one. */
export function WeeklyTotals({ weeks }: { weeks: WeekTotals[] }) {
  const { units } = useProfile();
  const [chosenMetric, setChosenMetric] = useState<Metric>('runMeters');
  const hasRuns = weeks.some(({ runMeters }) => runMeters > 0);
  const metric = hasRuns ? chosenMetric : 'minutes';
  const { unit, divisor, formatValue } = getMetricFormat(metric, units);
  const describeWeek = (week: WeekTotals) =>
    `Week of ${formatDate(week.fromDate, 'd MMM')} · ${formatValue(week[metric])} ${unit}`;
  const [currentValue = 0, previousValue = 0] = weeks.map((week) => week[metric]).reverse();
  return (
    <>
      {hasRuns && (
        <SegmentedControl
          label="Weekly total"
          options={METRIC_OPTIONS}
          value={metric}
          onChange={setChosenMetric}
        />
      )}
      <View className="flex-row gap-3">
        <Figure
          className="flex-1"
          value={formatValue(currentValue)}
          unit={unit}
          caption="This week"
        />
        <Figure
          className="flex-1"
          value={formatValue(previousValue)}
          unit={unit}
          caption="Last week"
        />
      </View>
      <BarChart
        summary={weeks.map(describeWeek).join('. ')}
        color="movement"
        formatAxisValue={(value) => `${value} ${unit}`}
        bars={weeks.map((week, index) => ({
          value: week[metric] / divisor,
          // The two weeks of the figures stand out.
          isDimmed: index < weeks.length - 2,
          axisLabel: getAxisLabel(weeks, index),
          detail: describeWeek(week),
        }))}
      />
    </>
  );
}
