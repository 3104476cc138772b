import { median } from 'simple-statistics';
import {
  computeAutocorrelation,
  findPeaks,
  interpolateValue,
  type Peak,
  SAMPLE_RATE_HZ,
} from './signal';

const SEGMENT_LENGTH = 6 * SAMPLE_RATE_HZ;
const SEGMENT_STEP = 2 * SAMPLE_RATE_HZ;
const MAX_LAG = 2 * SAMPLE_RATE_HZ;
/** Multiples of the period correlate as well as the period, so the first peak this high wins. */
const MIN_RELATIVE_HEIGHT = 0.7;

export interface Period {
  /** In samples. */
  length: number;
  /** The autocorrelation at that lag, at most 1. */
  periodicity: number;
}

function findFundamentalPeak(segment: number[]): Peak {
  const peaks = findPeaks(computeAutocorrelation(segment, MAX_LAG));
  const maxHeight = Math.max(...peaks.map((peak) => peak.height));
  const fundamental = peaks.find((peak) => peak.height >= MIN_RELATIVE_HEIGHT * maxHeight);
  return fundamental ?? { index: MAX_LAG, height: 0 };
}

function splitIntoSegments(waveform: number[]): number[][] {
  const segments: number[][] = [];
  for (let start = 0; start + SEGMENT_LENGTH <= waveform.length; start += SEGMENT_STEP) {
    segments.push(waveform.slice(start, start + SEGMENT_LENGTH));
  }
  return segments;
}

/** Takes medians over short segments, so that a movement or a changing rate spoils only a few. */
export function estimatePeriod(waveform: number[]): Period {
  const peaks = splitIntoSegments(waveform).map(findFundamentalPeak);
  return {
    length: median(peaks.map((peak) => peak.index)),
    periodicity: median(peaks.map((peak) => peak.height)),
  };
}

/** Returns the median autocorrelation of the segments at a lag of `periodLength` samples. */
export function measurePeriodicity(waveform: number[], periodLength: number): number {
  return median(
    splitIntoSegments(waveform).map((segment) =>
      interpolateValue(computeAutocorrelation(segment, Math.ceil(periodLength)), periodLength),
    ),
  );
}
