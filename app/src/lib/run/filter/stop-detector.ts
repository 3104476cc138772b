import { getSecondsBetween, isCorrection } from '../fix';
import { getDistance, interpolateCoordinate, type Coordinate } from '../geometry';
import type { SmoothedFix } from './smoother';

/** The runner has stopped after staying within the stop radius for this long. */
const STOP_SECONDS = 10;
const MIN_STOP_RADIUS_METERS = 4.5;
const MAX_STOP_RADIUS_METERS = 7;
const STOP_RADIUS_PER_JITTER_METER = 2.5;
/** Providers understate their error, so a smaller reported accuracy is raised to this. */
const MIN_UNCERTAINTY_METERS = 7;
const UNCERTAINTY_PER_JITTER_METER = 10;
const MAX_JITTER_UNCERTAINTY_METERS = 12;
/** Weight of a stop's first position, in fixes; keeps the centre from following a departure. */
const INITIAL_CENTER_WEIGHT = 10;
const DEPARTURE_SPEED_SECONDS = 2;
const MIN_WAIT_MS = 2000;

interface Stop {
  arrival: SmoothedFix;
  /** Mean position of the fixes since `arrival`. */
  center: Coordinate;
  centerWeight: number;
}

/** Replaces the fixes of a standing runner by one position, held from arrival to departure. */
export interface StopDetector {
  /** The last `STOP_SECONDS` of fixes; while moving, these have not been released yet. */
  recentFixes: readonly SmoothedFix[];
  stop: Stop | null;
  hasMoved: boolean;
}

export interface PathPoint {
  fix: SmoothedFix;
  /** True at the ends of a stop, whose times the route must keep. */
  isRequired: boolean;
}

export function createStopDetector(): StopDetector {
  return { recentFixes: [], stop: null, hasMoved: false };
}

function createStop(arrival: SmoothedFix): Stop {
  return { arrival, center: arrival, centerWeight: INITIAL_CENTER_WEIGHT };
}

const toOptionalPoint = (fix: SmoothedFix): PathPoint => ({ fix, isRequired: false });
const toRequiredPoint = (fix: SmoothedFix): PathPoint => ({ fix, isRequired: true });

/** Returns the index of the last of `fixes` that is at least `seconds` before `latest`, or -1. */
function findIndexBefore(
  fixes: readonly SmoothedFix[],
  latest: SmoothedFix,
  seconds: number,
): number {
  return fixes.findLastIndex((fix) => getSecondsBetween(fix, latest) >= seconds);
}

/** A departure shows only once `fix` is clear of the stop, so its time is extrapolated back. */
function estimateDepartureTime(
  fixes: readonly SmoothedFix[],
  arrival: SmoothedFix,
  fix: SmoothedFix,
): number {
  const earlier = fixes[findIndexBefore(fixes, fix, DEPARTURE_SPEED_SECONDS)] ?? arrival;
  const millisecondsPerMeter = (fix.t - earlier.t) / getDistance(earlier, fix);
  return fix.t - getDistance(arrival, fix) * millisecondsPerMeter;
}

function detectDeparture(
  detector: StopDetector,
  stop: Stop,
  fix: SmoothedFix,
  jitterMeters: number,
): PathPoint[] {
  const { arrival } = stop;
  const uncertaintyMeters =
    Math.max(MIN_UNCERTAINTY_METERS, arrival.accuracy, fix.accuracy) +
    Math.min(MAX_JITTER_UNCERTAINTY_METERS, jitterMeters * UNCERTAINTY_PER_JITTER_METER);
  if (getDistance(stop.center, fix) <= uncertaintyMeters) {
    const centerWeight = stop.centerWeight + 1;
    const center = interpolateCoordinate(stop.center, fix, 1 / centerWeight);
    const isBetterStart = !detector.hasMoved && isCorrection(arrival, fix);
    detector.stop = isBetterStart ? createStop(fix) : { arrival, center, centerWeight };
    return [];
  }

  const departureTime = estimateDepartureTime(detector.recentFixes, arrival, fix);
  const stopFixes = detector.hasMoved ? [] : [arrival];
  if (departureTime - arrival.t >= MIN_WAIT_MS) stopFixes.push({ ...arrival, t: departureTime });
  detector.recentFixes = [fix];
  detector.stop = null;
  detector.hasMoved = true;
  return stopFixes.map(toRequiredPoint);
}

function detectArrival(
  detector: StopDetector,
  fix: SmoothedFix,
  jitterMeters: number,
): PathPoint[] {
  const fixes = detector.recentFixes;
  const radiusMeters = Math.min(
    MAX_STOP_RADIUS_METERS,
    MIN_STOP_RADIUS_METERS + jitterMeters * STOP_RADIUS_PER_JITTER_METER,
  );
  const hasStopped =
    getSecondsBetween(fixes[0] ?? fix, fix) >= STOP_SECONDS &&
    fixes.every((recent) => getDistance(recent, fix) <= radiusMeters);
  if (!hasStopped) return [];

  const firstNearFix = fixes.find((recent) => getDistance(recent, fix) <= radiusMeters / 2) ?? fix;
  const arrival = { ...fix, t: firstNearFix.t };
  detector.stop = createStop(arrival);
  return [toRequiredPoint(arrival)];
}

/** Returns the path points that `fix` releases. A segment starts stopped. */
export function passStopDetector(
  detector: StopDetector,
  fix: SmoothedFix,
  jitterMeters: number,
): PathPoint[] {
  const previous = detector.recentFixes.at(-1);
  if (!previous) {
    detector.recentFixes = [fix];
    detector.stop = createStop(fix);
    return [];
  }
  // A widening smoothing window can move the mean time backwards.
  if (fix.t <= previous.t) return [];

  const fixes = [...detector.recentFixes, fix];
  const expiredFixes = fixes.splice(0, findIndexBefore(fixes, fix, STOP_SECONDS));
  detector.recentFixes = fixes;
  if (detector.stop) return detectDeparture(detector, detector.stop, fix, jitterMeters);
  return [...expiredFixes.map(toOptionalPoint), ...detectArrival(detector, fix, jitterMeters)];
}

/** Returns the path points that remain if the segment ends at `lastFix`. */
export function flushStopDetector(detector: StopDetector, lastFix: SmoothedFix): PathPoint[] {
  const { stop, hasMoved, recentFixes } = detector;
  if (!hasMoved) return [];
  if (stop) return [toRequiredPoint({ ...stop.arrival, t: lastFix.t })];
  const earlierFixes = recentFixes.filter((fix) => fix.t < lastFix.t);
  return [...earlierFixes.map(toOptionalPoint), toRequiredPoint(lastFix)];
}
