import type { LucideIcon } from 'lucide-react-native';
import Satellite from 'lucide-react-native/icons/satellite';
import SignalHigh from 'lucide-react-native/icons/signal-high';
import SignalMedium from 'lucide-react-native/icons/signal-medium';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { ColorName } from '@/components/theme/colors';
import type { GpsStrength } from '@/lib/run/fix';

const APPEARANCES: Record<GpsStrength, { label: string; icon: LucideIcon; color: ColorName }> = {
  none: { label: 'Finding GPS', icon: Satellite, color: 'muted' },
  weak: { label: 'GPS weak', icon: SignalMedium, color: 'danger' },
  fair: { label: 'GPS fair', icon: SignalHigh, color: 'mood' },
  strong: { label: 'GPS strong', icon: Satellite, color: 'accent' },
};

export function GpsPill({ strength }: { strength: GpsStrength }) {
  const { label, icon, color } = APPEARANCES[strength];
  return (
    <View
      role="status"
      className="min-h-9 shrink flex-row items-center gap-1.5 rounded-full bg-surface px-3.5"
    >
      <Icon icon={icon} color={color} size={16} />
      <Text maxFontSizeMultiplier={1.4} className="font-semibold text-sm">
        {label}
      </Text>
    </View>
  );
}
