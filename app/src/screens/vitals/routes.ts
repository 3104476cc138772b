import type { VitalType } from '@/lib/vitals/reading';
import type { RouteDefinition } from '@/navigation/types';

import { PulseScanScreen } from './PulseScan.screen';
import { VitalHistoryScreen } from './VitalHistory.screen';
import { VitalReadingSheet } from './VitalReading.sheet';
import { VitalsScreen } from './Vitals.screen';
import { VitalTypeScreen } from './VitalType.screen';

declare module '@/navigation/types' {
  interface RouteParameters {
    Vitals: undefined;
    VitalType: { type: VitalType };
    /** Lists every type unless `type` is given. */
    VitalHistory: { type?: VitalType };
    /** With `readingId`, edits that reading. Otherwise starts a new one, of `type` if given. */
    VitalReading: { readingId?: string; type?: VitalType };
    PulseScan: undefined;
  }
}

export const vitalsRoutes: RouteDefinition[] = [
  { name: 'Vitals', component: VitalsScreen },
  { name: 'VitalType', component: VitalTypeScreen },
  { name: 'VitalHistory', component: VitalHistoryScreen },
  { name: 'VitalReading', component: VitalReadingSheet, presentation: 'sheet' },
  { name: 'PulseScan', component: PulseScanScreen, presentation: 'full-screen' },
];
