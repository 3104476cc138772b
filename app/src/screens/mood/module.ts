import Smile from 'lucide-react-native/icons/smile';

import type { TrackingModule } from '@/modules';

import { MoodTile } from './components/MoodTile';
import { MoodTodayCard } from './components/MoodTodayCard';
import { MoodTrendCard } from './components/MoodTrendCard';
import { moodRoutes } from './routes';

export const moodModule: TrackingModule = {
  id: 'mood',
  title: 'Mood',
  description: 'Check-ins, a journal and patterns',
  icon: Smile,
  color: 'mood',
  entities: ['mood_entry'],
  routes: moodRoutes,
  addActions: [
    { label: 'Check in', icon: Smile, open: (navigation) => navigation.replace('CheckIn', {}) },
  ],
  TodayCard: MoodTodayCard,
  TodayTiles: MoodTile,
  TrendCards: MoodTrendCard,
};
