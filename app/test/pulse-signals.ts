// Imports neither Jest nor React Native, so that benchmarks and the preview can use it.
import type { PulseSample } from '@/lib/heart-rate/frames';
import { createRandom } from './random';

export interface SignalOptions {
  seed?: number;
  frameRate?: number;
  durationSeconds?: number;
}

/** Returns the relative change in brightness at a time. It is called in time order. */
type Modulation = (timeSeconds: number) => number;
type Random = () => number;

const FINGERTIP_COLOR = { red: 210, green: 48, blue: 22 };
const ROOM_COLOR = { red: 120, green: 112, blue: 96 };
const SENSOR_NOISE = 0.1;

function createSamples(
  createModulation: (random: Random) => Modulation,
  { seed = 1, frameRate = 15, durationSeconds = 30 }: SignalOptions,
  color = FINGERTIP_COLOR,
): PulseSample[] {
  const random = createRandom(seed);
  const modulate = createModulation(random);
  return Array.from({ length: Math.round(durationSeconds * frameRate) }, (_, index) => {
    const gain = 1 + modulate(index / frameRate);
    const measureLevel = (level: number) => level * gain + SENSOR_NOISE * (random() - 0.5);
    return {
      timeMs: (index * 1000) / frameRate,
      red: measureLevel(color.red),
      green: measureLevel(color.green),
      blue: measureLevel(color.blue),
    };
  });
}

/** A fingertip with a mean rate of `bpm`, which breathing varies by 4% every five seconds. */
export function createPulseSamples(bpm: number, options: SignalOptions = {}): PulseSample[] {
  const modulate: Modulation = (timeSeconds) => {
    const breath = Math.sin((2 * Math.PI * timeSeconds) / 5);
    const phase = ((2 * Math.PI * timeSeconds + 0.2 * breath) * bpm) / 60;
    const volume = Math.sin(phase) + 0.45 * Math.sin(2 * phase) + 0.15 * Math.sin(3 * phase);
    return 0.005 * breath - 0.006 * volume;
  };
  return createSamples(() => modulate, options);
}

/** A fingertip whose beats have a sharp edge, and repeat the cycle of `intervalsMs`. */
export function createIrregularPulseSamples(intervalsMs: number[]): PulseSample[] {
  let [beatCount, startMs, intervalMs] = [0, 0, 0];
  const modulate: Modulation = (timeSeconds) => {
    while (1000 * timeSeconds >= startMs + intervalMs) {
      startMs += intervalMs;
      intervalMs = intervalsMs[beatCount++ % intervalsMs.length] ?? Infinity;
    }
    const phase = (1000 * timeSeconds - startMs) / intervalMs;
    return -0.012 * Math.min(phase / 0.25, (1 - phase) / 0.75);
  };
  return createSamples(() => modulate, {});
}

/** First-order autoregressive noise: white at a `correlation` of 0, a random walk at 1. */
function createNoise(random: Random, correlation: number): Modulation {
  let level = 0;
  return () => (level = correlation * level + 0.01 * (random() - 0.5));
}

/** Noise whose power lies in the pulse band, as from a finger that keeps moving. */
function createMovement(random: Random): Modulation {
  const waves = Array.from({ length: 80 }, () => ({ hz: 0.3 + 3.5 * random(), phase: random() }));
  return (timeSeconds) =>
    waves.reduce(
      (total, { hz, phase }) => total + 0.002 * Math.sin(2 * Math.PI * (hz * timeSeconds + phase)),
      0,
    );
}

/** Adds movement of 0.1 to 1.3 Hz, whose amplitude is about three times that of the pulse. */
export function addSlowMovement(samples: PulseSample[]): PulseSample[] {
  const modulate = createMovement(createRandom(1));
  return samples.map(({ timeMs, red, green, blue }) => {
    const gain = 1 + modulate(timeMs / 3000);
    return { timeMs, red: red * gain, green: green * gain, blue: blue * gain };
  });
}

function createSteps(getStepSeconds: () => number, getLevel: (step: number) => number): Modulation {
  let [stepCount, level, nextStepSeconds] = [0, 0, 0];
  return (timeSeconds) => {
    if (timeSeconds >= nextStepSeconds) {
      level = getLevel(stepCount++);
      nextStepSeconds += getStepSeconds();
    }
    return level;
  };
}

function createRandomSteps(random: Random): Modulation {
  return createSteps(
    () => 0.3 + 3 * random(),
    () => 0.1 * random(),
  );
}

function createRegularSteps(random: Random, getLevel: (step: number) => number): Modulation {
  const stepSeconds = 0.4 + random();
  return createSteps(() => stepSeconds, getLevel);
}

function createFastSteps(random: Random): Modulation {
  const stepSeconds = 0.15 + 0.2 * random();
  return createSteps(
    () => stepSeconds,
    (step) => 0.02 * (step % 2),
  );
}

function createWave(frequencyHz: number): Modulation {
  return (timeSeconds) => 0.02 * Math.sin(2 * Math.PI * frequencyHz * timeSeconds);
}

/** Each run of `runLength` samples has the colour of its first, as when only keyframes decode. */
function repeatFrames(samples: PulseSample[], runLength: number): PulseSample[] {
  return samples.map((sample, index) => ({
    ...(samples[index - (index % runLength)] ?? sample),
    timeMs: sample.timeMs,
  }));
}

/** Drops each frame with the probability `dropRate`, and misreports times by up to `jitterMs`. */
export function degradeTiming(
  samples: PulseSample[],
  { dropRate = 0.1, jitterMs = 15, seed = 1 } = {},
): PulseSample[] {
  const random = createRandom(seed);
  return samples
    .filter(() => random() >= dropRate)
    .map((sample) => ({ ...sample, timeMs: sample.timeMs + jitterMs * (2 * random() - 1) }));
}

export const PULSE_FREE_SIGNALS = {
  'white noise': (options) => createSamples((random) => createNoise(random, 0), options),
  'coloured noise': (options) => createSamples((random) => createNoise(random, 0.8), options),
  'a random walk': (options) => createSamples((random) => createNoise(random, 1), options),
  movement: (options) => createSamples(createMovement, options),
  drift: (options) => createSamples((random) => createWave(0.01 + 0.4 * random()), options),
  'random exposure steps': (options) => createSamples(createRandomSteps, options),
  'alternating exposure steps': (options) =>
    createSamples((random) => createRegularSteps(random, (step) => 0.02 * (step % 2)), options),
  'fast exposure steps': (options) => createSamples(createFastSteps, options),
  'rising exposure steps': (options) =>
    createSamples((random) => createRegularSteps(random, (step) => 0.002 * step), options),
  'repeated frames': (options) => repeatFrames(createPulseSamples(70, options), 15),
  // Lamps flicker at 100 or 120 Hz. A frame rate slightly off nominal aliases that to any rate.
  'aliased flicker': (options) =>
    createSamples((random) => createWave(120 + 7 * random()), options, ROOM_COLOR),
} satisfies Record<string, (options: SignalOptions) => PulseSample[]>;
