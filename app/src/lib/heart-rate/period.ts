import { median } from 'simple-statistics';
import { computeAutocorrelation, findPeaks, interpolateValue, type Peak } from './signal';

/** A fraction of the segment length. */
const MAX_LAG = 1 / 3;
/** Multiples of the period correlate as well as the period, so the first peak this high wins. */
const MIN_RELATIVE_HEIGHT = 0.7;

export interface Period {
  /** In samples. */
  length: number;
  /** The autocorrelation at that lag, at most 1. */
  periodicity: number;
}

function findFundamentalPeak(segment: number[]): Peak {
  const maxLag = Math.round(MAX_LAG * segment.length);
  const peaks = findPeaks(computeAutocorrelation(segment, maxLag));
  const maxHeight = Math.max(...peaks.map((peak) => peak.height));
  const fundamental = peaks.find((peak) => peak.height >= MIN_RELATIVE_HEIGHT * maxHeight);
  return fundamental ?? { index: maxLag, height: 0 };
}

/** Returns the median period of `segments`. */
export function estimatePeriod(segments: number[][]): Period {
  const peaks = segments.map(findFundamentalPeak);
  return {
    length: median(peaks.map((peak) => peak.index)),
    periodicity: median(peaks.map((peak) => peak.height)),
  };
}

/** Returns the median autocorrelation of `segments` at a lag of `periodLength` samples. */
export function measurePeriodicity(segments: number[][], periodLength: number): number {
  return median(
    segments.map((segment) =>
      interpolateValue(computeAutocorrelation(segment, Math.ceil(periodLength)), periodLength),
    ),
  );
}
