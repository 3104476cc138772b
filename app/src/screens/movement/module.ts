import Footprints from 'lucide-react-native/icons/footprints';

import type { TrackingModule } from '@/modules';

import { MovementTile } from './components/MovementTile';
import { MovementTrendCards } from './components/MovementTrendCards';
import { movementRoutes } from './routes';

export const movementModule: TrackingModule = {
  id: 'movement',
  title: 'Movement',
  description: 'Steps, workouts and runs with a map',
  icon: Footprints,
  color: 'movement',
  entities: ['workout', 'step_day'],
  routes: movementRoutes,
  addActions: [],
  TodayTiles: MovementTile,
  TrendCards: MovementTrendCards,
};
