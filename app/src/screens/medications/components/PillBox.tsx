import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { getDayPart } from '@/lib/medications/dose-times';
import type { Dose } from '@/lib/medications/doses';

import { DoseMark } from './DoseMark';

const COMPARTMENTS = [
  { dayPart: 'morning', label: 'Morning', icon: Sunrise },
  { dayPart: 'midday', label: 'Midday', icon: Sun },
  { dayPart: 'evening', label: 'Evening', icon: Sunset },
  { dayPart: 'night', label: 'Night', icon: Moon },
] as const;

/** One day's `doses` by part of the day. Decorative: list the doses beside it. */
export function PillBox({ doses }: { doses: readonly Dose[] }) {
  return (
    <View aria-hidden className="flex-row gap-1.5">
      {COMPARTMENTS.map(({ dayPart, label, icon }) => {
        const partDoses = doses.filter(({ time }) => getDayPart(time) === dayPart);
        return (
          <View key={dayPart} className="flex-1 items-center rounded-2xl bg-inset pt-2.5">
            <Icon icon={icon} color={partDoses.length > 0 ? 'medications' : 'muted'} size={18} />
            <Text maxFontSizeMultiplier={1.2} className="mt-0.5 font-medium text-muted text-xs">
              {label}
            </Text>
            <View className="min-h-14 grow flex-row flex-wrap content-center items-center justify-center gap-1 pt-1 pb-2">
              {partDoses.map(({ id, status }) => (
                <DoseMark key={id} status={status} size={partDoses.length > 1 ? 24 : 36} />
              ))}
              {partDoses.length === 0 && (
                <View className="size-9 rounded-full border-[1.5px] border-muted border-dashed opacity-30" />
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}
