import { cn } from 'heroui-native';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { Dose } from '@/lib/medications/doses';
import { listDates, shiftDate } from '@/lib/time/calendar';
import { formatDate } from '@/lib/time/format';

import { STATUS_APPEARANCE } from '../dose-appearance';
import { useDoses } from '../hooks/useDoses';
import { DoseMark } from './DoseMark';

const DAY_COUNT = 7;

/** The statuses of the same medication and time in the week that ends with `dose`. */
export function DoseWeek({ dose }: { dose: Dose }) {
  const fromDate = shiftDate(dose.date, 1 - DAY_COUNT);
  const weekDoses = useDoses(fromDate, dose.date).filter(
    ({ medicationId, time }) => medicationId === dose.medicationId && time === dose.time,
  );
  const summary = weekDoses
    .map(({ date, status }) => `${formatDate(date, 'EEEE')}: ${STATUS_APPEARANCE[status].label}`)
    .join(', ');
  return (
    <View accessible role="img" aria-label={summary} className="flex-row justify-between">
      {listDates(fromDate, dose.date).map((date) => {
        const status = weekDoses.find((other) => other.date === date)?.status;
        return (
          <View key={date} className="items-center gap-1">
            <Text
              variant="caption"
              className={cn(date === dose.date && 'font-bold text-foreground')}
            >
              {formatDate(date, 'EEEEE')}
            </Text>
            <View className="size-7.5 items-center justify-center">
              {status ? (
                <DoseMark status={status} size={30} />
              ) : (
                <View className="size-1 rounded-full bg-muted" />
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}
