import type { RouteDefinition } from '@/navigation/types';

import { DrinkSheet } from './Drink.sheet';
import { MealSheet } from './Meal.sheet';
import { NutritionScreen } from './Nutrition.screen';
import { WaterGoalSheet } from './WaterGoal.sheet';

declare module '@/navigation/types' {
  interface RouteParameters {
    Nutrition: undefined;
    /** With `entryId`, edits that meal. Otherwise starts a new one, on `date` if given. */
    Meal: { entryId?: string; date?: string };
    /** With `entryId`, edits that drink. Otherwise starts a new one. */
    Drink: { entryId?: string };
    WaterGoal: undefined;
  }
}

export const nutritionRoutes: RouteDefinition[] = [
  { name: 'Nutrition', component: NutritionScreen },
  { name: 'Meal', component: MealSheet, presentation: 'sheet' },
  { name: 'Drink', component: DrinkSheet, presentation: 'sheet' },
  { name: 'WaterGoal', component: WaterGoalSheet, presentation: 'sheet' },
];
