import { splitSegments, type Route } from './route';

const BLOCK_POINT_COUNT = 100;

/**
 * The map lines of a growing route. A full block of settled points becomes lines that never change,
 * so a map redraws only `pendingLines` for a new fix.
 */
export interface LiveLines {
  lines: readonly Route[];
  /** The number of settled points that `lines` covers. */
  pointCount: number;
  pendingLines: readonly Route[];
}

export const EMPTY_LIVE_LINES: LiveLines = { lines: [], pointCount: 0, pendingLines: [] };

function toLines(points: Route): Route[] {
  return splitSegments(points).filter((line) => line.length > 1);
}

/** `settledPoints` must extend those from which `previous` was made. */
export function extendLiveLines(
  previous: LiveLines,
  settledPoints: Route,
  pendingPoints: Route,
): LiveLines {
  let { lines, pointCount } = previous;
  // Each block repeats the last point of the one before it, so that the two join.
  const sliceBlock = () =>
    settledPoints.slice(Math.max(0, pointCount - 1), pointCount + BLOCK_POINT_COUNT);
  while (settledPoints.length - pointCount >= BLOCK_POINT_COUNT) {
    lines = [...lines, ...toLines(sliceBlock())];
    pointCount += BLOCK_POINT_COUNT;
  }
  return { lines, pointCount, pendingLines: toLines([...sliceBlock(), ...pendingPoints]) };
}
