import Flower from 'lucide-react-native/icons/flower';

import { BarChart } from '@/components/charts/BarChart';
import { TrendCard } from '@/components/TrendCard';
import { formatDate } from '@/lib/time/format';
import { useAppNavigation } from '@/navigation/hooks';

import { useCycle } from '../hooks/useCycle';

const BAR_COUNT = 5;

export function CycleTrendCard() {
  const navigation = useAppNavigation();
  const cycles = useCycle().cycles.slice(-BAR_COUNT);
  return (
    <TrendCard
      title="Cycle"
      subtitle={
        cycles.length > 0
          ? 'The length of your recent cycles'
          : 'Log two periods to see your cycle length'
      }
      icon={Flower}
      color="cycle"
      onPress={() => navigation.navigate('Cycle')}
    >
      {cycles.length > 0 && (
        <BarChart
          color="cycle"
          height={88}
          summary={`Cycle lengths in days, oldest first: ${cycles.map(({ length }) => length).join(', ')}`}
          formatAxisValue={(days) => `${days} d`}
          bars={cycles.map(({ start, length }, index) => ({
            value: length,
            isDimmed: index < cycles.length - 1,
            axisLabel: formatDate(start, 'd MMM'),
            detail: `From ${formatDate(start, 'd MMM')} · ${length} days`,
          }))}
        />
      )}
    </TrendCard>
  );
}
