import { MAX_ACCURACY_METERS } from '../run/fix';
import { getDistance } from '../run/geometry';
import type { GpxPoint } from './parse-gpx';

/** Metres per second; above any descent by bicycle. */
const MAX_SPEED = 40;
/** Shorter steps always count: times in files are often rounded to a second, or repeated. */
const MIN_JUMP_METERS = 100;
/** Devices without a clock write 1970 or earlier. */
const MIN_TIME = Date.UTC(1990, 0, 1);
/** Altitudes beyond these are placeholders for an unknown value. */
const MIN_ALTITUDE_METERS = -500;
const MAX_ALTITUDE_METERS = 9000;

/** Devices write (0, 0) when they have no position. */
function isUsablePoint({ lat, lng, accuracy = 0 }: GpxPoint): boolean {
  return (lat !== 0 || lng !== 0) && accuracy <= MAX_ACCURACY_METERS;
}

function removePlaceholders({ lat, lng, t, alt = NaN }: GpxPoint): GpxPoint {
  return {
    lat,
    lng,
    t: t !== null && t >= MIN_TIME ? t : null,
    alt: alt >= MIN_ALTITUDE_METERS && alt <= MAX_ALTITUDE_METERS ? alt : undefined,
  };
}

function isJump(from: GpxPoint | undefined, to: GpxPoint | undefined): boolean {
  if (!from || !to || from.t === null || to.t === null || to.t <= from.t) return false;
  return getDistance(from, to) > Math.max(MIN_JUMP_METERS, (MAX_SPEED * (to.t - from.t)) / 1000);
}

function removeSpikes(points: GpxPoint[]): GpxPoint[] {
  return points.filter(
    (point, index) => !(isJump(points[index - 1], point) && isJump(point, points[index + 1])),
  );
}

function splitAtJumps(points: GpxPoint[]): GpxPoint[][] {
  const startIndexes = points.flatMap((point, index) =>
    index === 0 || isJump(points[index - 1], point) ? [index] : [],
  );
  return startIndexes.map((startIndex, index) => points.slice(startIndex, startIndexes[index + 1]));
}

function sortByStartTime(segments: GpxPoint[][]): GpxPoint[][] {
  const getStartTime = (segment: GpxPoint[]) => segment[0]?.t ?? 0;
  if (segments.some((segment) => segment[0]?.t === null)) return segments;
  return [...segments].sort((first, second) => getStartTime(first) - getStartTime(second));
}

/**
 * Removes only what cannot be right. The recording app has filtered the points already, and the
 * run filter's limits would not fit a ride or a sparse track.
 */
export function cleanSegments(segments: GpxPoint[][]): GpxPoint[][] {
  return sortByStartTime(segments)
    .map((segment) => removeSpikes(segment.filter(isUsablePoint).map(removePlaceholders)))
    .flatMap(splitAtJumps)
    .filter((segment) => segment.length > 1);
}
