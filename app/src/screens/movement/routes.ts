import type { RouteDefinition } from '@/navigation/types';

import { MovementScreen } from './Movement.screen';
import { RunScreen } from './recording/Run.screen';
import { RunSummaryScreen } from './RunSummary.screen';

declare module '@/navigation/types' {
  interface RouteParameters {
    Movement: undefined;
    /** Shows the run in progress, or prepares a new one. */
    Run: undefined;
    /** `isNew` marks a run that has just been recorded. */
    RunSummary: { workoutId: string; isNew?: boolean };
  }
}

export const movementRoutes: RouteDefinition[] = [
  { name: 'Movement', component: MovementScreen },
  { name: 'Run', component: RunScreen, presentation: 'full-screen' },
  { name: 'RunSummary', component: RunSummaryScreen },
];
