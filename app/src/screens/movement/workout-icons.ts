import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Bike from 'lucide-react-native/icons/bike';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Mountain from 'lucide-react-native/icons/mountain';
import SportShoe from 'lucide-react-native/icons/sport-shoe';
import Volleyball from 'lucide-react-native/icons/volleyball';
import Waves from 'lucide-react-native/icons/waves-ladder';

import type { WorkoutType } from '@/lib/movement/workout';

export const WORKOUT_ICONS: Record<WorkoutType, LucideIcon> = {
  run: SportShoe,
  walk: Footprints,
  hike: Mountain,
  ride: Bike,
  swim: Waves,
  strength: Dumbbell,
  yoga: Flower,
  cardio: HeartPulse,
  sport: Volleyball,
  other: Activity,
};
