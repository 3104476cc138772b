import simplify from 'simplify-js';

import { getDistanceToChord, getOffset, type Coordinate, type Offset } from './geometry';
import { splitSegments, type Route } from './route';

export const THUMBNAIL_SIZE = 100;
export const MAX_THUMBNAIL_POINT_COUNT = 40;
const MAX_MAP_POINT_COUNT = 2000;
const MIN_MAP_TOLERANCE_METERS = 1;
/** Finer detail is under a pixel on a map that shows the whole line. */
const MAP_TOLERANCE_FRACTION = 1 / 2000;
const TOLERANCE_GROWTH_FACTOR = 1.3;
const DEVIATION_SAMPLE_COUNT = 100;
/** In thumbnail units; under the width of the drawn line. */
const INVISIBLE_DEVIATION = 2;

/** Whole numbers from 0 to `THUMBNAIL_SIZE`, with y pointing down as in SVG. */
export type ThumbnailPoint = [x: number, y: number];

interface ProjectedPoint extends Offset {
  coordinate: Coordinate;
}

function projectPoints(points: Route): ProjectedPoint[] {
  return points.map((coordinate) => {
    const { x, y } = getOffset(points[0] ?? coordinate, coordinate);
    return { x, y, coordinate };
  });
}

/** Raises the tolerance until at most `maxPointCount` (2 or more) of `points` remain. */
function simplifyToCount(
  points: ProjectedPoint[],
  maxPointCount: number,
  minToleranceMeters: number,
): ProjectedPoint[] {
  let line = points;
  let toleranceMeters = minToleranceMeters;
  do {
    // simplify returns a subset of the objects that it receives, which its types do not state.
    line = simplify(line, toleranceMeters) as ProjectedPoint[];
    toleranceMeters *= TOLERANCE_GROWTH_FACTOR;
  } while (line.length > maxPointCount);
  return line;
}

function getRange(values: number[]): { center: number; size: number } {
  const min = values.reduce((first, second) => Math.min(first, second), Infinity);
  const max = values.reduce((first, second) => Math.max(first, second), -Infinity);
  return { center: (min + max) / 2, size: max - min };
}

/** At a tolerance of 1 m, simplifying a long line of similar bends takes quadratic time. */
function getMapTolerance(points: ProjectedPoint[]): number {
  const sizeMeters = Math.max(
    getRange(points.map(({ x }) => x)).size,
    getRange(points.map(({ y }) => y)).size,
  );
  return Math.max(MIN_MAP_TOLERANCE_METERS, sizeMeters * MAP_TOLERANCE_FRACTION);
}

/** Returns one polyline per segment, with about 2,000 points in total at most. */
export function getMapLines(route: Route): Coordinate[][] {
  return splitSegments(route).map((segment) => {
    const maxPointCount = Math.max(2, (MAX_MAP_POINT_COUNT * segment.length) / route.length);
    const points = projectPoints(segment);
    return simplifyToCount(points, maxPointCount, getMapTolerance(points)).map(
      ({ coordinate }) => ({ lat: coordinate.lat, lng: coordinate.lng }),
    );
  });
}

function getDistanceToLine(point: Offset, line: readonly Offset[]): number {
  return line.reduce((nearestMeters, end, index) => {
    const start = line[index - 1] ?? end;
    const meters = getDistanceToChord(
      { x: point.x - start.x, y: point.y - start.y },
      { x: end.x - start.x, y: end.y - start.y },
    );
    return Math.min(nearestMeters, meters);
  }, Infinity);
}

/** Returns the mean distance in metres from a sample of `points` to `line`. */
function getMeanDeviation(points: readonly Offset[], line: readonly Offset[]): number {
  const stride = Math.ceil(points.length / DEVIATION_SAMPLE_COUNT);
  const samples = points.filter((_, index) => index % stride === 0);
  return samples.reduce((sum, point) => sum + getDistanceToLine(point, line), 0) / samples.length;
}

/**
 * Many laps leave too few points for each lap, so this also tries the first half of `points`, the
 * first quarter and so on, and returns the line that lies nearest to all of them.
 */
function selectThumbnailLine(points: ProjectedPoint[], metersPerUnit: number): ProjectedPoint[] {
  let best = { line: points, deviationMeters: Infinity };
  for (let count = points.length; count >= 2; count = Math.floor(count / 2)) {
    const line = simplifyToCount(
      points.slice(0, count),
      MAX_THUMBNAIL_POINT_COUNT,
      metersPerUnit / 2,
    );
    const deviationMeters = getMeanDeviation(points, line);
    if (deviationMeters < best.deviationMeters) best = { line, deviationMeters };
    if (deviationMeters <= INVISIBLE_DEVIATION * metersPerUnit) break;
  }
  return best.line;
}

/** Returns the shape of `route` as one line, centred in a square. It holds no position or scale. */
export function getThumbnailOutline(route: Route): ThumbnailPoint[] {
  const points = projectPoints(route);
  const xRange = getRange(points.map(({ x }) => x));
  const yRange = getRange(points.map(({ y }) => y));
  const metersPerUnit = Math.max(xRange.size, yRange.size) / THUMBNAIL_SIZE;
  if (metersPerUnit <= 0) return [];
  const scaleMeters = (meters: number) =>
    Math.max(0, Math.round(THUMBNAIL_SIZE / 2 + meters / metersPerUnit));
  return selectThumbnailLine(points, metersPerUnit).map(({ x, y }) => [
    scaleMeters(x - xRange.center),
    scaleMeters(yRange.center - y),
  ]);
}
