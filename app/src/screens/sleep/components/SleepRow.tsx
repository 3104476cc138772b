import { View } from 'react-native';

import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { getBedTime, getDurationMinutes, getWakeDate, getWakeTime } from '@/lib/sleep/entry';
import { formatMinutes, formatRelativeDate } from '@/lib/time/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { LocalRecord } from '@/services/records/entities';
import { useToday } from '@/stores/clock';

import { getQualityText } from '../sleep-qualities';
import { QualityMoon } from './QualityMoon';

interface SleepRowProps {
  record: LocalRecord<'sleep_entry'>;
  showsDate?: boolean;
}

export function SleepRow({ record: { id, data }, showsDate = false }: SleepRowProps) {
  const navigation = useAppNavigation();
  const today = useToday();
  const formatTime = useTimeFormat();
  const times = `${formatTime(getBedTime(data))}–${formatTime(getWakeTime(data))}`;
  return (
    <ListRow
      title={`${formatMinutes(getDurationMinutes(data))} · ${getQualityText(data.quality).label}`}
      subtitle={times}
      leading={
        <View className="size-9 items-center justify-center">
          <QualityMoon quality={data.quality} size={34} />
        </View>
      }
      trailing={
        showsDate && <Text variant="caption">{formatRelativeDate(getWakeDate(data), today)}</Text>
      }
      onPress={() => navigation.navigate('SleepEntry', { entryId: id })}
    />
  );
}
