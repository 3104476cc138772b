import { cn } from 'heroui-native';
import { View } from 'react-native';

import type { Booking } from '@/lib/labs/types';

import { useColor } from '../theme/colors';
import { STATUS_COLORS } from './StatusLabel';

/** One segment per stage, beside a StatusLabel. Absent for an unpaid or cancelled booking. */
export function StageBar({ booking }: { booking: Pick<Booking, 'status' | 'timeline'> }) {
  const backgroundColor = useColor(STATUS_COLORS[booking.status]);
  if (booking.status === 'pending_payment' || booking.status === 'cancelled') return null;
  return (
    <View aria-hidden className="mt-0.5 flex-row gap-1">
      {booking.timeline.map(({ status, reached_at }) => (
        <View
          key={status}
          className={cn('h-1 flex-1 rounded-full', !reached_at && 'bg-separator')}
          style={reached_at ? { backgroundColor } : undefined}
        />
      ))}
    </View>
  );
}
