import Smile from 'lucide-react-native/icons/smile';

import type { TrackingModule } from '@/modules';

import { MoodAddCard } from './components/MoodAddCard';
import { MoodTile } from './components/MoodTile';
import { MoodTodayCard } from './components/MoodTodayCard';
import { MoodTrendCards } from './components/MoodTrendCards';
import { moodRoutes } from './routes';

export const moodModule: TrackingModule = {
  id: 'mood',
  title: 'Mood',
  description: 'Check-ins, a journal and patterns',
  icon: Smile,
  color: 'mood',
  entities: ['mood_entry', 'mood_tag'],
  routes: moodRoutes,
  addActions: [],
  AddCard: MoodAddCard,
  TodayCard: MoodTodayCard,
  TodayTiles: MoodTile,
  TrendCards: MoodTrendCards,
};
