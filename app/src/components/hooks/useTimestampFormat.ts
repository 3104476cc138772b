import { format } from 'date-fns';

import { toCalendarDate } from '@/lib/time/calendar';
import { formatRelativeDate } from '@/lib/time/format';
import { useToday } from '@/stores/clock';

import { useTimeFormat } from './useTimeFormat';

/** Returns a function that formats an ISO timestamp in the phone's time zone, as "Today, 14:05". */
export function useTimestampFormat(): (timestamp: string) => string {
  const today = useToday();
  const formatTime = useTimeFormat();
  return (timestamp) => {
    const date = new Date(timestamp);
    const day = formatRelativeDate(toCalendarDate(date), today);
    return `${day}, ${formatTime(format(date, 'HH:mm'))}`;
  };
}
