import type { RouteDefinition } from '@/navigation/types';

import { QuietHoursSheet } from './QuietHours.sheet';
import { RemindersScreen } from './Reminders.screen';

declare module '@/navigation/types' {
  interface RouteParameters {
    QuietHours: undefined;
    Reminders: undefined;
  }
}

export const reminderRoutes: RouteDefinition[] = [
  { name: 'QuietHours', component: QuietHoursSheet, presentation: 'sheet' },
  { name: 'Reminders', component: RemindersScreen },
];
