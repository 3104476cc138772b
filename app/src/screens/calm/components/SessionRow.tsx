import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { getSessionDate, getSessionName } from '@/lib/calm/sessions';
import { formatMinutes, formatRelativeDate } from '@/lib/time/format';
import { getLocalTime } from '@/lib/time/local-time';
import { useAppNavigation } from '@/navigation/hooks';
import type { LocalRecord } from '@/services/records/entities';
import { useToday } from '@/stores/clock';

import { SESSION_ICONS } from '../session-icons';

interface SessionRowProps {
  session: LocalRecord<'session'>;
  /** False under a heading that already gives the date. */
  showsDate?: boolean;
}

export function SessionRow({ session, showsDate = true }: SessionRowProps) {
  const { id, data } = session;
  const navigation = useAppNavigation();
  const formatTime = useTimeFormat();
  const date = formatRelativeDate(getSessionDate(session), useToday());
  const time = formatTime(getLocalTime(data.started_at, data.utc_offset_minutes));
  return (
    <ListRow
      icon={SESSION_ICONS[data.kind]}
      color="calm"
      title={getSessionName(data)}
      subtitle={showsDate ? `${date}, ${time}` : time}
      trailing={<Text variant="label">{formatMinutes(data.minutes)}</Text>}
      onPress={() => navigation.navigate('Session', { sessionId: id })}
    />
  );
}
