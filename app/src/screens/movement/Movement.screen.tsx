import { Figure } from '@/components/Figure';
import { StackLayout } from '@/layouts/Stack.layout';
import { formatInteger } from '@/lib/numbers/format';

import { useMovementSettings } from './hooks/useMovementSettings';

export function MovementScreen() {
  const settings = useMovementSettings();
  return (
    <StackLayout title="Movement">
      <Figure value={formatInteger(settings.step_goal)} caption="Daily step goal" />
    </StackLayout>
  );
}
