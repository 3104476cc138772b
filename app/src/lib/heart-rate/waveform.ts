import { median, quantile, sampleSkewness } from 'simple-statistics';
import { applyBandPass, computeDifferences, resampleSignal } from './signal';

const CLIP_QUANTILE = 0.8;
const CLIP_FACTOR = 3;

/** Returns the band-passed slope of `levels`, in which each beat is a positive peak. */
export function extractWaveform(
  timesMs: number[],
  levels: number[],
  highCutoffHz: number,
): number[] {
  const slopes = computeDifferences(resampleSignal(timesMs, levels));
  const medianSlope = median(slopes);
  const deviations = slopes.map((slope) => slope - medianSlope);
  // An exposure step is far steeper than a beat, and would dominate the filter's output.
  const limit = CLIP_FACTOR * quantile(deviations.map(Math.abs), CLIP_QUANTILE);
  const waveform = applyBandPass(
    deviations.map((slope) => Math.max(-limit, Math.min(limit, slope))),
    highCutoffHz,
  );
  // The systolic edge is the steepest part of a beat, but its sign differs between channels.
  return sampleSkewness(waveform) < 0 ? waveform.map((value) => -value) : waveform;
}
