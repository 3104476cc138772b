import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Figure } from '@/components/Figure';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { listPersonalBests, type RecordRun } from '@/lib/movement/personal-records';
import { BEST_EFFORT_DISTANCES } from '@/lib/run/best-efforts';
import { formatRelativeDate, formatTimerDuration } from '@/lib/time/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';

const TILE_CLASS_NAME = 'grow basis-[40%] rounded-2xl bg-inset px-3.5 py-3';

/** Renders nothing without a record. */
export function PersonalBestsCard({ recordRuns }: { recordRuns: readonly RecordRun[] }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const bests = listPersonalBests(recordRuns);
  if (bests.length === 0) return null;
  const openDistances = BEST_EFFORT_DISTANCES.filter(({ key }) =>
    bests.every((best) => best.key !== key),
  );
  return (
    <Card>
      <CardHeader title="Personal bests" subtitle="Your fastest times" icon={Trophy} color="mood" />
      <View className="flex-row flex-wrap gap-2">
        {bests.map(({ key, label, seconds, run }) => (
          <Touchable
            key={key}
            className={TILE_CLASS_NAME}
            onPress={() => navigation.navigate('RunSummary', { workoutId: run.workoutId })}
          >
            <Text className="font-semibold text-sm">{label}</Text>
            <Figure
              value={formatTimerDuration(seconds)}
              caption={formatRelativeDate(run.date, today)}
            />
          </Touchable>
        ))}
        {openDistances.map(({ key, label }) => (
          <View key={key} accessible className={TILE_CLASS_NAME}>
            <Text className="font-semibold text-muted text-sm">{label}</Text>
            <Figure value="–" caption="Not run yet" />
          </View>
        ))}
      </View>
    </Card>
  );
}
