import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Route from 'lucide-react-native/icons/route';

import type { TrackingModule } from '@/modules';
import { startStepCounter } from '@/services/steps/step-counter.service';

import { MovementTile } from './components/MovementTile';
import { MovementTrendCards } from './components/MovementTrendCards';
import { listMovementFactors } from './mood-factors';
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
  addActions: [
    { label: 'Run', icon: Route, open: (navigation) => navigation.replace('Run') },
    { label: 'Workout', icon: Dumbbell, open: (navigation) => navigation.replace('Workout', {}) },
  ],
  OngoingCard: ActiveRunCard,
  TodayTiles: MovementTile,
  stopRecording: ({ runRecorder }) => runRecorder.discard(),
  TrendCards: MovementTrendCards,
  startService: startStepCounter,
  listMoodFactors: listMovementFactors,
};
