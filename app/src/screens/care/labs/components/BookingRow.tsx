import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { useIsLargeText } from '@/components/hooks/useIsLargeText';
import { Icon } from '@/components/Icon';
import { DateTile } from '@/components/labs/DateTile';
import { StageBar } from '@/components/labs/StageBar';
import { StatusLabel } from '@/components/labs/StatusLabel';
import { useSlotTimeFormat } from '@/components/labs/useSlotTimeFormat';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getPhase, isPast, PHASE_LABELS } from '@/lib/labs/booking-state';
import { formatTestNames } from '@/lib/labs/labels';
import { getSlotDate } from '@/lib/labs/slots';
import type { Booking } from '@/lib/labs/types';
import { formatRelativeDate } from '@/lib/time/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';

/** A member's booking in a ListGroup, which opens its detail. */
export function BookingRow({ booking }: { booking: Booking }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const formatSlotTime = useSlotTimeFormat();
  const isLargeText = useIsLargeText();
  const date = getSlotDate(booking);
  return (
    <Touchable
      onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
      className="flex-row items-center gap-3 py-3"
    >
      {!isLargeText && <DateTile date={date} />}
      <View className="flex-1 gap-0.5">
        <Text variant="label">{formatTestNames(booking.tests)}</Text>
        <Text variant="caption">
          {formatRelativeDate(date, today)}
          {isLargeText ? '\n' : ' · '}
          {formatSlotTime(booking)}
        </Text>
        <StatusLabel status={booking.status} label={PHASE_LABELS[getPhase(booking)]} />
        {!isPast(booking) && <StageBar booking={booking} />}
      </View>
      <Icon icon={ChevronRight} color="muted" size={18} />
    </Touchable>
  );
}
