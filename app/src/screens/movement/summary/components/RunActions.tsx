import Pencil from 'lucide-react-native/icons/pencil';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash-2';

import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import type { WorkoutType } from '@/lib/movement/workout';
import { getWorkoutNoun } from '@/lib/movement/workout-types';
import { useAppNavigation } from '@/navigation/hooks';

interface RunActionsProps {
  workoutId: string;
  type: WorkoutType;
  onDelete: () => void;
}

export function RunActions({ workoutId, type, onDelete }: RunActionsProps) {
  const navigation = useAppNavigation();
  return (
    <>
      <ListGroup>
        <ListRow
          icon={Pencil}
          color="movement"
          title="Edit details"
          subtitle="Name, type, date and energy"
          onPress={() => navigation.navigate('Workout', { workoutId })}
        />
        <ListRow
          icon={Scissors}
          color="movement"
          title="Trim"
          subtitle="Cut the start, or a forgotten stop"
          onPress={() => navigation.navigate('TrimRun', { workoutId })}
        />
      </ListGroup>
      <Button
        variant="danger-plain"
        icon={Trash}
        label={`Delete ${getWorkoutNoun(type)}`}
        onPress={onDelete}
      />
    </>
  );
}
