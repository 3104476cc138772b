import type { TrackingModule } from '@/modules';

import { CalmTiles } from './components/CalmTiles';
import { CalmTrendCard } from './components/CalmTrendCard';
import { listCalmMoodFactors } from './mood-factors';
import { calmRoutes } from './routes';
import { SESSION_ICONS } from './session-icons';

export const calmModule: TrackingModule = {
  id: 'calm',
  title: 'Breathe and focus',
  description: 'Guided breathing and quiet minutes',
  icon: SESSION_ICONS.breath,
  color: 'calm',
  entities: ['session'],
  routes: calmRoutes,
  addActions: [
    {
      label: 'Breathe',
      icon: SESSION_ICONS.breath,
      open: (navigation) => navigation.replace('Breathe'),
    },
    {
      label: 'Focus',
      icon: SESSION_ICONS.focus,
      open: (navigation) => navigation.replace('Focus'),
    },
  ],
  TodayTiles: CalmTiles,
  TrendCards: CalmTrendCard,
  listMoodFactors: listCalmMoodFactors,
};
