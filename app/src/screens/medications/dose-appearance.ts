import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Pill from 'lucide-react-native/icons/pill';
import SkipForward from 'lucide-react-native/icons/skip-forward';

import type { ColorName } from '@/components/theme/colors';
import type { DoseStatus } from '@/lib/medications/doses';

interface StatusAppearance {
  label: string;
  icon: LucideIcon;
  color: ColorName;
}

export const STATUS_APPEARANCE: Record<DoseStatus, StatusAppearance> = {
  upcoming: { label: 'Later', icon: Pill, color: 'medications' },
  due: { label: 'Due', icon: Pill, color: 'medications' },
  taken: { label: 'Taken', icon: Check, color: 'accent' },
  skipped: { label: 'Skipped', icon: SkipForward, color: 'muted' },
  missed: { label: 'Missed', icon: ClockAlert, color: 'mood' },
};
