import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getMonthRange, getWeekday, listDates, shiftMonth } from '@/lib/time/calendar';
import { formatDate } from '@/lib/time/format';

import { PeriodHeader } from './PeriodHeader';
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
      <PeriodHeader
        title={formatDate(month, 'MMMM yyyy')}
        unit="month"
        isLatest={maximumMonth !== undefined && month >= maximumMonth}
        onShift={(monthCount) => onMonthChange(shiftMonth(month, monthCount))}
      />
      <View className="flex-row flex-wrap gap-y-1">
        {WEEKDAY_INITIALS.map((initial, index) => (
          <View key={index} aria-hidden className={COLUMN_CLASS_NAME}>
            <Text variant="caption" maxFontSizeMultiplier={1.3}>
              {initial}
            </Text>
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
