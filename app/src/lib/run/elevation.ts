import { getDistance, interpolateNumber } from './geometry';
import { splitSegments, type Route, type RoutePoint } from './route';

const SMOOTHING_METERS = 80;
/** GPS altitude drifts by several metres, so a smaller rise or fall is noise. */
const MIN_CLIMB_METERS = 8;

type PointWithAltitude = RoutePoint & { alt: number };

function hasAltitude(point: RoutePoint): point is PointWithAltitude {
  return typeof point.alt === 'number';
}

function smoothAltitudes(points: PointWithAltitude[]): number[] {
  let altitude = points[0]?.alt ?? 0;
  return points.map((point, index) => {
    const stepMeters = getDistance(points[index - 1] ?? point, point);
    altitude = interpolateNumber(altitude, point.alt, 1 - Math.exp(-stepMeters / SMOOTHING_METERS));
    return altitude;
  });
}

/** Sums each climb from its lowest to its highest altitude. */
function sumClimbs(altitudes: number[]): number {
  let gainMeters = 0;
  let isClimbing = false;
  let extremeAltitude = altitudes[0] ?? 0;
  for (const altitude of altitudes) {
    const change = altitude - extremeAltitude;
    if (Math.abs(change) >= MIN_CLIMB_METERS) isClimbing = change > 0;
    if (isClimbing && change > 0) gainMeters += change;
    if (isClimbing ? change > 0 : change < 0) extremeAltitude = altitude;
  }
  return gainMeters;
}

/** Returns the metres climbed within the segments of `route`, or null when altitude is unknown. */
export function getElevationGain(route: Route): number | null {
  const segments = splitSegments(route).map((segment) => segment.filter(hasAltitude));
  if (!segments.some((segment) => segment.length > 1)) return null;
  return segments.reduce((sum, segment) => sum + sumClimbs(smoothAltitudes(segment)), 0);
}
