import { getLocalDate } from '../time/local-time';
import { BREATHING_PATTERNS, type BreathingPatternId } from './breathing';

export type SessionKind = 'breath' | 'focus';

export const MAXIMUM_MINUTES: Record<SessionKind, number> = { breath: 20, focus: 15 };

export interface SessionData {
  kind: SessionKind;
  pattern: BreathingPatternId | null;
  minutes: number;
  started_at: string;
  utc_offset_minutes: number;
}

export function getSessionName({ pattern }: Pick<SessionData, 'pattern'>): string {
  return pattern ? BREATHING_PATTERNS[pattern].name : 'Focus';
}

export function getSessionDate({ data }: { data: SessionData }): string {
  return getLocalDate(data.started_at, data.utc_offset_minutes);
}

export function sumMinutes(sessions: readonly { data: SessionData }[]): number {
  return sessions.reduce((sum, { data }) => sum + data.minutes, 0);
}

export function sumMinutesByDate(sessions: readonly { data: SessionData }[]): Map<string, number> {
  const minutesByDate = new Map<string, number>();
  for (const session of sessions) {
    const date = getSessionDate(session);
    minutesByDate.set(date, (minutesByDate.get(date) ?? 0) + session.data.minutes);
  }
  return minutesByDate;
}
