import type { components } from '@/services/api/schema';

import { formatInteger } from '../numbers/format';
import { getLocalDate } from '../time/local-time';

type DrinkData = components['schemas']['WaterEntryData'];
export type WaterGoalData = components['schemas']['WaterGoalData'];

export const GLASS_ML = 250;
export const DRINK_ML_RANGE = { minimum: GLASS_ML, maximum: 2000 };
export const GOAL_ML_RANGE = { minimum: 500, maximum: 6000 };
const DEFAULT_GOAL_ML = 2000;
const ML_PER_US_FLUID_OUNCE = 29.5735;

export interface WaterDay {
  date: string;
  ml: number;
  goalMl: number;
}

export function formatMillilitres(ml: number): string {
  return `${formatInteger(ml)} ml`;
}

export function formatFluidOunces(ml: number): string {
  return `${formatInteger(Math.round(ml / ML_PER_US_FLUID_OUNCE))} fl oz`;
}

/** `goals` is ascending by `effective_from`. */
export function getGoalMl(goals: readonly { data: WaterGoalData }[], date: string): number {
  return goals.findLast(({ data }) => data.effective_from <= date)?.data.goal_ml ?? DEFAULT_GOAL_ML;
}

/** Returns a lookup of each date's total and goal. A date without a drink has 0 ml. */
export function indexWaterDays(
  drinks: readonly { data: DrinkData }[],
  goals: readonly { data: WaterGoalData }[],
): (date: string) => WaterDay {
  const mlByDate = new Map<string, number>();
  for (const { data } of drinks) {
    const date = getLocalDate(data.at, data.utc_offset_minutes);
    mlByDate.set(date, (mlByDate.get(date) ?? 0) + data.ml);
  }
  return (date) => ({ date, ml: mlByDate.get(date) ?? 0, goalMl: getGoalMl(goals, date) });
}

export function isGoalMet({ ml, goalMl }: WaterDay): boolean {
  return ml >= goalMl;
}

export function countRemainingGlasses({ ml, goalMl }: WaterDay): number {
  return Math.max(0, Math.ceil((goalMl - ml) / GLASS_ML));
}

/** Whether the goal was met, for each day with a drink. `today` is open until its goal is met. */
export function getGoalOutcomes(days: readonly WaterDay[], today: string): Map<string, boolean> {
  return new Map(
    days
      .filter((day) => day.ml > 0 && (day.date < today || isGoalMet(day)))
      .map((day) => [day.date, isGoalMet(day)]),
  );
}

export function describeWaterDay({ ml, goalMl }: WaterDay): string {
  return ml === 0 ? 'No water logged' : `${formatInteger(ml)} of ${formatMillilitres(goalMl)}`;
}
