import type { RouteDefinition } from '@/navigation/types';

import { SleepScreen } from './Sleep.screen';
import { SleepEntrySheet } from './SleepEntry.sheet';
import { SleepHistoryScreen } from './SleepHistory.screen';

declare module '@/navigation/types' {
  interface RouteParameters {
    Sleep: undefined;
    /** With `entryId`, edits that entry. Otherwise starts a new one. */
    SleepEntry: { entryId?: string };
    SleepHistory: undefined;
  }
}

export const sleepRoutes: RouteDefinition[] = [
  { name: 'Sleep', component: SleepScreen },
  { name: 'SleepEntry', component: SleepEntrySheet, presentation: 'sheet' },
  { name: 'SleepHistory', component: SleepHistoryScreen },
];
