import { sampleSkewness, sum } from 'simple-statistics';
import {
  computeMeanInterval,
  findBeats,
  measureShapeCorrelation,
  selectPlausibleIntervals,
} from './beats';
import { isAliasedFlicker } from './flicker';
import { CHANNELS, getDurationSeconds, type PulseSample, selectDistinctFrames } from './frames';
import { estimatePeriod, measurePeriodicity } from './period';
import { SAMPLE_RATE_HZ } from './signal';
import { recoversBetweenEdges, removeSteps } from './steps';
import { extractWaveform } from './waveform';

/** Over a shorter time, noise is too often periodic by chance. */
const MIN_DURATION_SECONDS = 15;
const MAX_DURATION_SECONDS = 300;
/** Distinct frames per second. 180 bpm needs more than 6. */
const MIN_FRAME_RATE = 8;
const MIN_BPM = 35;

interface Band {
  highCutoffHz: number;
  maxBpm: number;
}

/**
 * Tried in order. The wide band keeps the sharp edges of a fast pulse, and the narrow band
 * separates a slow pulse from sensor noise.
 */
const BANDS: Band[] = [
  { highCutoffHz: 5, maxBpm: 210 },
  { highCutoffHz: 8, maxBpm: 210 },
  { highCutoffHz: 2.5, maxBpm: 100 },
];

const MIN_COVERAGE = 0.8;
const MAX_PERIOD_DISAGREEMENT = 0.15;
const MIN_SHAPE_CORRELATION = 0.82;
const MIN_PULSE_SCORE = 0.78;
const SKEWNESS_WEIGHT = 0.4;
const MIN_STEP_FREE_SHARE = 0.6;

interface Reading {
  bpm: number;
  skewness: number;
  quality: number;
}

/** Returns null unless one channel's `levels` pass every quality check. */
function readChannel(timesMs: number[], levels: number[], band: Band): Reading | null {
  const waveform = extractWaveform(timesMs, levels, band.highCutoffHz);
  const period = estimatePeriod(waveform);
  const skewness = sampleSkewness(waveform);
  // Noise is neither periodic nor skewed. An irregular pulse is still skewed by its sharp beats.
  const pulseScore = period.periodicity + SKEWNESS_WEIGHT * Math.min(1, skewness);
  if (Number.isNaN(pulseScore) || pulseScore < MIN_PULSE_SCORE) return null;

  const beats = findBeats(waveform, period.length);
  const intervals = selectPlausibleIntervals(beats, period.length);
  if (sum(intervals) < MIN_COVERAGE * waveform.length) return null;
  const meanInterval = computeMeanInterval(beats, period.length);
  if (Math.abs(meanInterval / period.length - 1) > MAX_PERIOD_DISAGREEMENT) return null;
  const bpm = (60 * SAMPLE_RATE_HZ) / meanInterval;
  if (bpm < MIN_BPM || bpm > band.maxBpm) return null;

  const shapeCorrelation = measureShapeCorrelation(waveform, beats, period.length);
  if (shapeCorrelation < MIN_SHAPE_CORRELATION) return null;

  // Exposure steps at a regular rate resemble beats, but have nothing periodic between them.
  const stepFreeWaveform = extractWaveform(timesMs, removeSteps(levels), band.highCutoffHz);
  const stepFreePeriodicity = measurePeriodicity(stepFreeWaveform, period.length);
  const minPeriodicity = MIN_STEP_FREE_SHARE * measurePeriodicity(waveform, period.length);
  if (stepFreePeriodicity < minPeriodicity && !recoversBetweenEdges(levels, beats.length))
    return null;

  return { bpm, skewness, quality: shapeCorrelation + period.periodicity };
}

/** Returns the mean rate in beats per minute, unrounded, or null when no pulse can be read. */
export function estimateHeartRate(samples: PulseSample[]): number | null {
  const frames = selectDistinctFrames(samples);
  const durationSeconds = getDurationSeconds(frames);
  if (durationSeconds < MIN_DURATION_SECONDS || durationSeconds > MAX_DURATION_SECONDS) return null;
  if (frames.length / durationSeconds < MIN_FRAME_RATE) return null;

  const timesMs = frames.map((frame) => frame.timeMs);
  const channelLevels = CHANNELS.map((channel) => frames.map((frame) => frame[channel]));
  for (const band of BANDS) {
    const [best] = channelLevels
      .flatMap((levels) => readChannel(timesMs, levels, band) ?? [])
      .sort((left, right) => right.quality - left.quality);
    if (best && !isAliasedFlicker(frames, best.skewness)) return best.bpm;
  }
  return null;
}
