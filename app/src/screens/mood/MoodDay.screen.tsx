import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/components/Button';
import { StateCard } from '@/components/feedback/StateCard';
import { ListGroup } from '@/components/ListGroup';
import { StackLayout } from '@/layouts/Stack.layout';
import { formatDate } from '@/lib/time/format';
import { useAppNavigation, useRouteParameters } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';

import { EntryRow } from './components/history/EntryRow';
import { useMoodEntries } from './hooks/useMoodEntries';

export function MoodDayScreen() {
  const navigation = useAppNavigation();
  const { date } = useRouteParameters<'MoodDay'>();
  const today = useToday();
  const entries = useMoodEntries(date, date);
  return (
    <StackLayout
      title={formatDate(date, 'EEEE d MMMM yyyy')}
      footer={
        <Button
          icon={Plus}
          label="Add a check-in"
          onPress={() => navigation.navigate('CheckIn', date < today ? { date } : {})}
        />
      }
    >
      {entries.length === 0 ? (
        <StateCard
          icon={CalendarPlus}
          color="mood"
          title="Nothing logged"
          message="You can still add how this day felt."
        />
      ) : (
        <ListGroup>
          {entries.map((entry) => (
            <EntryRow key={entry.id} isExpanded entry={entry} />
          ))}
        </ListGroup>
      )}
    </StackLayout>
  );
}
