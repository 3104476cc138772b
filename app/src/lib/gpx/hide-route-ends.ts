import { getDistance } from '../run/geometry';
import {
  getCumulativeTotals,
  joinSegments,
  splitSegments,
  toRoutePoint,
  type Route,
  type RoutePoint,
} from '../run/route';

export const HIDDEN_END_METERS = 200;

/**
 * Removes the first and last 200 m of `route`, and every other point within 200 m of its start or
 * end: a loop, a warm-up or a pause near home would reveal the same address.
 */
export function hideRouteEnds(route: Route): RoutePoint[] {
  const [start] = route;
  const end = route.at(-1);
  if (!start || !end) return [];

  const distances = getCumulativeTotals(route).map(({ distanceMeters }) => distanceMeters);
  const totalMeters = distances.at(-1) ?? 0;
  const isVisible = route.map((point, index) => {
    const meters = distances[index] ?? 0;
    const nearestEndMeters = Math.min(
      meters,
      totalMeters - meters,
      getDistance(start, point),
      getDistance(end, point),
    );
    return nearestEndMeters >= HIDDEN_END_METERS;
  });
  const visiblePoints = route.flatMap((point, index) =>
    isVisible[index] ? [toRoutePoint(point, point.segment_start || !isVisible[index - 1])] : [],
  );
  return joinSegments(splitSegments(visiblePoints));
}
