import type { Fix } from './fix';
import { addFixes, createTrack, endSegment, startSegment, type Track } from './track';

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

/** Returns the metres that a recording of `segments` would show, through the same filter. */
export function computeRunDistance(segments: readonly (readonly Fix[])[]): number {
  return buildTrack(segments).settledTotals.distanceMeters;
}
