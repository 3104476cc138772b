import { View } from 'react-native';

import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { AxisScale } from '@/lib/charts/axis-scale';
import { getBedTime, getDurationMinutes, getWakeDate, getWakeTime } from '@/lib/sleep/entry';
import type { NightSpan } from '@/lib/sleep/night-spans';
import { formatMinutes, formatRelativeDate } from '@/lib/time/format';
import { useToday } from '@/stores/clock';

import { getQualityText } from '../sleep-qualities';
import { QualityMoon } from './QualityMoon';

interface NightRowProps {
  span: NightSpan;
  /** The clock axis that the rows of a list share. */
  scale: AxisScale;
  onPress: () => void;
}

export function NightRow({ span: { entry, start, end }, scale, onPress }: NightRowProps) {
  const today = useToday();
  const formatTime = useTimeFormat();
  const duration = formatMinutes(getDurationMinutes(entry));
  const quality = getQualityText(entry.quality).label;
  const times = `${formatTime(getBedTime(entry))}–${formatTime(getWakeTime(entry))}`;
  const date = formatRelativeDate(getWakeDate(entry), today);
  const percentPerMinute = 100 / (scale.maximum - scale.minimum);
  return (
    <Touchable
      aria-label={`${duration} · ${quality} ${times} ${date}`}
      onPress={() => onPress()}
      className="flex-row items-center gap-3 py-3"
    >
      <QualityMoon quality={entry.quality} size={36} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="label">{date}</Text>
          <Text variant="label" className="tabular-nums">
            {duration}
          </Text>
        </View>
        <View className="h-2 rounded-full bg-inset">
          <View
            className="h-2 min-w-2 rounded-full bg-sleep"
            style={{
              left: `${(start - scale.minimum) * percentPerMinute}%`,
              width: `${(end - start) * percentPerMinute}%`,
            }}
          />
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="caption">{quality}</Text>
          <Text variant="caption" className="tabular-nums">
            {times}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}
