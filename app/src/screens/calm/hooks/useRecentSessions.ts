import type { SessionKind } from '@/lib/calm/sessions';
import { shiftDate } from '@/lib/time/calendar';
import type { LocalRecord } from '@/services/records/entities';
import { useToday } from '@/stores/clock';
import { useRecordsInRange } from '@/stores/records';

/** Returns the sessions of `kind` from the last `dayCount` days, oldest first. */
export function useRecentSessions(kind: SessionKind, dayCount: number): LocalRecord<'session'>[] {
  const today = useToday();
  const sessions = useRecordsInRange('session', shiftDate(today, 1 - dayCount), today);
  return sessions.filter(({ data }) => data.kind === kind);
}
