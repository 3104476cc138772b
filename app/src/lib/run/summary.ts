import { getElevationGain } from './elevation';
import { getPace } from './pace';
import { getCumulativeTotals, ZERO_TOTALS, type Route, type RouteTotals } from './route';
import { getPaceSeries, getSplits, type Split } from './splits';
import type { Units } from './units';

export interface RunSummary extends RouteTotals {
  /** From the first route point to the last, pauses included. */
  elapsedSeconds: number;
  /** Moving seconds per kilometre; null without a distance. */
  averagePace: number | null;
  elevationGainMeters: number | null;
  splits: Split[];
  paceSeries: Split[];
}

/** `units` sets only the length of the splits. */
export function summarizeRoute(route: Route, units: Units): RunSummary {
  const cumulativeTotals = getCumulativeTotals(route);
  const totals = cumulativeTotals.at(-1) ?? ZERO_TOTALS;
  return {
    ...totals,
    elapsedSeconds: ((route.at(-1)?.t ?? 0) - (route[0]?.t ?? 0)) / 1000,
    averagePace: getPace(totals),
    elevationGainMeters: getElevationGain(route),
    splits: getSplits(cumulativeTotals, units),
    paceSeries: getPaceSeries(cumulativeTotals),
  };
}
