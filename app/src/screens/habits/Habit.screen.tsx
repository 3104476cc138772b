import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Flame from 'lucide-react-native/icons/flame';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Notice } from '@/components/feedback/Notice';
import { StateCard } from '@/components/feedback/StateCard';
import { useRecordActions } from '@/components/hooks/useRecordActions';
import { IconButton } from '@/components/IconButton';
import { StackLayout } from '@/layouts/Stack.layout';
import { describeHabitDay } from '@/lib/habits/format';
import { isScheduledOn } from '@/lib/habits/schedule';
import { formatCount } from '@/lib/numbers/format';
import { useAppNavigation, useRouteParameters } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';

import { HabitCalendar } from './components/HabitCalendar';
import { HeatMap } from './components/HeatMap';
import { StreakCard } from './components/StreakCard';
import { useHabitActions } from './hooks/useHabitActions';
import { useHabit } from './hooks/useHabits';

export function HabitScreen() {
  const navigation = useAppNavigation();
  const { habitId } = useRouteParameters<'Habit'>();
  const today = useToday();
  const habit = useHabit(habitId);
  const { saveChanges } = useHabitActions();
  const { removeRecord } = useRecordActions();
  if (!habit) {
    return (
      <StackLayout title="Habit">
        <StateCard
          icon={Flame}
          title="This habit was deleted"
          message="Its ticks and streaks went with it."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </StackLayout>
    );
  }

  const { name, archived } = habit.data;
  const total = `Done on ${formatCount(habit.checkedDates.size, 'day')} in all`;
  return (
    <StackLayout
      title={name}
      action={
        <IconButton
          icon={Pencil}
          label="Edit habit"
          onPress={() => navigation.navigate('HabitForm', { habitId })}
        />
      }
    >
      {archived && <Notice icon={Archive} message="Archived. Its streak is on hold." />}
      <StreakCard habit={habit} />
      <HabitCalendar habit={habit} />
      <Card>
        <CardHeader title="Over the months" subtitle={total} />
        <HeatMap
          summary={total}
          legend={['Not done', 'Done']}
          getDay={(date) => {
            const isDone = habit.checkedDates.has(date);
            return {
              ratio: isDone || isScheduledOn(habit.schedules, date) ? Number(isDone) : null,
              description: describeHabitDay(habit, date, today),
            };
          }}
        />
      </Card>
      <Button
        variant="secondary"
        icon={archived ? ArchiveRestore : Archive}
        label={archived ? 'Restore habit' : 'Archive habit'}
        onPress={() =>
          saveChanges(
            habit,
            { archived: !archived },
            archived ? 'Habit restored' : 'Habit archived',
          )
        }
      />
      <Button
        variant="danger-plain"
        icon={Trash}
        label="Delete habit and its ticks"
        onPress={() => {
          if (removeRecord('habit', habitId, 'Habit deleted')) navigation.goBack();
        }}
      />
    </StackLayout>
  );
}
