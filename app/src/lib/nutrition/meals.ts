import type { components } from '@/services/api/schema';

import { formatInteger } from '../numbers/format';

export type MealData = components['schemas']['MealEntryData'];
export type MealType = MealData['meal'];

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'] as const satisfies MealType[];

export const MEAL_LABELS: Record<MealType, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
};

export function formatKcal(kcal: number): string {
  return `${formatInteger(kcal)} kcal`;
}

/** The type that a new meal starts with, at a local `hour`. */
export function suggestMealType(hour: number): MealType {
  if (hour >= 4 && hour < 11) return 'breakfast';
  if (hour >= 11 && hour < 15) return 'lunch';
  return hour >= 17 && hour < 22 ? 'dinner' : 'snack';
}

/** Returns null when no meal has calories, which is not the same as 0 kcal. */
export function sumKcal(meals: readonly { data: MealData }[]): number | null {
  const values = meals.flatMap(({ data }) => data.kcal ?? []);
  return values.length === 0 ? null : values.reduce((sum, kcal) => sum + kcal);
}

/** `meals` is oldest first. Returns the latest meal of each text, those of `firstType` first. */
export function listRecentMeals(
  meals: readonly { data: MealData }[],
  firstType: MealType,
): MealData[] {
  const latestByText = new Map<string, MealData>();
  for (const { data } of [...meals].reverse()) {
    const key = data.text.toLowerCase();
    if (!latestByText.has(key)) latestByText.set(key, data);
  }
  const latestMeals = [...latestByText.values()];
  return [
    ...latestMeals.filter(({ meal }) => meal === firstType),
    ...latestMeals.filter(({ meal }) => meal !== firstType),
  ];
}
