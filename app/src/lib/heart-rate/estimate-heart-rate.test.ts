import { mean } from 'simple-statistics';
import {
  addSlowMovement,
  createIrregularPulseSamples,
  createPulseSamples,
  degradeTiming,
  PULSE_FREE_SIGNALS,
} from '../../../test/pulse-signals';
import { createRandom } from '../../../test/random';
import { estimateHeartRate } from './estimate-heart-rate';

const RATES = [40, 55, 72, 100, 140, 180];

describe('a pulse', () => {
  it.each(RATES)('of %i bpm is read at 15 frames a second', (bpm) => {
    expect(estimateHeartRate(createPulseSamples(bpm))).toBeCloseTo(bpm, 0);
  });

  it.each(RATES)('of %i bpm is read with dropped frames and uneven timestamps', (bpm) => {
    expect(estimateHeartRate(degradeTiming(createPulseSamples(bpm)))).toBeCloseTo(bpm, 0);
  });

  it('of 180 bpm is read through slower movement', () => {
    const samples = degradeTiming(addSlowMovement(createPulseSamples(180)));

    expect(estimateHeartRate(samples)).toBeCloseTo(180, 0);
  });

  it.each([140, 180])('of about %i bpm is read when its intervals vary by ±20%%', (bpm) => {
    const random = createRandom(2);
    const intervalsMs = Array.from(
      { length: bpm / 2 },
      () => (60_000 / bpm) * (0.8 + 0.4 * random()),
    );
    const samples = degradeTiming(createIrregularPulseSamples(intervalsMs));

    expect(estimateHeartRate(samples)).toBeCloseTo(60_000 / mean(intervalsMs), 0);
  });

  it('is refused, not halved, when short and long intervals alternate', () => {
    expect(estimateHeartRate(degradeTiming(createIrregularPulseSamples([440, 720])))).toBeNull();
  });

  it('is read at 30 frames a second', () => {
    expect(estimateHeartRate(createPulseSamples(72, { frameRate: 30 }))).toBeCloseTo(72, 0);
  });

  it('is read when red is saturated and blue is 0', () => {
    const samples = createPulseSamples(72).map((sample) => ({ ...sample, red: 255, blue: 0 }));

    expect(estimateHeartRate(samples)).toBeCloseTo(72, 0);
  });

  it('is read from frames that are not red', () => {
    const samples = createPulseSamples(72).map((sample) => ({ ...sample, red: sample.green }));

    expect(estimateHeartRate(samples)).toBeCloseTo(72, 0);
  });

  it('is read across an exposure step', () => {
    const samples = createPulseSamples(72).map(({ timeMs, red, green, blue }) => {
      const gain = timeMs < 12_000 ? 1 : 0.7;
      return { timeMs, red: red * gain, green: green * gain, blue: blue * gain };
    });

    expect(estimateHeartRate(samples)).toBeCloseTo(72, 0);
  });

  it('is read when a few samples are NaN', () => {
    const samples = createPulseSamples(72).map((sample, index) =>
      index % 100 === 0 ? { ...sample, red: NaN } : sample,
    );

    expect(estimateHeartRate(samples)).toBeCloseTo(72, 0);
  });

  it('is read from unordered samples, which are not mutated', () => {
    const samples = createPulseSamples(72).reverse();

    expect(estimateHeartRate(samples)).toBeCloseTo(72, 0);
    expect(samples.at(-1)?.timeMs).toBe(0);
  });

  it('is refused when it covers only half of the scan', () => {
    const movement = PULSE_FREE_SIGNALS['coloured noise']({}).slice(225);

    expect(estimateHeartRate([...createPulseSamples(72).slice(0, 225), ...movement])).toBeNull();
  });

  it('is refused when it is shorter than 15 seconds', () => {
    expect(estimateHeartRate(createPulseSamples(72, { durationSeconds: 14 }))).toBeNull();
  });

  it('is refused at fewer than 8 frames a second', () => {
    expect(estimateHeartRate(createPulseSamples(72, { frameRate: 5 }))).toBeNull();
  });
});

describe('input without a pulse', () => {
  it.each(Object.entries(PULSE_FREE_SIGNALS))('is refused: %s', (_name, createSamples) => {
    const results = [15, 30].flatMap((frameRate) =>
      [1, 2].map((seed) => estimateHeartRate(createSamples({ seed, frameRate }))),
    );

    expect(results).toEqual([null, null, null, null]);
  });

  it.each([
    ['a constant colour', { red: 200, green: 40, blue: 20 }],
    ['NaN colours', { red: NaN, green: NaN, blue: NaN }],
    ['infinite timestamps', { timeMs: Infinity }],
    ['a single timestamp', { timeMs: 0 }],
  ])('is refused: %s', (_name, overrides) => {
    const samples = createPulseSamples(72).map((sample) => ({ ...sample, ...overrides }));

    expect(estimateHeartRate(samples)).toBeNull();
  });

  it.each([170, 250])('is refused: an exposure that alternates every %i ms', (stepMs) => {
    const samples = PULSE_FREE_SIGNALS.drift({}).map((sample) => ({
      ...sample,
      red: sample.red + 4 * (Math.floor(sample.timeMs / stepMs) % 2),
    }));

    expect(estimateHeartRate(samples)).toBeNull();
  });

  it('is refused: a noiseless linear ramp', () => {
    const samples = createPulseSamples(72).map(({ timeMs }) => ({
      timeMs,
      red: 100 + timeMs / 1000,
      green: 40,
      blue: 20,
    }));

    expect(estimateHeartRate(samples)).toBeNull();
  });

  it('is refused: no samples', () => {
    expect(estimateHeartRate([])).toBeNull();
  });
});
