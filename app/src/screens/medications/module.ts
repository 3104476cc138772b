import Pill from 'lucide-react-native/icons/pill';

import type { TrackingModule } from '@/modules';

import { DueDosesCard } from './components/DueDosesCard';
import { MedicationsTile } from './components/MedicationsTile';
import { MedicationsTrendCard } from './components/MedicationsTrendCard';
import { medicationRoutes } from './routes';

export const medicationsModule: TrackingModule = {
  id: 'medications',
  title: 'Medications',
  description: 'Doses, reminders and history',
  icon: Pill,
  color: 'medications',
  entities: ['medication', 'dose_log'],
  routes: medicationRoutes,
  addActions: [
    { label: 'Medication', icon: Pill, open: (navigation) => navigation.replace('Medications') },
  ],
  TodayCard: DueDosesCard,
  TodayTiles: MedicationsTile,
  TrendCards: MedicationsTrendCard,
};
