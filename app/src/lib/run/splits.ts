import { getPace } from './pace';
import { ZERO_TOTALS, type RouteTotals } from './route';
import { createTimeSampler } from './time-sampler';
import { DISTANCE_TOLERANCE_METERS, METERS_PER_DISTANCE_UNIT, type Units } from './units';

const MAX_PACE_SAMPLE_COUNT = 60;
/** Over a shorter stretch, position noise dominates the pace. */
const MIN_PACE_SAMPLE_METERS = 100;

export interface Split extends RouteTotals {
  /** Distance from the start of the run to the end of this split. */
  endMeters: number;
  /** Seconds per kilometre; null when the split has no moving time. */
  pace: number | null;
  /** True for a last split that is shorter than the others. */
  isPartial: boolean;
}

/** The splits sum to the last of `cumulativeTotals`: a negligible remainder joins the last one. */
function divideByDistance(cumulativeTotals: readonly RouteTotals[], splitMeters: number): Split[] {
  const total = cumulativeTotals.at(-1) ?? ZERO_TOTALS;
  const splitCount = Math.ceil((total.distanceMeters - DISTANCE_TOLERANCE_METERS) / splitMeters);
  const getSecondsAt = createTimeSampler(
    cumulativeTotals.map(({ distanceMeters, movingSeconds }) => [distanceMeters, movingSeconds]),
  );
  return Array.from({ length: splitCount }, (_, index) => {
    const startMeters = index * splitMeters;
    const endMeters = index === splitCount - 1 ? total.distanceMeters : (index + 1) * splitMeters;
    const startSeconds = getSecondsAt(startMeters);
    const totals = {
      distanceMeters: endMeters - startMeters,
      movingSeconds: getSecondsAt(endMeters) - startSeconds,
    };
    const isPartial = totals.distanceMeters < splitMeters - DISTANCE_TOLERANCE_METERS;
    return { ...totals, endMeters, pace: getPace(totals), isPartial };
  });
}

/** Returns one split per kilometre or mile. */
export function getSplits(cumulativeTotals: readonly RouteTotals[], units: Units): Split[] {
  return divideByDistance(cumulativeTotals, METERS_PER_DISTANCE_UNIT[units]);
}

/** Returns at most 60 splits of equal length, for a chart of pace over distance. */
export function getPaceSeries(cumulativeTotals: readonly RouteTotals[]): Split[] {
  const { distanceMeters } = cumulativeTotals.at(-1) ?? ZERO_TOTALS;
  const sampleCount = Math.min(
    MAX_PACE_SAMPLE_COUNT,
    Math.floor(distanceMeters / MIN_PACE_SAMPLE_METERS),
  );
  return sampleCount === 0 ? [] : divideByDistance(cumulativeTotals, distanceMeters / sampleCount);
}
