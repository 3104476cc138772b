import type { RouteDefinition } from '@/navigation/types';

import { DoseSheet } from './Dose.sheet';
import { DoseHistoryScreen } from './DoseHistory.screen';
import { MedicationSheet } from './Medication.sheet';
import { MedicationsScreen } from './Medications.screen';

declare module '@/navigation/types' {
  interface RouteParameters {
    Dose: { doseId: string; date: string };
    DoseHistory: undefined;
    /** Without `medicationId`, adds one. */
    Medication: { medicationId?: string };
    Medications: undefined;
  }
}

export const medicationRoutes: RouteDefinition[] = [
  { name: 'Dose', component: DoseSheet, presentation: 'sheet' },
  { name: 'DoseHistory', component: DoseHistoryScreen },
  { name: 'Medication', component: MedicationSheet, presentation: 'sheet' },
  { name: 'Medications', component: MedicationsScreen },
];
