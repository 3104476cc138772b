import Flame from 'lucide-react-native/icons/flame';

import type { TrackingModule } from '@/modules';

import { HabitsTile } from './components/HabitsTile';
import { HabitsTodayCard } from './components/HabitsTodayCard';
import { HabitsTrendCard } from './components/HabitsTrendCard';
import { listHabitMoodFactors } from './mood-factors';
import { habitRoutes } from './routes';

export const habitsModule: TrackingModule = {
  id: 'habits',
  title: 'Habits',
  description: 'Small routines and their streaks',
  icon: Flame,
  color: 'accent',
  entities: ['habit', 'habit_check'],
  routes: habitRoutes,
  addActions: [
    { label: 'New habit', icon: Flame, open: (navigation) => navigation.replace('HabitForm', {}) },
  ],
  TodayCard: HabitsTodayCard,
  TodayTiles: HabitsTile,
  TrendCards: HabitsTrendCard,
  listMoodFactors: listHabitMoodFactors,
};
