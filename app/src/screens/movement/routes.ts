import type { RouteDefinition } from '@/navigation/types';

import { MovementScreen } from './Movement.screen';
import { RunSummaryScreen } from './RunSummary.screen';

declare module '@/navigation/types' {
  interface RouteParameters {
    Movement: undefined;
    /** `isNew` marks a run that has just been recorded. */
    RunSummary: { workoutId: string; isNew?: boolean };
  }
}

export const movementRoutes: RouteDefinition[] = [
  { name: 'Movement', component: MovementScreen },
  { name: 'RunSummary', component: RunSummaryScreen },
];
