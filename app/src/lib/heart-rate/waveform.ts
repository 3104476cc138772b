import { median, quantile, sampleSkewness } from 'simple-statistics';
import { type Band, splitIntoSegments } from './bands';
import { applyBandPass, computeDifferences, resampleSignal } from './signal';

const CLIP_QUANTILE = 0.8;
const CLIP_FACTOR = 3;
/** A fraction of the band's `pulseHz`. */
const LOW_CUTOFF_RATIO = 0.6;

/** Returns the median skewness of `segments`. A flat segment has no variance, and counts as 0. */
export function measureSkewness(segments: number[][]): number {
  return median(segments.map((segment) => sampleSkewness(segment) || 0));
}

/** Returns the band-passed slope of `levels`, in which each beat is a positive peak. */
export function extractWaveform(timesMs: number[], levels: number[], band: Band): number[] {
  const slopes = computeDifferences(resampleSignal(timesMs, levels));
  const medianSlope = median(slopes);
  const deviations = slopes.map((slope) => slope - medianSlope);
  // An exposure step is far steeper than a beat, and would dominate the filter's output.
  const limit = CLIP_FACTOR * quantile(deviations.map(Math.abs), CLIP_QUANTILE);
  const waveform = applyBandPass(
    deviations.map((slope) => Math.max(-limit, Math.min(limit, slope))),
    LOW_CUTOFF_RATIO * band.pulseHz,
    band.highCutoffHz,
  );
  // The systolic edge is the steepest part of a beat, but its sign differs between channels.
  const isInverted = measureSkewness(splitIntoSegments(waveform, band)) < 0;
  return isInverted ? waveform.map((value) => -value) : waveform;
}
