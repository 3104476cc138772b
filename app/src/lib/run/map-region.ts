import { getOffset, interpolateCoordinate, type Coordinate } from './geometry';

const MIN_SIZE_METERS = 200;
const PADDING_FACTOR = 1.3;
const ORIGIN: Coordinate = { lat: 0, lng: 0 };

/** The smallest area that a map must show. */
export interface MapRegion {
  center: Coordinate;
  widthMeters: number;
  heightMeters: number;
}

/** Returns a region that holds `points` with a margin; valid across the antimeridian. */
export function getBoundingRegion(points: readonly Coordinate[]): MapRegion {
  const first = points[0] ?? ORIGIN;
  const southWest = { lat: first.lat, lng: first.lng };
  const northEast = { ...southWest };
  for (const point of points) {
    southWest.lat = Math.min(southWest.lat, point.lat);
    northEast.lat = Math.max(northEast.lat, point.lat);
    if (getOffset(southWest, point).x < 0) southWest.lng = point.lng;
    if (getOffset(northEast, point).x > 0) northEast.lng = point.lng;
  }
  const center = interpolateCoordinate(southWest, northEast, 0.5);
  const halfSize = getOffset(center, northEast);
  return {
    center,
    widthMeters: Math.max(MIN_SIZE_METERS, 2 * halfSize.x * PADDING_FACTOR),
    heightMeters: Math.max(MIN_SIZE_METERS, 2 * halfSize.y * PADDING_FACTOR),
  };
}
