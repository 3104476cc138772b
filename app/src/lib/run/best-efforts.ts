import type { Route, RouteTotals } from './route';
import { createTimeSampler, type DistanceTime } from './time-sampler';
import { DISTANCE_TOLERANCE_METERS } from './units';

export const BEST_EFFORT_DISTANCES = [
  { key: 'one_km', label: '1 km', meters: 1000 },
  { key: 'five_km', label: '5 km', meters: 5000 },
  { key: 'ten_km', label: '10 km', meters: 10_000 },
  { key: 'half_marathon', label: 'Half marathon', meters: 21_097.5 },
] as const;

export type BestEffortKey = (typeof BEST_EFFORT_DISTANCES)[number]['key'];

/** Whole seconds for each distance that a run covers. */
export type BestEfforts = Partial<Record<BestEffortKey, number | null>>;

/** Metres per second; beyond any record over 1 km, so a faster effort was not run. */
const MAX_EFFORT_SPEED = 8;

/** Returns the shortest time over `meters` among the stretches that start at one of `samples`. */
function findShortestTime(samples: readonly DistanceTime[], meters: number): number {
  const lastMeters = samples.at(-1)?.[0] ?? 0;
  const getSecondsAt = createTimeSampler(samples);
  let shortestSeconds = Infinity;
  for (const sample of samples) {
    const endMeters = sample[0] + meters;
    if (endMeters > lastMeters) break;
    shortestSeconds = Math.min(shortestSeconds, getSecondsAt(endMeters) - sample[1]);
  }
  return shortestSeconds;
}

/** Efforts use elapsed time, as a race does, so that resting between intervals sets no record. */
export function getBestEfforts(
  route: Route,
  cumulativeTotals: readonly RouteTotals[],
): BestEfforts {
  const totalMeters = cumulativeTotals.at(-1)?.distanceMeters ?? 0;
  const samples = route.map(({ t }, index): DistanceTime => [
    cumulativeTotals[index]?.distanceMeters ?? 0,
    t / 1000,
  ]);
  // The fastest stretch starts or ends at a route point; the reversed route covers the second case.
  const reversedSamples = samples
    .map(([meters, seconds]): DistanceTime => [totalMeters - meters, -seconds])
    .reverse();

  const efforts: BestEfforts = {};
  for (const { key, meters } of BEST_EFFORT_DISTANCES) {
    if (totalMeters < meters - DISTANCE_TOLERANCE_METERS) break;
    const coveredMeters = Math.min(meters, totalMeters);
    const seconds = Math.min(
      findShortestTime(samples, coveredMeters),
      findShortestTime(reversedSamples, coveredMeters),
    );
    if (seconds * MAX_EFFORT_SPEED >= meters) {
      efforts[key] = Math.round((seconds * meters) / coveredMeters);
    }
  }
  return efforts;
}

/** Returns the distances at which `efforts` beats all of `earlierEfforts`. A tie is no record. */
export function findNewRecords(
  efforts: BestEfforts,
  earlierEfforts: readonly BestEfforts[],
): BestEffortKey[] {
  return BEST_EFFORT_DISTANCES.map(({ key }) => key).filter((key) => {
    const seconds = efforts[key];
    return (
      typeof seconds === 'number' &&
      earlierEfforts.every((earlier) => seconds < (earlier[key] ?? Infinity))
    );
  });
}
