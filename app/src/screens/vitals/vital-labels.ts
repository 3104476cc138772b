import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import Gauge from 'lucide-react-native/icons/gauge';
import Heart from 'lucide-react-native/icons/heart';
import Weight from 'lucide-react-native/icons/weight';

import { VITAL_TYPES, type VitalContext, type VitalType } from '@/lib/vitals/reading';

export const TYPE_LABELS: Record<VitalType, string> = {
  weight: 'Weight',
  bp: 'Blood pressure',
  glucose: 'Glucose',
  hr: 'Heart rate',
};

const SHORT_TYPE_LABELS: Record<VitalType, string> = {
  ...TYPE_LABELS,
  bp: 'BP',
  hr: 'Pulse',
};

/** For a SegmentedControl. */
export const TYPE_OPTIONS = VITAL_TYPES.map((type) => ({
  value: type,
  label: SHORT_TYPE_LABELS[type],
}));

export const TYPE_ICONS: Record<VitalType, LucideIcon> = {
  weight: Weight,
  bp: Gauge,
  glucose: Droplet,
  hr: Heart,
};

export const CONTEXT_LABELS: Record<VitalContext, string> = {
  after_waking: 'After waking',
  fasting: 'Fasting',
  before_meal: 'Before a meal',
  after_meal: 'After a meal',
  resting: 'Resting',
  after_exercise: 'After exercise',
  before_bed: 'Before bed',
};
