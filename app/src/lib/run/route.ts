import { getSecondsBetween } from './fix';
import { getDistance, interpolateNumber, interpolateCoordinate, type Coordinate } from './geometry';

/** A route of this length fits in one sync request. */
export const MAX_ROUTE_POINT_COUNT = 100_000;
/** Metres per second; a slower step counts towards the distance but not the moving time. */
const MIN_MOVING_SPEED = 0.3;

/** One point of a workout's stored route. */
export interface RoutePoint extends Coordinate {
  /** Epoch milliseconds, never less than the previous point's. */
  t: number;
  /** Metres above sea level. */
  alt?: number | null;
  /** True on the first point after a pause; the step that leads to it is not counted. */
  segment_start?: boolean | null;
}

export type Route = readonly RoutePoint[];

export interface RouteTotals {
  distanceMeters: number;
  movingSeconds: number;
}

export const ZERO_TOTALS: RouteTotals = { distanceMeters: 0, movingSeconds: 0 };

/** Keeps only the stored fields of `point`, rounded to 1 cm, 1 ms and 0.1 m of altitude. */
export function toRoutePoint({ lat, lng, t, alt }: RoutePoint, isSegmentStart = false): RoutePoint {
  const point: RoutePoint = {
    lat: Math.round(lat * 1e7) / 1e7,
    lng: Math.round(lng * 1e7) / 1e7,
    t: Math.round(t),
  };
  if (typeof alt === 'number' && Number.isFinite(alt)) point.alt = Math.round(alt * 10) / 10;
  if (isSegmentStart) point.segment_start = true;
  return point;
}

/** Adds the step from `previous` to `point`. Every distance and moving time is summed here. */
export function addStep(
  totals: RouteTotals,
  previous: RoutePoint | undefined,
  point: RoutePoint,
): RouteTotals {
  if (!previous || point.segment_start) return totals;
  const meters = getDistance(previous, point);
  const seconds = getSecondsBetween(previous, point);
  return {
    distanceMeters: totals.distanceMeters + meters,
    movingSeconds: totals.movingSeconds + (meters >= MIN_MOVING_SPEED * seconds ? seconds : 0),
  };
}

/** Returns the totals from the start of `route` to each of its points. */
export function getCumulativeTotals(route: Route): RouteTotals[] {
  let totals = ZERO_TOTALS;
  return route.map((point, index) => {
    totals = addStep(totals, route[index - 1], point);
    return totals;
  });
}

export function getRouteTotals(route: Route): RouteTotals {
  return route.reduce(
    (totals, point, index) => addStep(totals, route[index - 1], point),
    ZERO_TOTALS,
  );
}

export function splitSegments(route: Route): RoutePoint[][] {
  const segments: RoutePoint[][] = [];
  for (const point of route) {
    const segment = segments.at(-1);
    if (segment && !point.segment_start) segment.push(point);
    else segments.push([point]);
  }
  return segments;
}

/** Flattens `segments` into a route, without those that are too short to hold a step. */
export function joinSegments(segments: readonly Route[]): RoutePoint[] {
  return segments
    .filter((segment) => segment.length > 1)
    .flatMap((segment, segmentIndex) =>
      segment.map((point, index) => toRoutePoint(point, segmentIndex > 0 && index === 0)),
    );
}

function interpolateRoutePoint(from: RoutePoint, to: RoutePoint, t: number): RoutePoint {
  const fraction = (t - from.t) / (to.t - from.t);
  const alt = interpolateNumber(from.alt ?? NaN, to.alt ?? NaN, fraction);
  return { ...interpolateCoordinate(from, to, fraction), t, alt };
}

/** Returns the part of `route` from `startTime` to `endTime`, both in epoch milliseconds. */
export function trimRoute(
  route: Route,
  { startTime = -Infinity, endTime = Infinity }: { startTime?: number; endTime?: number },
): RoutePoint[] {
  const trimSegment = (segment: Route) =>
    segment.flatMap((point, index) => {
      const previous = segment[index - 1] ?? point;
      const boundaryPoints = [startTime, endTime]
        .filter((t) => previous.t < t && t < point.t)
        .map((t) => interpolateRoutePoint(previous, point, t));
      return [...boundaryPoints, point].filter(({ t }) => startTime <= t && t <= endTime);
    });
  return joinSegments(splitSegments(route).map(trimSegment));
}
