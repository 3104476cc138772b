import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { toClockTime } from '@/lib/time/clock-minutes';

/** Returns a function that formats a whole hour, given in clock minutes, as "22:00" or "10 PM". */
export function useHourFormat(): (clockMinutes: number) => string {
  const formatTime = useTimeFormat();
  return (clockMinutes) => formatTime(toClockTime(clockMinutes)).replace(':00 ', ' ');
}
