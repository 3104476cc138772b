import { median, sum } from 'simple-statistics';
import {
  type Band,
  createScaledBand,
  DEFAULT_BAND,
  NARROW_BAND,
  splitIntoSegments,
  WIDE_BAND,
} from './bands';
import {
  computeMeanInterval,
  findBeats,
  hasUncountedBeats,
  measureShapeCorrelation,
  selectPlausibleIntervals,
} from './beats';
import { isAliasedFlicker } from './flicker';
import { CHANNELS, getDurationSeconds, type PulseSample, selectDistinctFrames } from './frames';
import { estimatePeriod, measurePeriodicity, type Period } from './period';
import { SAMPLE_RATE_HZ } from './signal';
import { recoversBetweenEdges, removeSteps } from './steps';
import { extractWaveform, measureSkewness } from './waveform';

/** Over a shorter time, noise is too often periodic by chance. */
const MIN_DURATION_SECONDS = 15;
const MAX_DURATION_SECONDS = 300;
/** Distinct frames per second. 180 bpm needs more than 6. */
const MIN_FRAME_RATE = 8;
const MIN_BPM = 35;
const MIN_FAST_PULSE_HZ = 1.3;

const MIN_COVERAGE = 0.8;
const MAX_RATE_DISAGREEMENT = 0.15;
const MIN_SHAPE_CORRELATION = 0.82;
const MIN_PULSE_SCORE = 0.78;
const SKEWNESS_WEIGHT = 0.4;
const MIN_STEP_FREE_SHARE = 0.7;
const MIN_STEP_FREE_PERIODICITY = 0.35;

/** One channel, filtered to one band. */
interface Analysis {
  levels: number[];
  band: Band;
  waveform: number[];
  segments: number[][];
  period: Period;
}

interface Reading {
  bpm: number;
  skewness: number;
  quality: number;
}

/** Noise is neither periodic nor skewed. An irregular pulse is still skewed by its sharp beats. */
function computePulseScore(period: Period, skewness: number): number {
  // Skewness by chance falls with the square root of the beat count, so a fast pulse needs less.
  const pulseHz = SAMPLE_RATE_HZ / period.length;
  const significance = skewness * Math.sqrt(Math.max(1, pulseHz));
  return period.periodicity + SKEWNESS_WEIGHT * Math.min(1, significance);
}

function analyzeChannel(timesMs: number[], levels: number[], band: Band): Analysis {
  const waveform = extractWaveform(timesMs, levels, band);
  const segments = splitIntoSegments(waveform, band);
  return { levels, band, waveform, segments, period: estimatePeriod(segments) };
}

/** Adds an analysis in a band scaled to the period, when that period is short. */
function addScaledAnalysis(timesMs: number[], analysis: Analysis): Analysis[] {
  const band = createScaledBand(analysis.period.length);
  if (analysis.band !== DEFAULT_BAND || band.pulseHz < MIN_FAST_PULSE_HZ) return [analysis];
  return [analysis, analyzeChannel(timesMs, analysis.levels, band)];
}

/** Returns null unless `analysis` passes every quality check. */
function readPulse(timesMs: number[], analysis: Analysis): Reading | null {
  const { levels, band, waveform, segments, period } = analysis;
  const skewness = measureSkewness(segments);
  if (skewness < (band.minSkewness ?? 0)) return null;
  if (computePulseScore(period, skewness) < MIN_PULSE_SCORE) return null;

  const beats = findBeats(waveform, period.length);
  const intervals = selectPlausibleIntervals(beats, period.length);
  if (sum(intervals) < MIN_COVERAGE * waveform.length) return null;
  if (hasUncountedBeats(waveform, beats)) return null;
  const meanInterval = computeMeanInterval(beats, period.length);
  if (Math.abs(meanInterval / period.length - 1) > MAX_RATE_DISAGREEMENT) return null;
  const bpm = (60 * SAMPLE_RATE_HZ) / meanInterval;
  if (bpm < MIN_BPM || bpm > band.maxBpm) return null;

  const shapeCorrelation = measureShapeCorrelation(waveform, beats, period.length);
  if (shapeCorrelation < MIN_SHAPE_CORRELATION) return null;

  // Exposure steps at a regular rate resemble beats, but have nothing periodic between them.
  const stepFreeWaveform = extractWaveform(timesMs, removeSteps(levels), band);
  const stepFreeSegments = splitIntoSegments(stepFreeWaveform, band);
  const stepFreePeriodicity = measurePeriodicity(stepFreeSegments, period.length);
  const minPeriodicity = Math.max(
    MIN_STEP_FREE_PERIODICITY,
    MIN_STEP_FREE_SHARE * measurePeriodicity(segments, period.length),
  );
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
  for (const band of [DEFAULT_BAND, WIDE_BAND, NARROW_BAND]) {
    const readings = channelLevels
      .flatMap((levels) => addScaledAnalysis(timesMs, analyzeChannel(timesMs, levels, band)))
      .flatMap((analysis) => readPulse(timesMs, analysis) ?? []);
    const [best] = readings.sort((left, right) => right.quality - left.quality);
    if (!best || isAliasedFlicker(frames, best.skewness)) continue;
    // A single reading may miss a few weak beats, so all that agree with the best one count.
    const rates = readings.map((reading) => reading.bpm);
    return median(rates.filter((bpm) => Math.abs(bpm / best.bpm - 1) <= MAX_RATE_DISAGREEMENT));
  }
  return null;
}
