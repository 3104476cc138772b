import FFT from 'fft.js';
import { sumSimple } from 'simple-statistics';

/** Every signal is resampled to this rate, whatever the camera's frame rate. */
export const SAMPLE_RATE_HZ = 30;

const FILTER_ORDER = 4;

/** Returns the difference between each value and the one before it. */
export function computeDifferences(values: number[]): number[] {
  return values.slice(1).map((value, index) => value - (values[index] ?? value));
}

/** Interpolates linearly at a fractional `index`. Values outside the array are 0. */
export function interpolateValue(values: number[], index: number): number {
  const lowerIndex = Math.floor(index);
  const lowerValue = values[lowerIndex] ?? 0;
  return lowerValue + ((values[lowerIndex + 1] ?? 0) - lowerValue) * (index - lowerIndex);
}

/** Interpolates `values`, taken at the ascending `timesMs`, to SAMPLE_RATE_HZ. */
export function resampleSignal(timesMs: number[], values: number[]): number[] {
  const resampled: number[] = [];
  const startMs = timesMs[0] ?? 0;
  const getNextTimeMs = () => startMs + (resampled.length * 1000) / SAMPLE_RATE_HZ;
  computeDifferences(timesMs).forEach((gapMs, index) => {
    const gapStartMs = timesMs[index] ?? 0;
    while (getNextTimeMs() < gapStartMs + gapMs) {
      resampled.push(interpolateValue(values, index + (getNextTimeMs() - gapStartMs) / gapMs));
    }
  });
  return resampled;
}

/** A zero-phase band-pass with a Butterworth magnitude response. */
export function applyBandPass(
  values: number[],
  lowCutoffHz: number,
  highCutoffHz: number,
): number[] {
  // The padding keeps the filter's response to one end from wrapping around to the other.
  const size = 2 ** Math.ceil(Math.log2(values.length + 4 * SAMPLE_RATE_HZ));
  const fft = new FFT(size);
  const padded = Array.from({ length: size }, (_, index) => values[index] ?? 0);
  const spectrum: number[] = fft.createComplexArray();
  fft.realTransform(spectrum, padded);
  fft.completeSpectrum(spectrum);
  const filteredSpectrum = spectrum.map((component, index) => {
    const bin = Math.floor(index / 2);
    const frequencyHz = (Math.min(bin, size - bin) * SAMPLE_RATE_HZ) / size;
    const highPassLoss = 1 + (lowCutoffHz / frequencyHz) ** (2 * FILTER_ORDER);
    const lowPassLoss = 1 + (frequencyHz / highCutoffHz) ** (2 * FILTER_ORDER);
    return component / Math.sqrt(highPassLoss * lowPassLoss);
  });
  const output: number[] = fft.createComplexArray();
  fft.inverseTransform(output, filteredSpectrum);
  return values.map((_, index) => output[2 * index] ?? 0);
}

/** Returns the normalised autocorrelation of zero-mean `values` at each lag from 0 to `maxLag`. */
export function computeAutocorrelation(values: number[], maxLag: number): number[] {
  // The energy of the two overlapping parts, each of which loses one value per lag.
  let energy = 2 * sumSimple(values.map((value) => value * value));
  return Array.from({ length: maxLag + 1 }, (_, lag) => {
    let product = 0;
    for (let index = lag; index < values.length; index++) {
      product += (values[index] ?? 0) * (values[index - lag] ?? 0);
    }
    const correlation = energy > 0 ? (2 * product) / energy : 0;
    energy -= (values[lag] ?? 0) ** 2 + (values.at(-1 - lag) ?? 0) ** 2;
    return correlation;
  });
}

export interface Peak {
  /** Fractional index into the signal. */
  index: number;
  height: number;
}

/** Returns the positive local maxima, each refined by a parabola through its neighbours. */
export function findPeaks(values: number[]): Peak[] {
  const peaks: Peak[] = [];
  values.forEach((value, index) => {
    const previous = values[index - 1] ?? Infinity;
    const next = values[index + 1] ?? Infinity;
    if (value <= 0 || value <= previous || value < next) return;
    const offset = (previous - next) / (2 * (previous - 2 * value + next));
    peaks.push({ index: index + offset, height: value - ((previous - next) * offset) / 4 });
  });
  return peaks;
}
