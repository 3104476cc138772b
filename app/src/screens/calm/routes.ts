import type { BreathingPatternId } from '@/lib/calm/breathing';
import type { RouteDefinition } from '@/navigation/types';

import { BreatheScreen } from './Breathe.screen';
import { BreathingGuideScreen } from './BreathingGuide.screen';
import { FocusScreen } from './Focus.screen';
import { FocusTimerScreen } from './FocusTimer.screen';
import { SessionSheet } from './Session.sheet';
import { SessionHistoryScreen } from './SessionHistory.screen';

declare module '@/navigation/types' {
  interface RouteParameters {
    Breathe: undefined;
    BreathingGuide: { patternId: BreathingPatternId; minutes: number };
    Focus: undefined;
    FocusTimer: { promptIndex: number; minutes: number };
    Session: { sessionId: string };
    SessionHistory: undefined;
  }
}

export const calmRoutes: RouteDefinition[] = [
  { name: 'Breathe', component: BreatheScreen },
  { name: 'BreathingGuide', component: BreathingGuideScreen },
  { name: 'Focus', component: FocusScreen },
  { name: 'FocusTimer', component: FocusTimerScreen },
  { name: 'Session', component: SessionSheet, presentation: 'sheet' },
  { name: 'SessionHistory', component: SessionHistoryScreen },
];
