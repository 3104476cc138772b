import { median, quantile, sampleCorrelation, sum } from 'simple-statistics';
import {
  computeDifferences,
  findPeaks,
  interpolateValue,
  type Peak,
  SAMPLE_RATE_HZ,
} from './signal';

// Fractions of the period. A premature beat has a short interval, and a long pause after it.
const MIN_INTERVAL = 0.5;
const MAX_PREMATURE_INTERVAL = 0.85;
const MAX_INTERVAL = 1.4;
const MAX_PAUSE = 1.6;
const MISSED_BEAT_TOLERANCE = 0.2;
/** A fraction of the median peak height. Dicrotic waves stay below it. */
const MIN_BEAT_HEIGHT = 0.4;
/** A fraction of the median beat height. */
const MIN_TALL_PEAK_HEIGHT = 0.6;
const MAX_TALL_PEAKS_PER_BEAT = 1.4;

/** Returns the fractional index of each beat, in ascending order. */
export function findBeats(waveform: number[], period: number): number[] {
  const peaks: Peak[] = [];
  for (const peak of findPeaks(waveform).sort((left, right) => right.height - left.height)) {
    if (peaks.every(({ index }) => Math.abs(index - peak.index) >= MIN_INTERVAL * period)) {
      peaks.push(peak);
    }
  }
  const expectedBeatCount = waveform.length / period;
  const medianHeight = peaks[Math.floor(expectedBeatCount / 2)]?.height ?? Infinity;
  // The fewer frames a beat spans, the more its sampled height varies.
  const minHeight = MIN_BEAT_HEIGHT * Math.sqrt(Math.min(1, period / SAMPLE_RATE_HZ));
  return peaks
    .filter((peak) => peak.height >= minHeight * medianHeight)
    .map((peak) => peak.index)
    .sort((left, right) => left - right);
}

/** Whether many tall peaks lie between `beats`, as when alternating intervals double the period. */
export function hasUncountedBeats(waveform: number[], beats: number[]): boolean {
  const medianHeight = median(beats.map((beat) => interpolateValue(waveform, beat)));
  const tallPeaks = findPeaks(waveform).filter(
    (peak) => peak.height >= MIN_TALL_PEAK_HEIGHT * medianHeight,
  );
  return tallPeaks.length > MAX_TALL_PEAKS_PER_BEAT * beats.length;
}

/** Returns the intervals between `beats`, without those that span a missed beat. */
export function selectPlausibleIntervals(beats: number[], period: number): number[] {
  return computeDifferences(beats).filter((interval, index, intervals) => {
    const isPause = (intervals[index - 1] ?? period) <= MAX_PREMATURE_INTERVAL * period;
    return interval <= (isPause ? MAX_PAUSE : MAX_INTERVAL) * period;
  });
}

/** A gap of two periods counts as two intervals, which cancels the timing error at its ends. */
export function computeMeanInterval(beats: number[], period: number): number {
  const intervals = selectPlausibleIntervals(beats, period);
  const gaps = computeDifferences(beats).filter(
    (interval) => Math.abs(interval / period - 2) <= MISSED_BEAT_TOLERANCE,
  );
  return (sum(intervals) + sum(gaps)) / (intervals.length + 2 * gaps.length);
}

/** Returns the correlation with the median beat shape that three quarters of the beats reach. */
export function measureShapeCorrelation(
  waveform: number[],
  beats: number[],
  period: number,
): number {
  const offsets = Array.from({ length: Math.round(period) }, (_, index) => index - period / 2);
  const shapes = beats.map((beat) =>
    offsets.map((offset) => interpolateValue(waveform, beat + offset)),
  );
  const template = offsets.map((_, index) => median(shapes.map((shape) => shape[index] ?? 0)));
  // A beat in a flat stretch has no variance, so its correlation is NaN.
  const correlations = shapes.map((shape) => sampleCorrelation(shape, template) || 0);
  return quantile(correlations, 0.25);
}
