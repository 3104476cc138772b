import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';

import { DayPicker, getDayPickerRange } from '@/components/DayPicker';
import { StateCard } from '@/components/feedback/StateCard';
import { Chip } from '@/components/forms/Chip';
import { COLLECTED_STATUSES, type ConsoleDay, countBookings } from '@/lib/labs/console';
import { STATUS_LABELS } from '@/lib/labs/labels';
import type { BookingStatus } from '@/lib/labs/types';
import { formatCount } from '@/lib/numbers/format';

import { useConsoleSummary } from '../hooks/useConsoleQueries';
import { BookingList } from './BookingList';

const FILTER_STATUSES: BookingStatus[] = [
  'confirmed',
  ...COLLECTED_STATUSES,
  'pending_payment',
  'cancelled',
];

interface DayBookingsProps {
  header: ReactNode;
  /** In the lab's time zone, as is `date`. */
  today: string;
  date: string;
  onDateChange: (date: string) => void;
}

export function DayBookings({ header, today, date, onDateChange }: DayBookingsProps) {
  const summary = useConsoleSummary(getDayPickerRange(date));
  const [status, setStatus] = useState<BookingStatus | null>(null);
  const findDay = (dayDate: string) => summary.data?.days.find((day) => day.date === dayDate);
  const day = findDay(date);
  const statuses = status ? [status] : undefined;
  return (
    <BookingList
      filter={{ date, status: statuses }}
      serverCount={
        day && { bookingCount: countBookings(day, statuses), updatedAtMs: summary.dataUpdatedAt }
      }
      header={
        <>
          {header}
          <DayPicker
            allowsFutureDates
            color="calm"
            today={today}
            date={date}
            onChange={onDateChange}
            getDay={(dayDate) => describeDay(findDay(dayDate))}
          />
          <StatusFilter day={day} value={status} onChange={setStatus} />
        </>
      }
      emptyState={
        <EmptyDay
          status={status}
          onClearStatus={() => setStatus(null)}
          onShowToday={date === today ? undefined : () => onDateChange(today)}
        />
      }
    />
  );
}

/** The ring is the share of the day's paid bookings whose sample is collected. */
function describeDay(day: ConsoleDay | undefined) {
  const bookingCount = countBookings(day);
  const collectedCount = countBookings(day, COLLECTED_STATUSES);
  const paidCount = collectedCount + countBookings(day, ['confirmed']);
  return {
    progress: paidCount > 0 ? collectedCount / paidCount : 0,
    caption: bookingCount > 0 ? String(bookingCount) : '–',
    description: day
      ? `${formatCount(bookingCount, 'booking')}, ${collectedCount} collected`
      : 'not loaded',
  };
}

interface StatusFilterProps {
  day: ConsoleDay | undefined;
  value: BookingStatus | null;
  onChange: (status: BookingStatus | null) => void;
}

/** Offers the statuses that occur on `day`, and the selected one. */
function StatusFilter({ day, value, onChange }: StatusFilterProps) {
  const statuses = FILTER_STATUSES.filter(
    (status) => status === value || countBookings(day, [status]) > 0,
  );
  if (statuses.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Status"
      showsHorizontalScrollIndicator={false}
      className="-mx-4 -my-1"
      contentContainerClassName="gap-2 px-4 py-1"
    >
      <Chip
        role="radio"
        label={`All · ${countBookings(day)}`}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {statuses.map((status) => (
        <Chip
          key={status}
          role="radio"
          label={`${STATUS_LABELS[status]} · ${countBookings(day, [status])}`}
          isSelected={value === status}
          onPress={() => onChange(status)}
        />
      ))}
    </ScrollView>
  );
}

interface EmptyDayProps {
  status: BookingStatus | null;
  onClearStatus: () => void;
  onShowToday?: () => void;
}

function EmptyDay({ status, onClearStatus, onShowToday }: EmptyDayProps) {
  if (status) {
    return (
      <StateCard
        icon={CalendarCheck}
        color="calm"
        title="None with this status"
        message={`No booking on this day is marked “${STATUS_LABELS[status]}”.`}
        action={{ label: 'Show all', variant: 'secondary', onPress: onClearStatus }}
      />
    );
  }
  return (
    <StateCard
      icon={CalendarCheck}
      color="calm"
      title="No bookings on this day"
      message="The number under each day above shows how many it has."
      action={onShowToday && { label: 'Go to today', variant: 'secondary', onPress: onShowToday }}
    />
  );
}
