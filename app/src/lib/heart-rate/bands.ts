import { SAMPLE_RATE_HZ } from './signal';

export interface Band {
  /** The pulse frequency that the low cutoff and the segment length are scaled to. */
  pulseHz: number;
  highCutoffHz: number;
  maxBpm: number;
  minSkewness?: number;
}

export const DEFAULT_BAND: Band = { pulseHz: 1, highCutoffHz: 5, maxBpm: 210 };
/** Keeps the sharp edges of an irregular pulse. */
export const WIDE_BAND: Band = { ...DEFAULT_BAND, highCutoffHz: 8 };
/** Separates a slow pulse from sensor noise. */
export const NARROW_BAND: Band = { pulseHz: 1, highCutoffHz: 2.5, maxBpm: 100 };

/** A band around the dominant frequency makes noise more periodic, but leaves it symmetric. */
const MIN_SCALED_SKEWNESS = 0.2;
const PERIODS_PER_SEGMENT = 6;
const SEGMENT_OVERLAP_COUNT = 3;

/** Returns NARROW_BAND scaled to a faster pulse, which rejects the movement below that pulse. */
export function createScaledBand(periodLength: number): Band {
  const pulseHz = Math.min(SAMPLE_RATE_HZ / periodLength, DEFAULT_BAND.maxBpm / 60);
  const highCutoffHz = NARROW_BAND.highCutoffHz * pulseHz;
  return { ...DEFAULT_BAND, pulseHz, highCutoffHz, minSkewness: MIN_SCALED_SKEWNESS };
}

/** Returns short overlapping segments, so that a movement or a changing rate spoils only a few. */
export function splitIntoSegments(waveform: number[], band: Band): number[][] {
  const length = Math.round((PERIODS_PER_SEGMENT * SAMPLE_RATE_HZ) / band.pulseHz);
  const step = Math.round(length / SEGMENT_OVERLAP_COUNT);
  const segments: number[][] = [];
  for (let start = 0; start + length <= waveform.length; start += step) {
    segments.push(waveform.slice(start, start + length));
  }
  return segments;
}
