import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { getBedTime, getDurationMinutes, getWakeTime } from '@/lib/sleep/entry';
import type { SleepDay } from '@/lib/sleep/statistics';
import { formatMinutes, formatRelativeDate } from '@/lib/time/format';
import { useToday } from '@/stores/clock';

import { getQualityText } from '../sleep-qualities';
import { NightSky } from './NightSky';
import { QualityMoon } from './QualityMoon';
import { SleepDial } from './SleepDial';

export function LatestNightCard({ day }: { day: SleepDay }) {
  const today = useToday();
  const formatTime = useTimeFormat();
  const { mainEntry } = day;
  const bedTime = getBedTime(mainEntry);
  const wakeTime = getWakeTime(mainEntry);
  const minutes = getDurationMinutes(mainEntry);
  const times = [
    { label: 'Bedtime', time: bedTime, icon: Moon },
    { label: 'Woke up', time: wakeTime, icon: Sun },
  ];
  return (
    <Card glow={{ color: 'sleep', origin: 'top' }} className="gap-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading" role="heading">
          {day.date === today ? 'Last night' : formatRelativeDate(day.date, today)}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <QualityMoon quality={mainEntry.quality} size={20} />
          <Text className="font-medium">{getQualityText(mainEntry.quality).description}</Text>
        </View>
      </View>
      <View className="items-center">
        <NightSky />
        <SleepDial bedTime={bedTime} wakeTime={wakeTime} minutes={minutes} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {times.map(({ label, time, icon }) => (
          <View
            key={label}
            accessible
            className="min-w-[45%] grow flex-row items-center gap-2.5 rounded-2xl bg-inset p-2.5"
          >
            <IconBadge icon={icon} color="sleep" />
            <View>
              <Text variant="caption">{label}</Text>
              <Text variant="heading" className="tabular-nums">
                {formatTime(time)}
              </Text>
            </View>
          </View>
        ))}
      </View>
      {day.minutes > minutes && (
        <Text variant="caption" className="text-center">
          {formatMinutes(day.minutes)} in all, with your other sleep that day
        </Text>
      )}
    </Card>
  );
}
