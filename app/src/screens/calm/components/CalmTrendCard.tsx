import { Figure } from '@/components/Figure';
import { TrendCard } from '@/components/TrendCard';
import { sumMinutes } from '@/lib/calm/sessions';
import { formatCount } from '@/lib/numbers/format';
import { shiftDate } from '@/lib/time/calendar';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';
import { useRecordsInRange } from '@/stores/records';

import { SESSION_ICONS } from '../session-icons';
import { WeekMinutesChart } from './WeekMinutesChart';

export function CalmTrendCard() {
  const navigation = useAppNavigation();
  const today = useToday();
  const sessions = useRecordsInRange('session', shiftDate(today, -6), today);
  return (
    <TrendCard
      title="Breathe and focus"
      subtitle={sessions.length > 0 ? 'Last 7 days' : 'Take a calm minute to see your week'}
      icon={SESSION_ICONS.breath}
      color="calm"
      onPress={() => navigation.navigate('Breathe')}
    >
      {sessions.length > 0 && (
        <>
          <Figure
            value={String(sumMinutes(sessions))}
            unit={`min in ${formatCount(sessions.length, 'session')}`}
          />
          <WeekMinutesChart sessions={sessions} />
        </>
      )}
    </TrendCard>
  );
}
