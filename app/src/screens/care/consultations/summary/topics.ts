import type { LucideIcon } from 'lucide-react-native';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Smile from 'lucide-react-native/icons/smile';

import type { ColorName } from '@/components/theme/colors';
import type { SummaryTopic } from '@/lib/consultations/summary';

export const TOPICS: Record<SummaryTopic, { title: string; icon: LucideIcon; color: ColorName }> = {
  mood: { title: 'Mood', icon: Smile, color: 'mood' },
  sleep: { title: 'Sleep', icon: MoonStar, color: 'sleep' },
  vitals: { title: 'Vitals', icon: HeartPulse, color: 'vitals' },
  activity: { title: 'Activity', icon: Footprints, color: 'movement' },
};
