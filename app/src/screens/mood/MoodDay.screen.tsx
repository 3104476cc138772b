import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListGroup } from '@/components/ListGroup';
import { getMoodColor, type MoodScore } from '@/components/mood/mood-scores';
import { MoodPromptCard } from '@/components/mood/MoodPromptCard';
import { Text } from '@/components/Text';
import { StackLayout } from '@/layouts/Stack.layout';
import { formatCount } from '@/lib/numbers/format';
import { getWeekStart } from '@/lib/time/calendar';
import { formatDate } from '@/lib/time/format';
import { useAppNavigation, useRouteParameters } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';

import { EntryRow } from './components/history/EntryRow';
import { WeekStrip } from './components/history/WeekStrip';
import { MoodSummary } from './components/MoodSummary';
import { useMoodDays } from './hooks/useMoodEntries';

export function MoodDayScreen() {
  const navigation = useAppNavigation();
  const { date } = useRouteParameters<'MoodDay'>();
  const today = useToday();
  const isPast = date < today;
  const isThisYear = date.startsWith(today.slice(0, 4));
  const [day] = useMoodDays(date, date);
  const openCheckIn = (score?: MoodScore) =>
    navigation.navigate('CheckIn', { score, date: isPast ? date : undefined });
  return (
    <StackLayout
      title={formatDate(date, isThisYear ? 'EEEE d MMMM' : 'd MMMM yyyy')}
      footer={<Button icon={Plus} label="Add a check-in" onPress={() => openCheckIn()} />}
    >
      <Card className="py-3">
        <WeekStrip weekStart={getWeekStart(date)} highlightedDate={date} />
      </Card>
      {day ? (
        <>
          <Card glow={{ color: getMoodColor(day.mood), origin: 'top' }} className="pt-6">
            <MoodSummary mean={day.mood} caption={formatCount(day.entries.length, 'check-in')} />
          </Card>
          <ListGroup>
            {day.entries.map((entry) => (
              <EntryRow key={entry.id} isExpanded entry={entry} />
            ))}
          </ListGroup>
        </>
      ) : (
        <>
          <MoodPromptCard
            question={isPast ? 'How did this day feel?' : 'How are you feeling?'}
            onSelect={openCheckIn}
          />
          <Text variant="caption" className="px-4">
            Nothing is logged for this day. Tap a face to add it.
          </Text>
        </>
      )}
    </StackLayout>
  );
}
