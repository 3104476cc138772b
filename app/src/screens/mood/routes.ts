import type { MoodScore } from '@/components/mood/mood-scores';
import type { RouteDefinition } from '@/navigation/types';

import { CheckInSheet } from './CheckIn.sheet';
import { MoodScreen } from './Mood.screen';

declare module '@/navigation/types' {
  interface RouteParameters {
    /** With `entryId`, edits that entry. Otherwise starts a new one, at `score` if given. */
    CheckIn: { entryId?: string; score?: MoodScore };
    Mood: undefined;
  }
}

export const moodRoutes: RouteDefinition[] = [
  { name: 'CheckIn', component: CheckInSheet, presentation: 'sheet' },
  { name: 'Mood', component: MoodScreen },
];
