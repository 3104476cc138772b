import { mean } from 'jstat';

import type { components } from '@/services/api/schema';

import { groupMoodDays, type MoodRecord } from '../mood/entry';
import { averageMoodDays } from '../mood/statistics';
import {
  getAverageSteps,
  getDailyStepCounts,
  listCompleteDays,
  type StepCount,
} from '../movement/step-counts';
import { sumWorkouts } from '../movement/totals';
import type { WorkoutRecord } from '../movement/workout';
import type { SleepEntry } from '../sleep/entry';
import { groupSleepDays, summarizeSleepDays } from '../sleep/statistics';
import type { VitalReading, VitalType } from '../vitals/reading';
import { summarizeReadings } from '../vitals/statistics';

// Every function here returns null when there is nothing to share.

export type SharedSummary = components['schemas']['SharedSummary'];

export const SUMMARY_TOPICS = ['mood', 'sleep', 'vitals', 'activity'] as const;

export type SummaryTopic = (typeof SUMMARY_TOPICS)[number];

export function computeMoodFigures(entries: readonly MoodRecord[]): SharedSummary['mood'] {
  const averageScore = averageMoodDays(groupMoodDays(entries)).mean;
  if (averageScore === null) return null;
  const scores = entries.map(({ score }) => score);
  return {
    entry_count: entries.length,
    average_score: averageScore,
    lowest_score: Math.min(...scores),
    highest_score: Math.max(...scores),
  };
}

export function computeSleepFigures(entries: readonly SleepEntry[]): SharedSummary['sleep'] {
  const days = groupSleepDays(entries);
  const summary = summarizeSleepDays(days);
  if (!summary) return null;
  const dailyMinutes = days.map(({ minutes }) => minutes);
  return {
    night_count: summary.dayCount,
    average_minutes: summary.meanMinutes,
    shortest_minutes: Math.min(...dailyMinutes),
    longest_minutes: Math.max(...dailyMinutes),
    average_quality: mean(days.map(({ mainEntry }) => mainEntry.quality)),
  };
}

/** Leaves out camera estimates, which a professional could mistake for measurements. */
export function computeVitalsFigures(readings: readonly VitalReading[]): SharedSummary['vitals'] {
  const measurements = readings.filter(({ source }) => source !== 'camera');
  if (measurements.length === 0) return null;
  const summarizeType = (type: VitalType) =>
    summarizeReadings(measurements.filter((reading) => reading.type === type));

  function computeTypeFigures(type: VitalType) {
    const summary = summarizeType(type);
    if (!summary) return null;
    return {
      reading_count: summary.average.readingCount,
      average: summary.average.value1,
      lowest: summary.lowest.value1,
      highest: summary.highest.value1,
    };
  }

  const pressure = summarizeType('bp')?.average;
  return {
    weight: computeTypeFigures('weight'),
    bp: pressure?.value2
      ? {
          reading_count: pressure.readingCount,
          average_systolic: pressure.value1,
          average_diastolic: pressure.value2,
        }
      : null,
    glucose: computeTypeFigures('glucose'),
    hr: computeTypeFigures('hr'),
  };
}

export function computeActivityFigures(
  workouts: readonly WorkoutRecord[],
  stepCounts: readonly StepCount[],
  today: string,
): SharedSummary['activity'] {
  const { workoutCount, minutes, runMeters } = sumWorkouts(workouts);
  const averageSteps = getAverageSteps(listCompleteDays(getDailyStepCounts(stepCounts), today));
  if (workoutCount === 0 && averageSteps === null) return null;
  return {
    workout_count: workoutCount,
    workout_minutes: minutes,
    distance_m: runMeters > 0 ? runMeters : null,
    average_daily_steps: averageSteps,
  };
}
