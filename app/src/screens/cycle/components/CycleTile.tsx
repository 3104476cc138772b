import Flower from 'lucide-react-native/icons/flower';

import { ModuleTile } from '@/components/ModuleTile';
import { getGestationalAge } from '@/lib/cycle/pregnancy';
import { formatCount } from '@/lib/numbers/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';

import { useCycle } from '../hooks/useCycle';

export function CycleTile() {
  const navigation = useAppNavigation();
  const today = useToday();
  const { current, pregnancy } = useCycle();
  const age = pregnancy && getGestationalAge(pregnancy.data.due_date, today);
  const cycleFigure = current && { value: `Day ${current.cycleDay}`, caption: current.summary };
  return (
    <ModuleTile
      title={age ? 'Pregnancy' : 'Cycle'}
      icon={Flower}
      color="cycle"
      emptyPrompt="Log your last period"
      figure={
        age
          ? {
              value: String(age.weeks),
              unit: age.weeks === 1 ? 'week' : 'weeks',
              caption: `and ${formatCount(age.days, 'day')}`,
            }
          : cycleFigure
      }
      onPress={() => navigation.navigate('Cycle')}
    />
  );
}
