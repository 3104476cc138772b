import { useMemo } from 'react';

import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { LineChart } from '@/components/charts/LineChart';
import { computeAxisScale } from '@/lib/charts/axis-scale';
import { formatTotalDistance, type PaceFormat } from '@/lib/movement/format';
import { sampleAltitudes } from '@/lib/movement/route-profiles';
import { formatInteger } from '@/lib/numbers/format';
import {
  convertElevation,
  formatDistance,
  formatElevation,
  getElevationUnitLabel,
} from '@/lib/run/format';
import type { Route } from '@/lib/run/route';
import type { Split } from '@/lib/run/splits';
import type { RunSummary } from '@/lib/run/summary';
import type { Units } from '@/lib/run/units';
import { useProfile } from '@/stores/profile';

const MIN_SAMPLE_COUNT = 4;
// A stretch that is slower still is drawn at this multiple of the average, to keep the axis useful.
const MAX_PACE_MULTIPLE = 2;
// A narrower axis would draw flat ground as hills.
const MIN_ALTITUDE_RANGE_METERS = 20;

function listColumns(series: Split[], units: Units, describeSample: (index: number) => string) {
  const lastIndex = series.length - 1;
  const labelledIndexes = [0, Math.floor(lastIndex / 2), lastIndex];
  return series.map(({ endMeters }, index) => ({
    axisLabel: labelledIndexes.includes(index)
      ? formatTotalDistance(index === 0 ? 0 : endMeters, units)
      : undefined,
    detail: `${formatDistance(endMeters, units)} · ${describeSample(index)}`,
  }));
}

/** Renders nothing for a very short route. */
export function PaceCard({ summary, paceFormat }: { summary: RunSummary; paceFormat: PaceFormat }) {
  const { units } = useProfile();
  const { paceSeries, averagePace } = summary;
  if (paceSeries.length < MIN_SAMPLE_COUNT || averagePace === null) return null;
  const slowestShownPace = averagePace * MAX_PACE_MULTIPLE;
  const paces = paceSeries.map(({ pace }) => Math.min(pace ?? Infinity, slowestShownPace));
  const describePace = (pace: number | null) => `${paceFormat.formatPace(pace)} ${paceFormat.unit}`;
  const subtitle = `Average ${describePace(averagePace)} · Fastest ${describePace(Math.min(...paces))}`;
  return (
    <Card>
      <CardHeader title={paceFormat.label} subtitle={subtitle} />
      <LineChart
        summary={`${paceFormat.label} over the distance. ${subtitle}`}
        formatAxisValue={paceFormat.formatChartValue}
        columns={listColumns(paceSeries, units, (index) =>
          describePace(paceSeries[index]?.pace ?? null),
        )}
        series={[{ color: 'movement', isArea: true, values: paces.map(paceFormat.toChartValue) }]}
      />
    </Card>
  );
}

/** Renders nothing when altitude is unknown. */
export function ElevationCard({ route, summary }: { route: Route; summary: RunSummary }) {
  const { units } = useProfile();
  const { paceSeries, elevationGainMeters } = summary;
  const altitudes = useMemo(() => {
    const distances = paceSeries.map(({ endMeters }) => endMeters);
    return sampleAltitudes(route, distances);
  }, [route, paceSeries]);
  if (!altitudes || altitudes.length < MIN_SAMPLE_COUNT || elevationGainMeters === null) {
    return null;
  }
  const values = altitudes.map((meters) => convertElevation(meters, units));
  const minimumTop = convertElevation(Math.min(...altitudes) + MIN_ALTITUDE_RANGE_METERS, units);
  const gain = formatElevation(elevationGainMeters, units);
  const subtitle = `Gain ${gain} · Highest ${formatElevation(Math.max(...altitudes), units)}`;
  return (
    <Card>
      <CardHeader title="Elevation" subtitle={subtitle} />
      <LineChart
        summary={`Elevation over the distance. ${subtitle}`}
        height={84}
        scale={computeAxisScale([...values, minimumTop])}
        formatAxisValue={(value) => `${formatInteger(value)} ${getElevationUnitLabel(units)}`}
        columns={listColumns(paceSeries, units, (index) =>
          formatElevation(altitudes[index] ?? 0, units),
        )}
        series={[{ color: 'movement', isArea: true, values }]}
      />
    </Card>
  );
}
