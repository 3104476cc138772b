import { View } from 'react-native';

import { LegendItem } from '@/components/charts/LegendItem';
import { LineChart, type LineSeries } from '@/components/charts/LineChart';
import { Figure } from '@/components/Figure';
import { useDisplayUnits } from '@/components/hooks/useVitalUnits';
import type { ColorName } from '@/components/theme/colors';
import { getDateAxisLabels } from '@/lib/charts/date-labels';
import { formatCount } from '@/lib/numbers/format';
import { formatDate, formatRelativeDate } from '@/lib/time/format';
import type { VitalReading, VitalType } from '@/lib/vitals/reading';
import {
  averageByInterval,
  type ChartPeriod,
  type ReadingInterval,
  type ReadingSummary,
} from '@/lib/vitals/statistics';
import { formatValues } from '@/lib/vitals/units';
import { useToday } from '@/stores/clock';

import { TYPE_LABELS } from '../vital-labels';

const DIASTOLIC_COLOR = 'nutrition';

interface ReadingsChartProps {
  type: VitalType;
  period: ChartPeriod & { title: string };
  readings: readonly VitalReading[];
  summary: ReadingSummary;
  height?: number;
}

/** The average of a period, above a chart with one point per interval that has a reading. */
export function ReadingsChart({ type, period, readings, summary, height }: ReadingsChartProps) {
  const today = useToday();
  const unit = useDisplayUnits()[type];
  const intervals = averageByInterval(readings, period, today);
  const axisLabels = getDateAxisLabels(
    intervals.map(({ date }) => date),
    today,
  );
  const isWeekly = period.daysPerInterval > 1;
  const averageText = formatValues(summary.average, unit);
  const countText = formatCount(summary.average.readingCount, 'reading');
  const estimateText = summary.average.hasEstimate ? ', includes estimates' : '';

  function createSeries(field: 'value1' | 'value2', color: ColorName): LineSeries {
    const values = intervals.map(({ average }) => average?.[field] ?? null);
    return { color, values: values.map((value) => (value === null ? null : value * unit.factor)) };
  }

  function describeInterval({ date, average }: ReadingInterval): string {
    const dateText = `${isWeekly ? 'Week of ' : ''}${formatRelativeDate(date, today)}`;
    if (!average) return `${dateText} · No reading`;
    const valueText = `${average.readingCount > 1 ? 'avg ' : ''}${formatValues(average, unit)}`;
    return `${dateText} · ${valueText} ${unit.label}${average.hasEstimate ? ' estimate' : ''}`;
  }

  return (
    <>
      <Figure
        value={averageText}
        unit={`${unit.label} on average`}
        caption={`${period.title} · ${countText}${estimateText}`}
      />
      <LineChart
        key={`${type} ${period.title}`}
        isContinuous
        height={height}
        summary={
          `${TYPE_LABELS[type]}. ${period.title}: ${countText}${estimateText}, from ` +
          `${formatValues(summary.lowest, unit)} to ${formatValues(summary.highest, unit)} ` +
          `${unit.label}, on average ${averageText}.`
        }
        columns={intervals.map((interval, index) => ({
          axisLabel:
            isWeekly && axisLabels[index]
              ? formatDate(interval.date, 'MMM yyyy')
              : axisLabels[index],
          detail: describeInterval(interval),
        }))}
        series={[
          createSeries('value1', 'vitals'),
          ...(type === 'bp' ? [createSeries('value2', DIASTOLIC_COLOR)] : []),
        ]}
      />
      {type === 'bp' && (
        <View className="flex-row flex-wrap justify-center gap-x-5">
          <LegendItem color="vitals" label="Systolic (top)" />
          <LegendItem color={DIASTOLIC_COLOR} label="Diastolic (bottom)" />
        </View>
      )}
    </>
  );
}
