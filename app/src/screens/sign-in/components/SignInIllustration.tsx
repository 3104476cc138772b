import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MoonStar from 'lucide-react-native/icons/moon-star';
import { useWindowDimensions, View } from 'react-native';

import { AppMark } from '@/components/brand/AppMark';
import { Glow } from '@/components/Glow';
import { useIsLargeText } from '@/components/hooks/useIsLargeText';
import { Icon } from '@/components/Icon';
import { MoodFace } from '@/components/mood/MoodFace';
import type { ColorName } from '@/components/theme/colors';

const MINIMUM_SCREEN_HEIGHT = 700;
const SATELLITES: { icon: LucideIcon; color: ColorName; left: number; top: number }[] = [
  { icon: MoonStar, color: 'sleep', left: 20, top: 16 },
  { icon: Footprints, color: 'movement', left: 204, top: 0 },
  { icon: Droplet, color: 'nutrition', left: 0, top: 146 },
  { icon: HeartPulse, color: 'vitals', left: 228, top: 132 },
];

export function SignInIllustration() {
  const isLargeText = useIsLargeText();
  const { height } = useWindowDimensions();
  // The address field needs the space.
  if (isLargeText || height < MINIMUM_SCREEN_HEIGHT) {
    return (
      <View className="flex-1 items-center justify-end pt-6">
        <AppMark size={72} />
      </View>
    );
  }
  return (
    <View aria-hidden className="-mx-4 min-h-72 flex-1 items-center justify-center">
      <Glow color="accent" origin="center" />
      <View className="h-66 w-71">
        <View className="absolute top-16 left-22.5">
          <AppMark size={104} />
        </View>
        {SATELLITES.map(({ icon, color, left, top }) => (
          <View
            key={color}
            className="absolute size-14 items-center justify-center rounded-[20px] bg-surface"
            style={{ left, top }}
          >
            <Icon icon={icon} color={color} size={26} />
          </View>
        ))}
        <View className="absolute bottom-0 left-28.5">
          <MoodFace score={4} size={56} />
        </View>
      </View>
    </View>
  );
}
