import { formatSlotDate, formatSlotTime } from '@/lib/labs/slots';
import type { BookedSlot } from '@/lib/labs/types';
import { useDevice } from '@/stores/device';

import { useIsLargeText } from '../hooks/useIsLargeText';

/** Returns a function that formats a slot's times in the phone's 12- or 24-hour format. */
export function useSlotTimeFormat(): (slot: BookedSlot) => string {
  const uses24HourClock = useDevice().locale.uses24HourClock();
  return (slot) => formatSlotTime(slot, uses24HourClock);
}

/** Returns a function that formats a slot as "Wednesday 13 January, 7:30–8:00". */
export function useSlotFormat(): (slot: BookedSlot) => string {
  const formatTime = useSlotTimeFormat();
  // Large text would otherwise wrap between the two times.
  const separator = useIsLargeText() ? '\n' : ', ';
  return (slot) => formatSlotDate(slot) + separator + formatTime(slot);
}
