import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { getPhase, PHASE_LABELS } from '@/lib/labs/booking-state';
import { formatTestNames } from '@/lib/labs/labels';
import { getSlotDate } from '@/lib/labs/slots';
import type { Booking } from '@/lib/labs/types';
import { formatDate, formatRelativeDate } from '@/lib/time/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { StatusLabel } from './StatusLabel';
import { useSlotTimeFormat } from './useSlotTimeFormat';

/** A member's booking in a ListGroup, which opens its detail. */
export function BookingRow({ booking }: { booking: Booking }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const formatSlotTime = useSlotTimeFormat();
  const date = getSlotDate(booking);
  return (
    <Touchable
      onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
      className="flex-row items-center gap-3 py-3"
    >
      <View aria-hidden className="w-13 items-center rounded-2xl bg-inset py-2">
        <Text maxFontSizeMultiplier={1.2} className="font-semibold text-muted text-xs uppercase">
          {formatDate(date, 'MMM')}
        </Text>
        <Text variant="section" maxFontSizeMultiplier={1.2}>
          {formatDate(date, 'd')}
        </Text>
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="label" numberOfLines={2}>
          {formatTestNames(booking.tests)}
        </Text>
        <Text variant="caption">
          {formatRelativeDate(date, today)} · {formatSlotTime(booking)}
        </Text>
        <StatusLabel status={booking.status} label={PHASE_LABELS[getPhase(booking)]} />
      </View>
      <Icon icon={ChevronRight} color="muted" size={18} />
    </Touchable>
  );
}
