import Camera from 'lucide-react-native/icons/camera';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';

import type { TrackingModule } from '@/modules';

import { VitalsTile } from './components/VitalsTile';
import { VitalsTrendCard } from './components/VitalsTrendCard';
import { vitalsRoutes } from './routes';

export const vitalsModule: TrackingModule = {
  id: 'vitals',
  title: 'Vitals',
  description: 'Weight, blood pressure, glucose and heart rate',
  icon: HeartPulse,
  color: 'vitals',
  entities: ['vital_reading'],
  routes: vitalsRoutes,
  addActions: [
    {
      label: 'Add a reading',
      icon: HeartPulse,
      open: (navigation) => navigation.replace('VitalReading', {}),
    },
    { label: 'Measure pulse', icon: Camera, open: (navigation) => navigation.replace('PulseScan') },
  ],
  TodayTiles: VitalsTile,
  TrendCards: VitalsTrendCard,
};
