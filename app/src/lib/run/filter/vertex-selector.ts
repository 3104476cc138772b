import { getDistance, getDistanceToChord, getOffset, type Offset } from '../geometry';
import type { SmoothedFix } from './smoother';
import type { PathPoint } from './stop-detector';

const MIN_TOLERANCE_METERS = 0.1;
const TOLERANCE_PER_JITTER_METER = 2.6;
const MAX_TOLERANCE_METERS = 5.5;
/** The window grows with the noise, which only long chords cancel. */
const MIN_WINDOW_METERS = 30;
const WINDOW_PER_TOLERANCE_METER = 30;
const MAX_WINDOW_FIX_COUNT = 90;
/** A corner nearer to the window's end is located better once more fixes follow it. */
const MAX_CORNER_FRACTION = 0.8;

/**
 * Douglas-Peucker simplification over a sliding window. A chord replaces the fixes that lie within
 * the noise of it, so that zigzag adds no distance, while a real corner keeps its vertex.
 */
export interface VertexSelector {
  vertex: SmoothedFix | null;
  /** The fixes since `vertex`. */
  window: readonly SmoothedFix[];
}

export function createVertexSelector(): VertexSelector {
  return { vertex: null, window: [] };
}

/** Returns the index of the first vertex of the simplified line from the origin through `offsets`. */
function findFirstVertexIndex(offsets: Offset[], toleranceMeters: number): number {
  const end = offsets.at(-1) ?? { x: 0, y: 0 };
  const distances = offsets.map((offset) => getDistanceToChord(offset, end));
  const maxDistance = Math.max(...distances);
  if (maxDistance <= toleranceMeters) return offsets.length - 1;
  return findFirstVertexIndex(
    offsets.slice(0, distances.indexOf(maxDistance) + 1),
    toleranceMeters,
  );
}

/** Returns the index in `window` of the next vertex, or -1 when more fixes are needed. */
function findNextVertexIndex(
  { vertex, window }: VertexSelector,
  toleranceMeters: number,
  isPathComplete: boolean,
): number {
  const latest = window.at(-1);
  if (!latest) return -1;
  if (!vertex) return 0;
  const isWindowFull =
    window.length >= MAX_WINDOW_FIX_COUNT ||
    getDistance(vertex, latest) >= MIN_WINDOW_METERS + toleranceMeters * WINDOW_PER_TOLERANCE_METER;
  if (!isWindowFull && !isPathComplete) return -1;

  const index = findFirstVertexIndex(
    window.map((fix) => getOffset(vertex, fix)),
    toleranceMeters,
  );
  const lastIndex = window.length - 1;
  return isPathComplete || index <= lastIndex * MAX_CORNER_FRACTION
    ? index
    : Math.floor(lastIndex / 2);
}

/** Returns the vertices that `point` settles. */
export function selectVertices(
  selector: VertexSelector,
  point: PathPoint,
  jitterMeters: number,
): SmoothedFix[] {
  const toleranceMeters = Math.min(
    MAX_TOLERANCE_METERS,
    MIN_TOLERANCE_METERS + jitterMeters * TOLERANCE_PER_JITTER_METER,
  );
  selector.window = [...selector.window, point.fix];
  const vertices: SmoothedFix[] = [];
  for (;;) {
    const index = findNextVertexIndex(selector, toleranceMeters, point.isRequired);
    const vertex = selector.window[index];
    if (!vertex) return vertices;
    vertices.push(vertex);
    selector.vertex = vertex;
    selector.window = selector.window.slice(index + 1);
  }
}
