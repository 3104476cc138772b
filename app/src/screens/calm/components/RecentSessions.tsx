import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Figure } from '@/components/Figure';
import { ListGroup } from '@/components/ListGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { type SessionKind, sumMinutes } from '@/lib/calm/sessions';
import { formatCount } from '@/lib/numbers/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useHasRecords } from '@/stores/records';

import { useRecentSessions } from '../hooks/useRecentSessions';
import { SESSION_ICONS } from '../session-icons';
import { SessionRow } from './SessionRow';
import { WeekMinutesChart } from './WeekMinutesChart';

const ROW_COUNT = 3;

export function RecentSessions({ kind }: { kind: SessionKind }) {
  const navigation = useAppNavigation();
  const sessions = useRecentSessions(kind, 7);
  if (!useHasRecords(['session'])) return null;
  return (
    <>
      <SectionHeader
        title="Last 7 days"
        action={{ label: 'See all', onPress: () => navigation.navigate('SessionHistory') }}
      />
      {sessions.length === 0 ? (
        <Card>
          <CardHeader
            icon={SESSION_ICONS[kind]}
            color="calm"
            title="No sessions"
            subtitle="One minute is enough to begin."
          />
        </Card>
      ) : (
        <>
          <Card>
            <Figure
              value={String(sumMinutes(sessions))}
              unit="min"
              caption={formatCount(sessions.length, 'session')}
            />
            <WeekMinutesChart sessions={sessions} />
          </Card>
          <ListGroup>
            {sessions
              .slice(-ROW_COUNT)
              .reverse()
              .map((session) => (
                <SessionRow key={session.id} session={session} />
              ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
