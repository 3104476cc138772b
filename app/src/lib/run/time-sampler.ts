import { interpolateNumber } from './geometry';

/** A distance from the start of a route and a time at which it was reached. */
export type DistanceTime = readonly [meters: number, seconds: number];

/**
 * Returns a function from a distance to the earliest time at which `samples` reach it, or to their
 * last time for a distance beyond them. It must be called with non-decreasing distances.
 */
export function createTimeSampler(samples: readonly DistanceTime[]): (meters: number) => number {
  let index = 0;
  return (meters) => {
    let to = samples[index];
    while (to && to[0] < meters) to = samples[++index];
    const from = samples[index - 1];
    if (!from || !to) return (from ?? to)?.[1] ?? 0;
    return interpolateNumber(from[1], to[1], (meters - from[0]) / (to[0] - from[0]));
  };
}
