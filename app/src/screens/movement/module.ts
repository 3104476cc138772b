import Footprints from 'lucide-react-native/icons/footprints';
import Route from 'lucide-react-native/icons/route';

import type { TrackingModule } from '@/modules';

import { MovementTile } from './components/MovementTile';
import { MovementTrendCards } from './components/MovementTrendCards';
import { ActiveRunCard } from './recording/components/ActiveRunCard';
import { movementRoutes } from './routes';

export const movementModule: TrackingModule = {
  id: 'movement',
  title: 'Movement',
  description: 'Steps, workouts and runs with a map',
  icon: Footprints,
  color: 'movement',
  entities: ['workout', 'step_day'],
  routes: movementRoutes,
  addActions: [{ label: 'Run', icon: Route, open: (navigation) => navigation.replace('Run') }],
  OngoingCard: ActiveRunCard,
  TodayTiles: MovementTile,
  stopRecording: ({ runRecorder }) => runRecorder.discard(),
  TrendCards: MovementTrendCards,
};
