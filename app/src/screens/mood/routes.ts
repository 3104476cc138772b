import type { MoodScore } from '@/components/mood/mood-scores';
import type { RouteDefinition } from '@/navigation/types';

import { CheckInSheet } from './CheckIn.sheet';
import { DaylioImportScreen } from './DaylioImport.screen';
import { MoodScreen } from './Mood.screen';
import { MoodDayScreen } from './MoodDay.screen';
import { MoodSearchScreen } from './MoodSearch.screen';
import { MoodTagScreen } from './MoodTag.screen';
import { MoodTagFormSheet } from './MoodTagForm.sheet';
import { MoodTagsScreen } from './MoodTags.screen';
import { WeeklyReviewScreen } from './WeeklyReview.screen';

declare module '@/navigation/types' {
  interface RouteParameters {
    /** With `entryId`, edits that entry. Otherwise starts one, at `score` and on a past `date` if given. */
    CheckIn: { entryId?: string; score?: MoodScore; date?: string };
    DaylioImport: undefined;
    Mood: undefined;
    MoodDay: { date: string };
    MoodSearch: undefined;
    /** `dayCount` is the range that is shown first. */
    MoodTag: { tagKey: string; dayCount: number };
    /** Without `tagKey`, adds a tag. */
    MoodTagForm: { tagKey?: string };
    MoodTags: undefined;
    WeeklyReview: undefined;
  }
}

export const moodRoutes: RouteDefinition[] = [
  { name: 'CheckIn', component: CheckInSheet, presentation: 'sheet' },
  { name: 'DaylioImport', component: DaylioImportScreen },
  { name: 'Mood', component: MoodScreen },
  { name: 'MoodDay', component: MoodDayScreen },
  { name: 'MoodSearch', component: MoodSearchScreen },
  { name: 'MoodTag', component: MoodTagScreen },
  { name: 'MoodTagForm', component: MoodTagFormSheet, presentation: 'sheet' },
  { name: 'MoodTags', component: MoodTagsScreen, presentation: 'full-screen' },
  { name: 'WeeklyReview', component: WeeklyReviewScreen },
];
