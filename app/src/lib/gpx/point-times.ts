import { createTimeSampler, type DistanceTime } from '../run/time-sampler';

/** Replaces by null each time that runs backwards, or that is alone in running ahead. */
export function removeUnorderedTimes(times: readonly (number | null)[]): (number | null)[] {
  let latestTime = -Infinity;
  return times.map((time, index) => {
    if (time === null || time < latestTime) return null;
    const isAhead = [times[index + 1], times[index + 2]].every(
      (next) => typeof next === 'number' && next >= latestTime && next < time,
    );
    if (isAhead) return null;
    latestTime = time;
    return time;
  });
}

/**
 * Estimates each null of `times` from `distances`: between its neighbours, or beyond the first and
 * last known time at their average speed. Returns null when the known times span no movement.
 */
export function fillMissingTimes(
  times: readonly (number | null)[],
  distances: readonly number[],
): number[] | null {
  const samples = times.flatMap((time, index): DistanceTime[] =>
    time === null ? [] : [[distances[index] ?? 0, time / 1000]],
  );
  const [firstMeters, firstSeconds] = samples[0] ?? [0, 0];
  const [lastMeters, lastSeconds] = samples.at(-1) ?? [0, 0];
  if (lastSeconds <= firstSeconds || lastMeters <= firstMeters) return null;

  const secondsPerMeter = (lastSeconds - firstSeconds) / (lastMeters - firstMeters);
  const getSecondsAt = createTimeSampler(samples);
  let latestTime = -Infinity;
  return distances.map((meters, index) => {
    const outsideMeters = Math.min(0, meters - firstMeters) + Math.max(0, meters - lastMeters);
    const time = times[index] ?? (getSecondsAt(meters) + outsideMeters * secondsPerMeter) * 1000;
    latestTime = Math.max(latestTime, time);
    return latestTime;
  });
}
