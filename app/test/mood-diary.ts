import { normal } from 'jstat';

import type { PatternDay } from '../src/lib/mood/patterns';
import { getWeekday, listDates, shiftDate } from '../src/lib/time/calendar';
import { createRandom } from './random';

export const EFFECT_FACTOR = 'factor 0';

const FIRST_DATE = '2026-01-05';
const MEAN_MOOD = 3;
const MOOD_DEVIATION = 0.75;
const MOOD_CORRELATION = 0.5;
const UNLOGGED_RATE = 0.15;
/** Share of days with a routine factor, on its two weekdays and on the other five. */
const ROUTINE_DAY_RATE = 0.85;
const OFF_DAY_RATE = 0.08;

const DEFAULT_OPTIONS = {
  dayCount: 90,
  factorCount: 15,
  /** Score points that EFFECT_FACTOR adds; it is present on a third of the days. */
  effect: 0,
  /** Whether the effect also carries over to later days, as the rest of the mood does. */
  hasCarryover: false,
  scoresPerDay: 1,
  /** Probability that a factor in streaks (every third factor) repeats its previous state. */
  streakiness: 0.75,
  /** Range of the share of days on which the other factors are present. */
  minFactorRate: 0.15,
  maxFactorRate: 0.5,
  /** Score points added at weekends, when every second factor is also twice as frequent. */
  weekendLift: 0,
  /** Standard deviation in score points of the seven weekdays' own mood levels. */
  weekdayDeviation: 0,
  /** Whether every second factor is a routine on two weekdays, such as Monday and Thursday. */
  hasRoutines: false,
  /** Amplitude in score points of a 120-day cycle, which the factors' frequencies also follow. */
  driftAmplitude: 0,
  /** Probability that a day has the lowest score, whatever else happens. */
  outlierRate: 0,
  unknownRate: 0,
};

export type DiaryOptions = Partial<typeof DEFAULT_OPTIONS>;

/** Simulates one member's diary: whole scores from a latent AR(1) mood, with unlogged days. */
export function simulateDiary(seed: number, overrides: DiaryOptions = {}): PatternDay[] {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const random = createRandom(seed);
  const sampleNormal = (deviation: number) => normal.inv(random(), 0, deviation);
  const rateRange = options.maxFactorRate - options.minFactorRate;
  const factors = Array.from({ length: options.factorCount }, (_, index) => {
    const rate = index === 0 ? 1 / 3 : options.minFactorRate + random() * rateRange;
    return { name: `factor ${index}`, rate, isPresent: random() < rate };
  });
  const driftPhase = random() * 2 * Math.PI;
  const weekdayLevels = Array.from({ length: 7 }, () =>
    options.weekdayDeviation > 0 ? sampleNormal(options.weekdayDeviation) : 0,
  );
  let latentMood = sampleNormal(MOOD_DEVIATION);

  const dates = listDates(FIRST_DATE, shiftDate(FIRST_DATE, options.dayCount - 1));
  return dates.flatMap((date, dayIndex) => {
    const weekday = getWeekday(date);
    const lift = weekday >= 6 ? options.weekendLift : 0;
    const drift = options.driftAmplitude * Math.sin(driftPhase + (2 * Math.PI * dayIndex) / 120);
    factors.forEach((factor, index) => {
      if (options.hasRoutines && index % 2 === 1) {
        const isRoutineDay = [index % 7, (index + 3) % 7].includes(weekday - 1);
        factor.isPresent = random() < (isRoutineDay ? ROUTINE_DAY_RATE : OFF_DAY_RATE);
        return;
      }
      if (index % 3 === 2 && random() < options.streakiness) return;
      const rateScale = (lift > 0 && index % 2 === 1 ? 2 : 1) * (1 + drift / 2);
      factor.isPresent = random() < factor.rate * rateScale;
    });

    const effect = factors[0]?.isPresent ? options.effect : 0;
    const innovation = sampleNormal(MOOD_DEVIATION * Math.sqrt(1 - MOOD_CORRELATION ** 2));
    latentMood = MOOD_CORRELATION * latentMood + innovation;
    const mood = MEAN_MOOD + latentMood + effect + lift + drift + (weekdayLevels[weekday - 1] ?? 0);
    if (options.hasCarryover) latentMood += effect;
    if (random() < UNLOGGED_RATE) return [];

    let scoreSum = 0;
    for (let index = 0; index < options.scoresPerDay; index += 1) {
      const noise = options.scoresPerDay > 1 ? sampleNormal(0.5) : 0;
      scoreSum += Math.min(5, Math.max(1, Math.round(mood + noise)));
    }
    const unknownFactors = factors.filter(() => random() < options.unknownRate);
    return {
      date,
      mood: random() < options.outlierRate ? 1 : scoreSum / options.scoresPerDay,
      factors: factors
        .filter((factor) => factor.isPresent && !unknownFactors.includes(factor))
        .map((factor) => factor.name),
      unknownFactors: unknownFactors.map((factor) => factor.name),
    };
  });
}

/** Returns the share of `diaryCount` seeded diaries for which `predicate` holds. */
export function measureDiaryRate(
  diaryCount: number,
  options: DiaryOptions,
  predicate: (days: PatternDay[]) => boolean,
): number {
  const seeds = Array.from({ length: diaryCount }, (_, index) => index + 1);
  return seeds.filter((seed) => predicate(simulateDiary(seed, options))).length / diaryCount;
}
