import type { RouteDefinition } from '@/navigation/types';

import { ExportRunSheet } from './files/ExportRun.sheet';
import { ImportRunScreen } from './files/ImportRun.screen';
import { MovementScreen } from './Movement.screen';
import { MovementOptionsSheet } from './MovementOptions.sheet';
import { RunScreen } from './recording/Run.screen';
import { StepGoalSheet } from './StepGoal.sheet';
import { RunSummaryScreen } from './summary/RunSummary.screen';
import { TrimRunScreen } from './summary/TrimRun.screen';
import { WorkoutSheet } from './Workout.sheet';
import { WorkoutHistoryScreen } from './WorkoutHistory.screen';

declare module '@/navigation/types' {
  interface RouteParameters {
    ExportRun: { workoutId: string };
    ImportRun: undefined;
    Movement: undefined;
    MovementOptions: undefined;
    /** Shows the run in progress, or prepares a new one. */
    Run: undefined;
    /** `isNew` marks a run that has just been recorded. */
    RunSummary: { workoutId: string; isNew?: boolean };
    StepGoal: undefined;
    TrimRun: { workoutId: string };
    /** With `workoutId`, edits that workout. Otherwise adds one. */
    Workout: { workoutId?: string };
    WorkoutHistory: undefined;
  }
}

export const movementRoutes: RouteDefinition[] = [
  { name: 'ExportRun', component: ExportRunSheet, presentation: 'sheet' },
  { name: 'ImportRun', component: ImportRunScreen },
  { name: 'Movement', component: MovementScreen },
  { name: 'MovementOptions', component: MovementOptionsSheet, presentation: 'sheet' },
  { name: 'Run', component: RunScreen, presentation: 'full-screen' },
  { name: 'RunSummary', component: RunSummaryScreen },
  { name: 'StepGoal', component: StepGoalSheet, presentation: 'sheet' },
  { name: 'TrimRun', component: TrimRunScreen },
  { name: 'Workout', component: WorkoutSheet, presentation: 'sheet' },
  { name: 'WorkoutHistory', component: WorkoutHistoryScreen },
];
