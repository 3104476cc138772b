import { minutesInDay } from 'date-fns/constants';
import Moon from 'lucide-react-native/icons/moon';
import { View } from 'react-native';

import { ProgressRing } from '@/components/charts/ProgressRing';
import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { QuietHours } from '@/lib/reminders/quiet-hours';
import { countClockMinutesBetween, toClockMinutes } from '@/lib/time/clock-minutes';
import { formatMinutes } from '@/lib/time/format';

const RING_SIZE = 156;
const RING_WIDTH = 16;

interface QuietHoursDialProps {
  quietHours: QuietHours;
  /** The HH:mm times of the reminders that `quietHours` silences. */
  silencedTimes: string[];
}

function rotateToTime(time: string) {
  return { transform: [{ rotate: `${(360 * toClockMinutes(time)) / minutesInDay}deg` }] };
}

/** A 24-hour clock, midnight at the top, with the quiet hours as an arc. */
export function QuietHoursDial({ quietHours: { start, end }, silencedTimes }: QuietHoursDialProps) {
  const minuteCount = countClockMinutesBetween(start, end);
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatMinutes(minuteCount)} of quiet`}
      className="items-center gap-1"
    >
      <HourLabel time="00:00" />
      <View className="flex-row items-center">
        <HourLabel time="18:00" />
        <View className="items-center justify-center">
          <View style={rotateToTime(start)}>
            <ProgressRing
              progress={minuteCount / minutesInDay}
              color="sleep"
              size={RING_SIZE}
              strokeWidth={RING_WIDTH}
            />
          </View>
          {[...new Set(silencedTimes)].map((time) => (
            <View key={time} className="absolute inset-0 items-center" style={rotateToTime(time)}>
              <View className="mt-1 size-2 rounded-full bg-surface" />
            </View>
          ))}
          <View className="absolute items-center gap-1">
            <Icon icon={Moon} color="sleep" />
            <Text variant="label" maxFontSizeMultiplier={1.1}>
              {formatMinutes(minuteCount)}
            </Text>
          </View>
        </View>
        <HourLabel time="06:00" />
      </View>
      <HourLabel time="12:00" />
    </View>
  );
}

function HourLabel({ time }: { time: string }) {
  const formatTime = useTimeFormat();
  return (
    <Text maxFontSizeMultiplier={1.2} className="w-15 text-center text-muted text-xs">
      {formatTime(time)}
    </Text>
  );
}
