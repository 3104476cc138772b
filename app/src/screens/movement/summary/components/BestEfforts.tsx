import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { describeRecord, getPaceFormat } from '@/lib/movement/format';
import type { RecordRun } from '@/lib/movement/personal-records';
import { BEST_EFFORT_DISTANCES, type BestEfforts } from '@/lib/run/best-efforts';
import { getPace } from '@/lib/run/pace';
import { useProfile } from '@/stores/profile';

import { EffortTile } from '../../components/EffortTile';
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
  const { formatPace, unit } = getPaceFormat('run', useProfile().units);
  const rows = BEST_EFFORT_DISTANCES.flatMap((distance) => {
    const seconds = efforts[distance.key];
    return seconds ? [{ ...distance, seconds }] : [];
  });
  if (rows.length === 0) return null;
  return (
    <Card>
      <CardHeader title="Best efforts" subtitle="The fastest stretches of this run" />
      <View className="flex-row flex-wrap gap-2">
        {rows.map(({ key, label, meters, seconds }) => (
          <EffortTile
            key={key}
            label={label}
            seconds={seconds}
            caption={`${formatPace(getPace({ distanceMeters: meters, movingSeconds: seconds }))} ${unit}`}
            isRecord={recordRun?.recordKeys.includes(key)}
          />
        ))}
      </View>
    </Card>
  );
}
