import { getCumulativeTotals, joinSegments, type RoutePoint } from '../run/route';
import { summarizeRoute, type RunSummary } from '../run/summary';
import type { Units } from '../run/units';
import { cleanSegments } from './clean-segments';
import { GpxError } from './errors';
import { getImportedWorkoutId, type WorkoutSpan } from './identity';
import type { GpxPoint, ParsedGpx } from './parse-gpx';
import { fillMissingTimes, removeUnorderedTimes } from './point-times';

/** Above this fraction of estimated times, the paces describe the estimate rather than the run. */
const MAX_ESTIMATED_TIME_FRACTION = 0.1;

const ACTIVITY_PATTERNS = [
  // Strava writes numbers: 9 run, 10 walk, 4 hike, 1 ride.
  ['run', /run|jog|^9$/i],
  ['walk', /walk|^10$/i],
  ['hike', /hik|trek|^4$/i],
  ['ride', /rid|bik|cycl|^1$/i],
] as const;

export type GpxActivity = (typeof ACTIVITY_PATTERNS)[number][0];

/** What the member enters for a file without times. */
export interface GpxTiming {
  /** Epoch milliseconds. */
  startTime: number;
  durationSeconds: number;
}

export interface ImportedWorkout extends WorkoutSpan {
  name: string | null;
  /** Null when the file does not state a known type. */
  activity: GpxActivity | null;
  route: RoutePoint[];
  summary: RunSummary;
  /** When true, splits and best efforts are not measurements, and set no record. */
  hasEstimatedTimes: boolean;
}

function spreadDuration(distances: number[], timing: GpxTiming | undefined): number[] {
  if (!timing || !Number.isFinite(timing.startTime) || !(timing.durationSeconds > 0)) {
    throw new GpxError('timing_required');
  }
  const millisecondsPerMeter = (timing.durationSeconds * 1000) / (distances.at(-1) ?? 1);
  return distances.map((meters) => timing.startTime + meters * millisecondsPerMeter);
}

function joinWithoutTimes(segments: GpxPoint[][]): RoutePoint[] {
  return joinSegments(segments.map((points) => points.map((point) => ({ ...point, t: 0 }))));
}

/** Returns the route that `importGpx` would store, with 0 for every time. */
export function getUntimedRoute(gpx: ParsedGpx): RoutePoint[] {
  return joinWithoutTimes(cleanSegments(gpx.segments));
}

/**
 * Turns a parsed file into a workout. For a file without usable times it throws the `GpxError`
 * `timing_required`, unless it is given `timing`, which it otherwise ignores.
 */
export function importGpx(gpx: ParsedGpx, units: Units, timing?: GpxTiming): ImportedWorkout {
  const segments = cleanSegments(gpx.segments);
  const path = joinWithoutTimes(segments);
  const distances = getCumulativeTotals(path).map(({ distanceMeters }) => distanceMeters);
  if (!distances.at(-1)) throw new GpxError('no_track');

  const knownTimes = removeUnorderedTimes(segments.flat().map(({ t }) => t));
  const filledTimes = fillMissingTimes(knownTimes, distances);
  const times = filledTimes ?? spreadDuration(distances, timing);
  const route = path.map((point, index) => ({ ...point, t: Math.round(times[index] ?? 0) }));
  const estimatedCount = filledTimes ? knownTimes.filter((t) => t === null).length : route.length;

  return {
    id: getImportedWorkoutId(route, gpx.workoutId),
    startTime: route[0]?.t ?? 0,
    endTime: route.at(-1)?.t ?? 0,
    name: gpx.name,
    activity: ACTIVITY_PATTERNS.find(([, pattern]) => pattern.test(gpx.type ?? ''))?.[0] ?? null,
    route,
    summary: summarizeRoute(route, units),
    hasEstimatedTimes: estimatedCount > route.length * MAX_ESTIMATED_TIME_FRACTION,
  };
}
