import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Text } from '@/components/Text';
import { describeRecord } from '@/lib/movement/format';
import type { RecordRun } from '@/lib/movement/personal-records';
import { BEST_EFFORT_DISTANCES, type BestEfforts } from '@/lib/run/best-efforts';
import { formatPace } from '@/lib/run/format';
import { formatTimerDuration } from '@/lib/time/format';
import { useProfile } from '@/stores/profile';

import { RecordMark } from '../../components/WorkoutRow';
import { useRecordRuns } from '../../hooks/useWorkouts';

/** Announces the longest distance over which the run set a record. */
export function RecordBanner({ recordRun }: { recordRun: RecordRun }) {
  const description = describeRecord(recordRun, useRecordRuns());
  if (!description) return null;
  return (
    <Card>
      <CardHeader icon={Trophy} color="mood" {...description} />
    </Card>
  );
}

interface BestEffortsCardProps {
  efforts: BestEfforts;
  recordRun: RecordRun | undefined;
}

/** Renders nothing without an effort. */
export function BestEffortsCard({ efforts, recordRun }: BestEffortsCardProps) {
  const { units } = useProfile();
  const rows = BEST_EFFORT_DISTANCES.flatMap((distance) => {
    const seconds = efforts[distance.key];
    return seconds ? [{ ...distance, seconds }] : [];
  });
  if (rows.length === 0) return null;
  return (
    <Card>
      <CardHeader title="Best efforts" subtitle="The fastest stretches of this run" />
      {rows.map(({ key, label, meters, seconds }) => (
        <View key={key} accessible className="flex-row items-center gap-3">
          <View className="flex-1 flex-row items-center gap-2">
            <Text className="shrink">{label}</Text>
            {recordRun?.recordKeys.includes(key) && <RecordMark />}
          </View>
          <Text variant="caption" className="tabular-nums">
            {formatPace((seconds / meters) * 1000, units)}
          </Text>
          <Text variant="label" className="min-w-15 text-right tabular-nums">
            {formatTimerDuration(seconds)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
