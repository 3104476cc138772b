import { cn } from 'heroui-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getMonth, getMonthRange, getWeekStart, listDates, shiftDate } from '@/lib/time/calendar';
import { formatDate, formatRelativeDate } from '@/lib/time/format';
import { useToday } from '@/stores/clock';

import { Button } from './Button';
import { Card } from './Card';
import { ProgressRing } from './charts/ProgressRing';
import { Icon } from './Icon';
import { MonthCalendar } from './MonthCalendar';
import { PeriodHeader } from './PeriodHeader';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { Touchable } from './Touchable';

const NARROW_SCREEN_WIDTH = 360;

interface DayPickerProps {
  date: string;
  onChange: (date: string) => void;
  color: ColorName;
  /** Called for dates within `getDayPickerRange(date)`. `progress` is from 0 to 1. */
  getDay: (date: string) => { progress: number; description: string; caption?: string };
  /** Replaces the phone's date, for a calendar in another time zone. */
  today?: string;
  allowsFutureDates?: boolean;
}

/** The selected date. It follows today across midnight until an earlier date is picked. */
export function usePickedDate(): [string, (date: string) => void] {
  const today = useToday();
  const [pastDate, setPastDate] = useState<string | null>(null);
  return [pastDate ?? today, (date) => setPastDate(date < today ? date : null)];
}

/** The dates that a DayPicker can show while `date` is selected. */
export function getDayPickerRange(date: string): { fromDate: string; toDate: string } {
  const { fromDate, toDate } = getMonthRange(getMonth(date));
  return { fromDate: shiftDate(fromDate, -6), toDate: shiftDate(toDate, 6) };
}

/** A week of progress rings that opens into a month. */
export function DayPicker({
  date,
  onChange,
  color,
  getDay,
  today: todayOverride,
  allowsFutureDates = false,
}: DayPickerProps) {
  const phoneToday = useToday();
  const today = todayOverride ?? phoneToday;
  const [isMonthShown, setIsMonthShown] = useState(false);
  const ringSize = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? 32 : 36;
  const weekStart = getWeekStart(date);

  function renderDay(day: string) {
    const { progress, description, caption } = getDay(day);
    const isDisabled = !allowsFutureDates && day > today;
    const isSelected = day === date;
    return (
      <Touchable
        aria-label={`${formatDate(day, 'EEEE d MMMM')}: ${description}${isSelected ? ', selected' : ''}`}
        disabled={isDisabled}
        className="min-h-11 w-full items-center justify-center gap-1"
        onPress={() => {
          onChange(day);
          setIsMonthShown(false);
        }}
      >
        {!isMonthShown && (
          <Text variant="caption" className={cn(isSelected && 'font-bold text-foreground')}>
            {formatDate(day, 'EEEEE')}
          </Text>
        )}
        <ProgressRing
          progress={isDisabled ? 0 : progress}
          color={color}
          size={ringSize}
          strokeWidth={3}
        >
          <View
            className={cn(
              'size-6 items-center justify-center rounded-full',
              isSelected && 'bg-foreground',
            )}
          >
            <Text
              maxFontSizeMultiplier={1.2}
              className={cn('font-semibold text-sm tabular-nums', isSelected && 'text-background')}
            >
              {formatDate(day, 'd')}
            </Text>
          </View>
        </ProgressRing>
        {caption !== undefined && (
          <Text
            variant="caption"
            maxFontSizeMultiplier={1.3}
            className={cn('-mt-0.5 font-semibold text-xs', isMonthShown && 'mb-2')}
          >
            {caption}
          </Text>
        )}
      </Touchable>
    );
  }

  if (isMonthShown) {
    return (
      <Card className="gap-1 pt-3 pb-2">
        <MonthCalendar
          month={getMonth(date)}
          maximumMonth={allowsFutureDates ? undefined : getMonth(today)}
          onMonthChange={(month) => onChange(getMonthRange(month).toDate)}
          renderDay={renderDay}
        />
        <Button
          isCompact
          variant="plain"
          label="Show week"
          onPress={() => setIsMonthShown(false)}
        />
      </Card>
    );
  }
  const title = formatRelativeDate(date, today);
  return (
    <Card className="gap-2 pt-3">
      <PeriodHeader
        unit="week"
        isLatest={!allowsFutureDates && weekStart >= getWeekStart(today)}
        onShift={(weekCount) => onChange(shiftDate(date, 7 * weekCount))}
        title={
          <Touchable
            aria-label={`${title}, show month`}
            className="min-h-11 flex-1 flex-row items-center gap-1"
            onPress={() => setIsMonthShown(true)}
          >
            <Text variant="heading" className="shrink">
              {title}
            </Text>
            <Icon icon={ChevronDown} color="muted" size={18} />
          </Touchable>
        }
      />
      <View className="-mx-1 flex-row">
        {listDates(weekStart, shiftDate(weekStart, 6)).map((day) => (
          <View key={day} className="flex-1">
            {renderDay(day)}
          </View>
        ))}
      </View>
    </Card>
  );
}
