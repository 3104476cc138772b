import { getSecondsBetween, type UsableFix } from '../fix';
import {
  getOffset,
  interpolateNumber,
  interpolateCoordinate,
  type Coordinate,
  type Offset,
} from '../geometry';

/** Over a longer span, a bend in the path cannot be told from noise. */
const MAX_RESIDUAL_SPAN_SECONDS = 4.5;
const JITTER_SAMPLE_COUNT = 30;
/** Limits each sample to a multiple of the estimate, so that a corner does not pass for noise. */
const MAX_SAMPLE_FACTOR = 3;
const MAX_SAMPLE_MARGIN_METERS = 0.5;
const WINDOW_SECONDS_PER_JITTER_METER = 2.2;
const MAX_WINDOW_SECONDS = 6;

/** Measures the noise of the fixes, and averages them over a window that grows with it. */
export interface Smoother {
  recentFixes: readonly UsableFix[];
  /** The last measured offset of a fix from the line between its neighbours. */
  residual: Offset | null;
  /** Mean change between consecutive residuals: near 0 for exact fixes, even on a curve. */
  jitterMeters: number;
  sampleCount: number;
}

export interface SmoothedFix extends UsableFix {
  /** The position at `t` before smoothing. Routes use it, because a mean cuts corners. */
  measured: Coordinate;
}

export function createSmoother(): Smoother {
  return { recentFixes: [], residual: null, jitterMeters: 0, sampleCount: 0 };
}

function getResidual([first, middle, last]: readonly UsableFix[]): Offset | null {
  if (!first || !middle || !last) return null;
  const spanSeconds = getSecondsBetween(first, last);
  if (spanSeconds > MAX_RESIDUAL_SPAN_SECONDS) return null;
  const fraction = getSecondsBetween(first, middle) / spanSeconds;
  return getOffset(interpolateCoordinate(first, last, fraction), middle);
}

function updateJitter(smoother: Smoother): void {
  const previous = smoother.residual;
  const residual = getResidual(smoother.recentFixes.slice(-3));
  smoother.residual = residual;
  if (!previous || !residual) return;
  const sample = Math.min(
    Math.hypot(residual.x - previous.x, residual.y - previous.y),
    smoother.jitterMeters * MAX_SAMPLE_FACTOR + MAX_SAMPLE_MARGIN_METERS,
  );
  smoother.sampleCount = Math.min(JITTER_SAMPLE_COUNT, smoother.sampleCount + 1);
  smoother.jitterMeters = interpolateNumber(
    smoother.jitterMeters,
    sample,
    1 / smoother.sampleCount,
  );
}

function getFixesSince(
  fixes: readonly UsableFix[],
  latest: UsableFix,
  seconds: number,
): UsableFix[] {
  return fixes.filter((fix) => getSecondsBetween(fix, latest) <= seconds);
}

function getMiddleCoordinate(fixes: readonly UsableFix[], latest: UsableFix): Coordinate {
  const middleIndex = (fixes.length - 1) / 2;
  const before = fixes[Math.floor(middleIndex)] ?? latest;
  const after = fixes[Math.ceil(middleIndex)] ?? latest;
  return interpolateCoordinate(before, after, 0.5);
}

/** Returns the mean of the recent fixes. Time is averaged too, so the result has no lag error. */
export function smoothFix(smoother: Smoother, fix: UsableFix): SmoothedFix {
  smoother.recentFixes = [...getFixesSince(smoother.recentFixes, fix, MAX_WINDOW_SECONDS), fix];
  updateJitter(smoother);
  const windowSeconds = smoother.jitterMeters * WINDOW_SECONDS_PER_JITTER_METER;
  const windowFixes = getFixesSince(smoother.recentFixes, fix, windowSeconds);
  const { lat, lng } = windowFixes.reduce<Coordinate>(
    (mean, next, index) => interpolateCoordinate(mean, next, 1 / (index + 1)),
    fix,
  );
  const t = windowFixes.reduce((sum, next) => sum + next.t, 0) / windowFixes.length;
  return {
    lat,
    lng,
    t,
    accuracy: fix.accuracy,
    alt: fix.alt,
    measured: getMiddleCoordinate(windowFixes, fix),
  };
}
