const EARTH_RADIUS_METERS = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

export interface Coordinate {
  lat: number;
  lng: number;
}

/** Metres east (`x`) and north (`y`) of an origin. */
export interface Offset {
  x: number;
  y: number;
}

export function isValidCoordinate({ lat, lng }: Coordinate): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

/** Returns the haversine distance in metres. */
export function getDistance(from: Coordinate, to: Coordinate): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lngSine * lngSine;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

function wrapLongitude(degrees: number): number {
  if (degrees > 180) return degrees - 360;
  return degrees < -180 ? degrees + 360 : degrees;
}

/** Projects `point` onto a plane centred on `origin`; valid across the antimeridian. */
export function getOffset(origin: Coordinate, point: Coordinate): Offset {
  const metersPerLongitudeDegree = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    x: wrapLongitude(point.lng - origin.lng) * metersPerLongitudeDegree,
    y: (point.lat - origin.lat) * METERS_PER_DEGREE,
  };
}

/** The inverse of `getOffset`. */
export function addOffset(origin: Coordinate, { x, y }: Offset): Coordinate {
  const metersPerLongitudeDegree = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    lat: origin.lat + y / METERS_PER_DEGREE,
    lng: wrapLongitude(origin.lng + x / metersPerLongitudeDegree),
  };
}

export function interpolateNumber(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function interpolateCoordinate(
  from: Coordinate,
  to: Coordinate,
  fraction: number,
): Coordinate {
  return {
    lat: interpolateNumber(from.lat, to.lat, fraction),
    lng: wrapLongitude(from.lng + wrapLongitude(to.lng - from.lng) * fraction),
  };
}

/** Returns the distance from `point` to the line segment between the origin and `end`. */
export function getDistanceToChord(point: Offset, end: Offset): number {
  const projection = (point.x * end.x + point.y * end.y) / (end.x * end.x + end.y * end.y || 1);
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(point.x - end.x * fraction, point.y - end.y * fraction);
}
