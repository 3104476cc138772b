import Flower from 'lucide-react-native/icons/flower';

import type { TrackingModule } from '@/modules';

import { CycleTile } from './components/CycleTile';
import { CycleTrendCard } from './components/CycleTrendCard';
import { listCycleMoodFactors } from './mood-factors';
import { cycleRoutes } from './routes';

export const cycleModule: TrackingModule = {
  id: 'cycle',
  title: 'Cycle',
  description: 'Periods, fertility and pregnancy',
  icon: Flower,
  color: 'cycle',
  isOffByDefault: true,
  entities: ['cycle_day', 'pregnancy'],
  routes: cycleRoutes,
  addActions: [
    { label: 'Cycle day', icon: Flower, open: (navigation) => navigation.replace('CycleDay', {}) },
  ],
  TodayTiles: CycleTile,
  TrendCards: CycleTrendCard,
  listMoodFactors: listCycleMoodFactors,
};
