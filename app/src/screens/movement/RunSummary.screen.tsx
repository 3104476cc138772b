import { Figure } from '@/components/Figure';
import { StackLayout } from '@/layouts/Stack.layout';
import { formatDistance } from '@/lib/run/format';
import { useRouteParameters } from '@/navigation/hooks';
import { useProfile } from '@/stores/profile';
import { useRecord } from '@/stores/records';

export function RunSummaryScreen() {
  const { workoutId } = useRouteParameters<'RunSummary'>();
  const { units } = useProfile();
  const workout = useRecord('workout', workoutId)?.data;
  return (
    <StackLayout title="Run">
      <Figure value={formatDistance(workout?.distance_m ?? 0, units)} caption="Distance" />
    </StackLayout>
  );
}
