import { View } from 'react-native';

import { Card } from '@/components/Card';
import { useIsLargeText } from '@/components/hooks/useIsLargeText';
import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { StageBar } from '@/components/labs/StageBar';
import { StatusLabel } from '@/components/labs/StatusLabel';
import { Text } from '@/components/Text';
import { type ConsoleBooking, getWarningLabel } from '@/lib/labs/console';
import { formatTestNames } from '@/lib/labs/labels';
import { getSlotDate, getZoneLabel } from '@/lib/labs/slots';
import { formatDate } from '@/lib/time/format';
import { getLocalTime } from '@/lib/time/local-time';
import { useAppNavigation } from '@/navigation/hooks';
import { useCurrentMinute } from '@/stores/clock';

interface BookingCardProps {
  booking: ConsoleBooking;
  isDateShown: boolean;
}

/** A line of the agenda: when, then who and what, then how far along. */
export function BookingCard({ booking, isDateShown }: BookingCardProps) {
  const navigation = useAppNavigation();
  const isStacked = useIsLargeText();
  const [title, caption] = useSlotLabels(booking, isDateShown);
  const warningLabel = getWarningLabel(booking, useCurrentMinute());
  return (
    <Card
      className={isStacked ? 'gap-1 py-3.5' : 'flex-row py-3.5'}
      onPress={() => navigation.navigate('ConsoleBooking', { bookingId: booking.id })}
    >
      <View
        className={
          isStacked
            ? 'flex-row flex-wrap items-baseline gap-x-2'
            : 'min-w-20 max-w-28 border-separator border-r pr-2'
        }
      >
        <Text variant="label" className="tabular-nums">
          {title}
        </Text>
        <Text variant="caption">{caption}</Text>
      </View>
      <View className={isStacked ? 'gap-1.5' : 'flex-1 gap-1.5'}>
        <View>
          <Text variant="label">{booking.contact.name}</Text>
          <Text variant="caption">{formatTestNames(booking.tests)}</Text>
          {booking.status === 'confirmed' && (
            <Text variant="caption">{booking.contact.address}</Text>
          )}
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <StatusLabel status={booking.status} />
          {warningLabel && (
            <Text variant="caption" className="font-semibold text-danger">
              {warningLabel}
            </Text>
          )}
        </View>
        <StageBar booking={booking} />
      </View>
    </Card>
  );
}

function useSlotLabels(booking: ConsoleBooking, isDateShown: boolean): [string, string] {
  const formatTime = useTimeFormat();
  const formatLabTime = (at: string) =>
    formatTime(getLocalTime(at, booking.slot_utc_offset_minutes));
  const date = getSlotDate(booking);
  return isDateShown
    ? [formatDate(date, 'd MMM'), formatDate(date, 'EEE')]
    : [
        formatLabTime(booking.slot_start),
        getZoneLabel(booking) ?? `to ${formatLabTime(booking.slot_end)}`,
      ];
}
