import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DayPicker, usePickedDate } from '@/components/DayPicker';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { StackLayout } from '@/layouts/Stack.layout';
import { describeCompletion, formatStreak } from '@/lib/habits/format';
import { getCompletionRatio, getDayCompletion, listHabitsOn } from '@/lib/habits/history';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';

import { CompletionOverview } from './components/CompletionOverview';
import { DayProgressCard } from './components/DayProgressCard';
import { FirstHabitCards } from './components/FirstHabitCards';
import { HabitRow } from './components/HabitRow';
import { useHabits } from './hooks/useHabits';

export function HabitsScreen() {
  const navigation = useAppNavigation();
  const today = useToday();
  const [date, setDate] = usePickedDate();
  const habits = useHabits();
  if (habits.length === 0) {
    return (
      <StackLayout title="Habits">
        <FirstHabitCards />
      </StackLayout>
    );
  }

  const listedHabits = listHabitsOn(habits, date, today);
  const archivedHabits = habits.filter(({ data }) => data.archived);
  return (
    <StackLayout title="Habits">
      <DayPicker
        date={date}
        onChange={setDate}
        color="accent"
        getDay={(day) => {
          const completion = getDayCompletion(habits, day, today);
          return {
            progress: getCompletionRatio(completion) ?? 0,
            description: describeCompletion(completion),
          };
        }}
      />
      <DayProgressCard
        completion={getDayCompletion(habits, date, today)}
        isToday={date === today}
      />
      {listedHabits.length > 0 && (
        <ListGroup>
          {listedHabits.map((habit) => (
            <HabitRow key={habit.id} habit={habit} date={date} />
          ))}
        </ListGroup>
      )}
      <Button icon={Plus} label="New habit" onPress={() => navigation.navigate('HabitForm', {})} />
      <Card>
        <CompletionOverview habits={habits} />
      </Card>
      {archivedHabits.length > 0 && (
        <>
          <SectionHeader title="Archived" />
          <ListGroup>
            {archivedHabits.map(({ id, data, bestStreak }) => (
              <ListRow
                key={id}
                icon={Archive}
                color="muted"
                title={data.name}
                subtitle={bestStreak > 0 ? `Best: ${formatStreak(bestStreak)}` : undefined}
                onPress={() => navigation.navigate('Habit', { habitId: id })}
              />
            ))}
          </ListGroup>
        </>
      )}
    </StackLayout>
  );
}
