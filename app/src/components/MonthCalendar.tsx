import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getMonthRange, getWeekday, listDates, shiftMonth } from '@/lib/time/calendar';
import { formatDate } from '@/lib/time/format';

import { IconButton } from './IconButton';
import { Text } from './Text';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const COLUMN_CLASS_NAME = 'w-[14.28%] items-center';

interface MonthCalendarProps {
  /** yyyy-MM. */
  month: string;
  /** The last month that can be shown. */
  maximumMonth?: string;
  onMonthChange: (month: string) => void;
  renderDay: (date: string) => ReactNode;
}

/** A month grid, Monday first, with buttons for the adjacent months. */
export function MonthCalendar({
  month,
  maximumMonth,
  onMonthChange,
  renderDay,
}: MonthCalendarProps) {
  const { fromDate, toDate } = getMonthRange(month);
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-2">
        <Text variant="heading" role="heading" className="flex-1">
          {formatDate(month, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => onMonthChange(shiftMonth(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          isDisabled={maximumMonth !== undefined && month >= maximumMonth}
          onPress={() => onMonthChange(shiftMonth(month, 1))}
        />
      </View>
      <View className="flex-row flex-wrap gap-y-1">
        {WEEKDAY_INITIALS.map((initial, index) => (
          <View key={index} aria-hidden className={COLUMN_CLASS_NAME}>
            <Text variant="caption">{initial}</Text>
          </View>
        ))}
        {Array.from({ length: getWeekday(fromDate) - 1 }, (_, index) => (
          <View key={index} className={COLUMN_CLASS_NAME} />
        ))}
        {listDates(fromDate, toDate).map((date) => (
          <View key={date} className={COLUMN_CLASS_NAME}>
            {renderDay(date)}
          </View>
        ))}
      </View>
    </View>
  );
}
