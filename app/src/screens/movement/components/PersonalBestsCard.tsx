import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { listPersonalBests, type RecordRun } from '@/lib/movement/personal-records';
import { BEST_EFFORT_DISTANCES } from '@/lib/run/best-efforts';
import { formatRelativeDate } from '@/lib/time/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';

import { EffortTile } from './EffortTile';

/** Renders nothing without a record. */
export function PersonalBestsCard({ recordRuns }: { recordRuns: readonly RecordRun[] }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const bests = listPersonalBests(recordRuns);
  if (bests.length === 0) return null;
  return (
    <Card>
      <CardHeader title="Personal bests" subtitle="Your fastest times" icon={Trophy} color="mood" />
      <View className="flex-row flex-wrap gap-2">
        {BEST_EFFORT_DISTANCES.map(({ key, label }) => {
          const best = bests.find((candidate) => candidate.key === key);
          return best ? (
            <EffortTile
              key={key}
              label={label}
              seconds={best.seconds}
              caption={formatRelativeDate(best.run.date, today)}
              onPress={() => navigation.navigate('RunSummary', { workoutId: best.run.workoutId })}
            />
          ) : (
            <EffortTile key={key} label={label} seconds={null} caption="Not run yet" />
          );
        })}
      </View>
    </Card>
  );
}
