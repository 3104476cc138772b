import { getCumulativeTotals, trimRoute, type Route } from '../run/route';
import { createTimeSampler, type DistanceTime } from '../run/time-sampler';

/** Returns the altitude at each of the ascending `distances`, or null when altitude is unknown. */
export function sampleAltitudes(route: Route, distances: readonly number[]): number[] | null {
  const totals = getCumulativeTotals(route);
  const samples = route.flatMap(({ alt }, index): DistanceTime[] =>
    typeof alt === 'number' ? [[totals[index]?.distanceMeters ?? 0, alt]] : [],
  );
  return samples.length < 2 ? null : distances.map(createTimeSampler(samples));
}

/** Returns the mean speed, in metres per second, of `intervalCount` equal parts of the duration. */
export function sampleSpeeds(route: Route, intervalCount: number): number[] {
  const totals = getCumulativeTotals(route);
  const startTime = route[0]?.t ?? 0;
  const intervalMs = ((route.at(-1)?.t ?? 0) - startTime) / intervalCount;
  const getMetersAt = createTimeSampler(
    route.map(({ t }, index) => [t - startTime, totals[index]?.distanceMeters ?? 0]),
  );
  return Array.from({ length: intervalCount }, (_, index) => {
    const startMeters = getMetersAt(index * intervalMs);
    return ((getMetersAt((index + 1) * intervalMs) - startMeters) / intervalMs) * 1000 || 0;
  });
}

/** Returns the part of `route` between two offsets from its start, in seconds. */
export function trimToOffsets(route: Route, startSeconds: number, endSeconds: number): Route {
  const firstTime = route[0]?.t ?? 0;
  return trimRoute(route, {
    startTime: firstTime + startSeconds * 1000,
    endTime: firstTime + endSeconds * 1000,
  });
}
