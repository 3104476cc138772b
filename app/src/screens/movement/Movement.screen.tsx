import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import Footprints from 'lucide-react-native/icons/footprints';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { StackLayout } from '@/layouts/Stack.layout';
import type { RecordRun } from '@/lib/movement/personal-records';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';

import { MovementSummaryCard } from './components/MovementSummaryCard';
import { PersonalBestsCard } from './components/PersonalBestsCard';
import { RouteIntroCard } from './components/RouteIntroCard';
import { MONTH_DAY_COUNT, StepMonth } from './components/StepMonth';
import { WeeklyTotals } from './components/WeeklyTotals';
import { WorkoutRow } from './components/WorkoutRow';
import { useStepPeriod } from './hooks/useSteps';
import { useLatestMonths, useRecordRuns, useWeekTotals, WEEK_COUNT } from './hooks/useWorkouts';
import { WORKOUT_ICONS } from './workout-icons';

const RECENT_WORKOUT_COUNT = 3;

export function MovementScreen() {
  const navigation = useAppNavigation();
  const weeks = useWeekTotals();
  const recordRuns = useRecordRuns();
  return (
    <StackLayout
      title="Movement"
      action={
        <IconButton
          icon={Ellipsis}
          label="Movement options"
          onPress={() => navigation.navigate('MovementOptions')}
        />
      }
    >
      <MovementSummaryCard week={weeks.at(-1)} />
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          label="Run"
          icon={Play}
          className="grow basis-[38%]"
          onPress={() => navigation.navigate('Run')}
        />
        <Button
          variant="secondary"
          label="Add workout"
          icon={Plus}
          className="grow"
          onPress={() => navigation.navigate('Workout', {})}
        />
      </View>
      <RecentWorkouts recordRuns={recordRuns} />
      {weeks.some(({ workoutCount }) => workoutCount > 0) && (
        <Card>
          <CardHeader
            title="Weekly totals"
            subtitle={`Last ${WEEK_COUNT} weeks`}
            icon={CalendarRange}
            color="movement"
          />
          <WeeklyTotals weeks={weeks} />
        </Card>
      )}
      <StepMonthCard />
      <PersonalBestsCard recordRuns={recordRuns} />
    </StackLayout>
  );
}

function RecentWorkouts({ recordRuns }: { recordRuns: readonly RecordRun[] }) {
  const navigation = useAppNavigation();
  const workouts = useLatestMonths(RECENT_WORKOUT_COUNT)
    .flatMap((month) => month.workouts)
    .slice(0, RECENT_WORKOUT_COUNT);
  if (workouts.length === 0) {
    return (
      <>
        <RouteIntroCard
          icon={WORKOUT_ICONS.run}
          title="No runs or workouts yet"
          message="Tap Run to map your first route, with your pace, splits and personal bests."
        />
        <ListGroup>
          <ListRow
            icon={FileDown}
            color="movement"
            title="Import a GPX file"
            subtitle="From your watch or another app"
            onPress={() => navigation.navigate('ImportRun')}
          />
        </ListGroup>
      </>
    );
  }
  return (
    <>
      <SectionHeader
        title="Recent"
        action={{ label: 'See all', onPress: () => navigation.navigate('WorkoutHistory') }}
      />
      <ListGroup>
        {workouts.map((workout) => (
          <WorkoutRow key={workout.id} workout={workout} recordRuns={recordRuns} />
        ))}
      </ListGroup>
    </>
  );
}

function StepMonthCard() {
  const period = useStepPeriod(MONTH_DAY_COUNT);
  const today = useToday();
  // Today's count alone is already in the summary card.
  if ([...period.countsByDate.keys()].every((date) => date === today)) return null;
  return (
    <Card>
      <CardHeader
        title="Steps"
        subtitle={`Last ${MONTH_DAY_COUNT} days`}
        icon={Footprints}
        color="movement"
      />
      <StepMonth period={period} />
    </Card>
  );
}
