import { type Coordinate, getDistance } from '../src/lib/run/geometry';

/** Returns the unfiltered sum of the distances between consecutive `points`, in metres. */
export function getPathLength(points: readonly Coordinate[]): number {
  return points.reduce(
    (sum, point, index) => sum + getDistance(points[index - 1] ?? point, point),
    0,
  );
}
