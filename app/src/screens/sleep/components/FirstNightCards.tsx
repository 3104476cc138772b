import Chart from 'lucide-react-native/icons/chart-no-axes-column';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Repeat from 'lucide-react-native/icons/repeat';
import Smile from 'lucide-react-native/icons/smile';

import type { ButtonProps } from '@/components/Button';
import { StateCard } from '@/components/feedback/StateCard';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

const FEATURES = [
  { icon: Chart, title: 'Your nights side by side', subtitle: 'From bedtime to waking' },
  { icon: Smile, title: 'The day after', subtitle: 'Your hours beside your mood' },
  { icon: Repeat, title: 'Quick from then on', subtitle: 'Each night starts from the last one' },
];

export function FirstNightCards({ action }: { action: ButtonProps }) {
  return (
    <>
      <StateCard
        icon={MoonStar}
        color="sleep"
        title="How did you sleep?"
        message="Log when you went to bed, when you woke up, and how it felt."
        action={action}
      />
      <ListGroup>
        {FEATURES.map((feature) => (
          <ListRow key={feature.title} color="sleep" {...feature} />
        ))}
      </ListGroup>
    </>
  );
}
