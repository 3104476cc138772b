import { joinSegments, type RoutePoint } from '../src/lib/run/route';
import { createFix } from './run-simulator';

/** Metres east, metres north, seconds into the run and, optionally, altitude. */
type Waypoint = [x: number, y: number, seconds: number, alt?: number];

/** Returns a stored route with one segment for each argument. */
export function createRoute(...segments: Waypoint[][]): RoutePoint[] {
  return joinSegments(
    segments.map((segment) =>
      segment.map(([x, y, seconds, alt]) => ({ ...createFix(x, y, seconds), alt })),
    ),
  );
}

/** Returns the text of a GPX file with one `trkseg` for each argument. */
export function createGpxText(...segments: string[]): string {
  const content = segments.map((points) => `<trkseg>${points}</trkseg>`).join('');
  return `<?xml version="1.0"?><gpx version="1.1"><trk>${content}</trk></gpx>`;
}
