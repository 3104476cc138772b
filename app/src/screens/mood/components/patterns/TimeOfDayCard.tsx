import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { Icon } from '@/components/Icon';
import { getMoodColor } from '@/components/mood/mood-scores';
import { Text } from '@/components/Text';
import type { MoodRecord } from '@/lib/mood/entry';
import { computeTimeOfDayAverages } from '@/lib/mood/statistics';

import { MOOD_BAR_SCALE } from './mood-scale';

const TIMES_OF_DAY = {
  morning: { label: 'Morning', icon: Sunrise },
  afternoon: { label: 'Afternoon', icon: Sun },
  evening: { label: 'Evening', icon: Sunset },
  night: { label: 'Night', icon: Moon },
};

export function TimeOfDayCard({ entries }: { entries: MoodRecord[] }) {
  return (
    <Card>
      <CardHeader title="By time of day" subtitle="Average mood" />
      <View className="-mx-2 flex-row">
        {computeTimeOfDayAverages(entries).map(({ timeOfDay, mean }) => (
          <View key={timeOfDay} accessible className="flex-1 items-center">
            <ProgressRing
              size={54}
              strokeWidth={5}
              progress={(mean ?? 0) / MOOD_BAR_SCALE.maximum}
              color={mean === null ? 'muted' : getMoodColor(mean)}
            >
              <Icon icon={TIMES_OF_DAY[timeOfDay].icon} color="muted" />
            </ProgressRing>
            <Text variant="label" maxFontSizeMultiplier={1.3} className="mt-1.5 tabular-nums">
              {mean?.toFixed(1) ?? 'None'}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={1.15}>
              {TIMES_OF_DAY[timeOfDay].label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
