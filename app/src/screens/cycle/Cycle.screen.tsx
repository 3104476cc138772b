import Baby from 'lucide-react-native/icons/baby';
import Flower from 'lucide-react-native/icons/flower';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/components/Button';
import { StateCard } from '@/components/feedback/StateCard';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { StackLayout } from '@/layouts/Stack.layout';
import { useAppNavigation } from '@/navigation/hooks';

import { CycleCalendar } from './components/CycleCalendar';
import { PastCycles } from './components/PastCycles';
import { PredictionCard } from './components/PredictionCard';
import { PregnancyCard } from './components/PregnancyCard';
import { TemperatureCard } from './components/TemperatureCard';
import { useCycle } from './hooks/useCycle';

export function CycleScreen() {
  const navigation = useAppNavigation();
  const { current, cycles, pregnancy } = useCycle();
  const title = pregnancy ? 'Pregnancy' : 'Cycle';
  return (
    // A change of mode scrolls back to the top, where its card is.
    <StackLayout key={title} title={title}>
      {pregnancy && <PregnancyCard dueDate={pregnancy.data.due_date} />}
      {current && <PredictionCard cycle={current} />}
      {!pregnancy && !current && (
        <StateCard
          icon={Flower}
          color="cycle"
          title="Start from your latest period"
          message="Tap its first day in the calendar, or log it when it comes. Estimates follow from there."
        />
      )}
      <Button icon={Plus} label="Log today" onPress={() => navigation.navigate('CycleDay', {})} />
      <CycleCalendar cycle={current} />
      <TemperatureCard />
      <PastCycles cycles={cycles} />
      <ListGroup>
        <ListRow
          icon={Baby}
          color="cycle"
          title="Pregnancy mode"
          subtitle={
            pregnancy
              ? 'On. Change the due date or turn it off'
              : 'Follow the weeks, and pause estimates'
          }
          onPress={() => navigation.navigate('Pregnancy')}
        />
      </ListGroup>
    </StackLayout>
  );
}
