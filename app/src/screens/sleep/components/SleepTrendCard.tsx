import MoonStar from 'lucide-react-native/icons/moon-star';

import { Figure } from '@/components/Figure';
import { TrendCard } from '@/components/TrendCard';
import { formatHours } from '@/lib/sleep/entry';
import { summarizeSleepDays } from '@/lib/sleep/statistics';
import { useAppNavigation } from '@/navigation/hooks';

import { useSleepDays } from '../hooks/useSleepDays';
import { NightsChart } from './NightsChart';

const DAY_COUNT = 30;

export function SleepTrendCard() {
  const navigation = useAppNavigation();
  const { dates, days } = useSleepDays(DAY_COUNT);
  const summary = summarizeSleepDays(days);
  return (
    <TrendCard
      title="Sleep"
      subtitle={summary ? `Last ${DAY_COUNT} days` : 'Log a night to see your sleep over time'}
      icon={MoonStar}
      color="sleep"
      onPress={() => navigation.navigate('Sleep')}
    >
      {summary && (
        <>
          <Figure value={formatHours(summary.meanMinutes)} unit="h" caption="A night, on average" />
          <NightsChart dates={dates} days={days} summary={summary} height={130} />
        </>
      )}
    </TrendCard>
  );
}
