import type { RouteDefinition } from '@/navigation/types';

import { CycleScreen } from './Cycle.screen';
import { CycleDaySheet } from './CycleDay.sheet';
import { PregnancySheet } from './Pregnancy.sheet';

declare module '@/navigation/types' {
  interface RouteParameters {
    Cycle: undefined;
    /** `date` defaults to today. */
    CycleDay: { date?: string };
    Pregnancy: undefined;
  }
}

export const cycleRoutes: RouteDefinition[] = [
  { name: 'Cycle', component: CycleScreen },
  { name: 'CycleDay', component: CycleDaySheet, presentation: 'sheet' },
  { name: 'Pregnancy', component: PregnancySheet, presentation: 'sheet' },
];
