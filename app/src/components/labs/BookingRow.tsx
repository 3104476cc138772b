import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { getPhase, isPast, PHASE_LABELS } from '@/lib/labs/booking-state';
import { formatTestNames } from '@/lib/labs/labels';
import { getSlotDate } from '@/lib/labs/slots';
import type { Booking } from '@/lib/labs/types';
import { formatRelativeDate } from '@/lib/time/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { DateTile } from './DateTile';
import { StageBar } from './StageBar';
import { StatusLabel } from './StatusLabel';
import { useSlotTimeFormat } from './useSlotTimeFormat';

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
