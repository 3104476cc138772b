import type { UsableFix } from '../fix';
import { toRoutePoint, type RoutePoint } from '../route';
import {
  createOutlierGate,
  flushOutlierGate,
  passOutlierGate,
  type AcceptedFix,
  type OutlierGate,
} from './outlier-gate';
import { createSmoother, smoothFix, type Smoother } from './smoother';
import {
  createStopDetector,
  flushStopDetector,
  passStopDetector,
  type PathPoint,
  type StopDetector,
} from './stop-detector';
import { createVertexSelector, selectVertices, type VertexSelector } from './vertex-selector';

/**
 * The stages that turn the fixes between two pauses into route points, in order. Each holds a
 * bounded window, and replaces its fields rather than mutating them, so a shallow copy is a snapshot.
 */
export interface SegmentFilter {
  gate: OutlierGate;
  smoother: Smoother;
  stopDetector: StopDetector;
  selector: VertexSelector;
}

function createPathStages(): Omit<SegmentFilter, 'gate'> {
  return {
    smoother: createSmoother(),
    stopDetector: createStopDetector(),
    selector: createVertexSelector(),
  };
}

export function createSegmentFilter(): SegmentFilter {
  return { gate: createOutlierGate(), ...createPathStages() };
}

function selectRoutePoints(
  { selector, smoother }: SegmentFilter,
  points: PathPoint[],
): RoutePoint[] {
  return points.flatMap((point) => {
    const isSegmentStart = selector.vertex === null;
    const vertices = selectVertices(selector, point, smoother.jitterMeters);
    return vertices.map((vertex) =>
      toRoutePoint({ ...vertex, ...vertex.measured }, isSegmentStart),
    );
  });
}

function endPath(filter: SegmentFilter): RoutePoint[] {
  const lastFix = filter.smoother.recentFixes.at(-1);
  if (!lastFix) return [];
  const endFix = { ...lastFix, measured: { lat: lastFix.lat, lng: lastFix.lng } };
  const points = selectRoutePoints(filter, flushStopDetector(filter.stopDetector, endFix));
  Object.assign(filter, createPathStages());
  return points;
}

function extendPath(filter: SegmentFilter, { fix, isAfterJump }: AcceptedFix): RoutePoint[] {
  const endPoints = isAfterJump ? endPath(filter) : [];
  const smoothedFix = smoothFix(filter.smoother, fix);
  const pathPoints = passStopDetector(
    filter.stopDetector,
    smoothedFix,
    filter.smoother.jitterMeters,
  );
  return [...endPoints, ...selectRoutePoints(filter, pathPoints)];
}

/** Returns the route points that `fix` settles. */
export function filterFix(filter: SegmentFilter, fix: UsableFix): RoutePoint[] {
  return passOutlierGate(filter.gate, fix).flatMap((accepted) => extendPath(filter, accepted));
}

/** Returns the route points that remain if the segment ends now, leaving `filter` unchanged. */
export function getPendingPoints(filter: SegmentFilter): RoutePoint[] {
  const copy: SegmentFilter = {
    gate: { ...filter.gate },
    smoother: { ...filter.smoother },
    stopDetector: { ...filter.stopDetector },
    selector: { ...filter.selector },
  };
  const points = flushOutlierGate(copy.gate).flatMap((accepted) => extendPath(copy, accepted));
  return [...points, ...endPath(copy)];
}
