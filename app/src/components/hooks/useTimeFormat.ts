import { formatClockTime } from '@/lib/time/format';
import { useDevice } from '@/stores/device';

/** Returns a function that formats an HH:mm time in the phone's 12- or 24-hour format. */
export function useTimeFormat(): (time: string) => string {
  const uses24HourClock = useDevice().locale.uses24HourClock();
  return (time) => formatClockTime(time, uses24HourClock);
}
