import type { RouteDefinition } from '@/navigation/types';

import { HabitScreen } from './Habit.screen';
import { HabitFormSheet } from './HabitForm.sheet';
import { HabitsScreen } from './Habits.screen';

declare module '@/navigation/types' {
  interface RouteParameters {
    Habits: undefined;
    Habit: { habitId: string };
    /** With `habitId`, edits that habit. Otherwise starts a new one, called `name` if given. */
    HabitForm: { habitId?: string; name?: string };
  }
}

export const habitRoutes: RouteDefinition[] = [
  { name: 'Habits', component: HabitsScreen },
  { name: 'Habit', component: HabitScreen },
  { name: 'HabitForm', component: HabitFormSheet, presentation: 'sheet' },
];
