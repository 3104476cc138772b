import MoonStar from 'lucide-react-native/icons/moon-star';

import { compareWithUsualSleep, groupSleepDays } from '@/lib/sleep/statistics';
import type { TrackingModule } from '@/modules';

import { SleepTile } from './components/SleepTile';
import { SleepTrendCard } from './components/SleepTrendCard';
import { sleepRoutes } from './routes';

export const sleepModule: TrackingModule = {
  id: 'sleep',
  title: 'Sleep',
  description: 'Your nights, and how the next day went',
  icon: MoonStar,
  color: 'sleep',
  entities: ['sleep_entry'],
  routes: sleepRoutes,
  addActions: [
    {
      label: 'Log sleep',
      icon: MoonStar,
      open: (navigation) => navigation.replace('SleepEntry', {}),
    },
  ],
  TodayTiles: SleepTile,
  TrendCards: SleepTrendCard,
  listMoodFactors(store, fromDate, toDate) {
    const entries = store.listRange('sleep_entry', fromDate, toDate).map(({ data }) => data);
    if (entries.length === 0) return [];
    return [
      {
        id: 'sleep:longer-than-usual',
        phrase: 'with more sleep than usual',
        icon: MoonStar,
        color: 'sleep',
        presenceByDate: compareWithUsualSleep(groupSleepDays(entries)),
      },
    ];
  },
};
