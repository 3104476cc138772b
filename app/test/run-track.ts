import type { Fix } from '../src/lib/run/fix';
import { type Coordinate, getDistance } from '../src/lib/run/geometry';
import { addFixes, createTrack, endSegment, startSegment, type Track } from '../src/lib/run/track';

/** Returns the track of a finished run; each of `segments` holds the fixes between two pauses. */
export function buildTrack(segments: readonly (readonly Fix[])[]): Track {
  const track = createTrack();
  for (const fixes of segments) {
    startSegment(track);
    addFixes(track, fixes);
  }
  endSegment(track);
  return track;
}

/** Returns the distance in metres; each of `segments` holds the fixes between two pauses. */
export function computeRunDistance(segments: readonly (readonly Fix[])[]): number {
  return buildTrack(segments).settledTotals.distanceMeters;
}

/** Returns the unfiltered sum of the distances between consecutive `points`, in metres. */
export function getPathLength(points: readonly Coordinate[]): number {
  return points.reduce(
    (sum, point, index) => sum + getDistance(points[index - 1] ?? point, point),
    0,
  );
}
