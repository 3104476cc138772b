import FileDown from 'lucide-react-native/icons/file-down';
import Footprints from 'lucide-react-native/icons/footprints';
import Target from 'lucide-react-native/icons/target';

import { SwitchRow } from '@/components/forms/SwitchRow';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { formatInteger } from '@/lib/numbers/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { StepStatus } from '@/services/steps/step-state';

import { useMovementSettings } from './hooks/useMovementSettings';
import { useStepCounting } from './hooks/useSteps';

const STATUS_DESCRIPTIONS: Record<StepStatus, string> = {
  complete: 'Read from this phone',
  partial: 'Only while Dayleaf is open',
  'no-data': 'Health Connect has no steps yet',
  denied: 'Not allowed in your phone’s settings',
  unavailable: 'This phone can’t count steps',
  failed: 'Couldn’t read your steps',
};

export function MovementOptionsSheet() {
  const navigation = useAppNavigation();
  const settings = useMovementSettings();
  const { status, isBusy, setCounting } = useStepCounting();
  return (
    <SheetLayout title="Movement options">
      <ListGroup className="rounded-none p-0">
        <SwitchRow
          icon={Footprints}
          color="movement"
          title="Count steps"
          subtitle={status ? STATUS_DESCRIPTIONS[status] : 'Off on this phone'}
          isOn={status !== null}
          isDisabled={isBusy}
          onChange={setCounting}
        />
        <ListRow
          icon={Target}
          color="movement"
          title="Daily step goal"
          subtitle={`${formatInteger(settings.step_goal)} steps`}
          onPress={() => navigation.replace('StepGoal')}
        />
        <ListRow
          icon={FileDown}
          color="movement"
          title="Import a GPX file"
          subtitle="From your watch or another app"
          onPress={() => navigation.replace('ImportRun')}
        />
      </ListGroup>
    </SheetLayout>
  );
}
