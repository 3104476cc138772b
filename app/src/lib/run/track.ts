import {
  createSegmentFilter,
  filterFix,
  getPendingPoints,
  type SegmentFilter,
} from './filter/segment-filter';
import { isFixExpired, isUsableFix, type Fix } from './fix';
import { getPace } from './pace';
import {
  addStep,
  getRouteTotals,
  toRoutePoint,
  ZERO_TOTALS,
  type RoutePoint,
  type RouteTotals,
} from './route';

/** Limits the filter's windows to 2 fixes a second, whatever the provider delivers. */
const MIN_FIX_INTERVAL_MS = 500;
const CURRENT_PACE_WINDOW_MS = 20_000;
const MIN_CURRENT_PACE_METERS = 10;

/** A run being recorded. The functions below mutate it; the same calls always rebuild the same track. */
export interface Track {
  /** Append-only route points that later fixes cannot change. */
  settledPoints: RoutePoint[];
  settledTotals: RouteTotals;
  /** Null while paused. */
  filter: SegmentFilter | null;
  /** A fix with an earlier `t` is cached, repeated or out of order. */
  minFixTime: number;
}

export interface LiveStats extends RouteTotals {
  /** Seconds per kilometre; null without a distance. */
  averagePace: number | null;
  /** Seconds per kilometre; null while paused, stationary or without a signal. */
  currentPace: number | null;
  /** True while the runner stands still: the signal for auto-pause. */
  isStationary: boolean;
  /** The latest accepted fix of the current segment. */
  position: Fix | null;
  /** The provisional end of the route, which follows `Track.settledPoints`. */
  pendingPoints: RoutePoint[];
}

/** Returns a paused track; `startSegment` starts it. */
export function createTrack(): Track {
  return { settledPoints: [], settledTotals: ZERO_TOTALS, filter: null, minFixTime: -Infinity };
}

function settlePoints(track: Track, points: RoutePoint[]): void {
  for (const point of points) {
    const previous = track.settledPoints.at(-1);
    track.settledTotals = addStep(track.settledTotals, previous, point);
    track.settledPoints.push(point);
  }
}

function getTrackPendingPoints({ filter }: Track): RoutePoint[] {
  return filter ? getPendingPoints(filter) : [];
}

/** Pauses `track`. Fixes are ignored until the next `startSegment`. */
export function endSegment(track: Track): void {
  settlePoints(track, getTrackPendingPoints(track));
  track.filter = null;
}

/** Starts or resumes `track`. Fixes from before `startTime` (epoch milliseconds) are ignored. */
export function startSegment(track: Track, startTime = -Infinity): void {
  endSegment(track);
  track.filter = createSegmentFilter();
  track.minFixTime = startTime;
}

/** Adds a batch of `fixes` in any order, at a constant cost per fix. */
export function addFixes(track: Track, fixes: readonly Fix[]): void {
  const { filter } = track;
  if (!filter) return;
  for (const fix of fixes.filter(isUsableFix).sort((first, second) => first.t - second.t)) {
    if (fix.t < track.minFixTime) continue;
    track.minFixTime = fix.t + MIN_FIX_INTERVAL_MS;
    settlePoints(track, filterFix(filter, fix));
  }
}

/** Returns the route to store. Its summary has exactly the totals of `getLiveStats`. */
export function getRoute(track: Track): RoutePoint[] {
  const points = [...track.settledPoints, ...getTrackPendingPoints(track)];
  return points.map((point, index) => (index === 0 ? toRoutePoint(point) : point));
}

function getCurrentPace(
  settledPoints: RoutePoint[],
  pendingPoints: RoutePoint[],
  latestTime: number,
): number | null {
  const windowStartIndex = settledPoints.findLastIndex(
    ({ t }) => t <= latestTime - CURRENT_PACE_WINDOW_MS,
  );
  const recentPoints = [...settledPoints.slice(Math.max(0, windowStartIndex)), ...pendingPoints];
  const totals = getRouteTotals(recentPoints);
  return totals.distanceMeters >= MIN_CURRENT_PACE_METERS ? getPace(totals) : null;
}

/** Returns the figures at `now` (epoch milliseconds), at a cost that does not grow with the run. */
export function getLiveStats(track: Track, now: number): LiveStats {
  const { settledPoints, settledTotals, filter } = track;
  const pendingPoints = getTrackPendingPoints(track);
  const totals = pendingPoints.reduce(
    (sum, point, index) => addStep(sum, pendingPoints[index - 1] ?? settledPoints.at(-1), point),
    settledTotals,
  );
  const position = filter?.gate.lastAccepted ?? null;
  const hasSignal = position !== null && !isFixExpired(position, now);
  const isStationary = hasSignal && Boolean(filter?.stopDetector.stop);
  return {
    ...totals,
    averagePace: getPace(totals),
    currentPace:
      hasSignal && !isStationary ? getCurrentPace(settledPoints, pendingPoints, position.t) : null,
    isStationary,
    position,
    pendingPoints,
  };
}
