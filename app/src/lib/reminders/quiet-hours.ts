/** HH:mm times. `start` is included and `end` is not; the range may cross midnight. */
export interface QuietHours {
  start: string;
  end: string;
}

export function getQuietHours(profile: {
  quiet_start?: string | null;
  quiet_end?: string | null;
}): QuietHours | null {
  const { quiet_start: start, quiet_end: end } = profile;
  return start && end ? { start, end } : null;
}

export function isInQuietHours(time: string, quietHours: QuietHours | null): boolean {
  if (!quietHours) return false;
  const { start, end } = quietHours;
  return start <= end ? time >= start && time < end : time >= start || time < end;
}
