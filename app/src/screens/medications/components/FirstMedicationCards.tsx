import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import Pill from 'lucide-react-native/icons/pill';

import type { ButtonProps } from '@/components/Button';
import { StateCard } from '@/components/feedback/StateCard';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

const FEATURES = [
  { icon: Bell, title: 'A reminder at each time', subtitle: 'Mark it from the notification' },
  { icon: CircleCheck, title: 'Taken, skipped or missed', subtitle: 'Correct any day later' },
  { icon: Lock, title: 'No names on your lock screen', subtitle: 'Unless you turn them on' },
];

export function FirstMedicationCards({ action }: { action: ButtonProps }) {
  return (
    <>
      <StateCard
        icon={Pill}
        color="medications"
        title="Keep track of every dose"
        message="Add a medicine or supplement with its times, then mark each dose as you take it."
        action={action}
      />
      <ListGroup>
        {FEATURES.map((feature) => (
          <ListRow key={feature.title} color="medications" {...feature} />
        ))}
      </ListGroup>
    </>
  );
}
