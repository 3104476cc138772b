import { View } from 'react-native';

import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Figure } from '@/components/Figure';
import { getMoodLabel } from '@/components/mood/mood-scores';
import { MoodFace } from '@/components/mood/MoodFace';
import { Text } from '@/components/Text';
import { groupMoodDays } from '@/lib/mood/entry';
import { formatCount } from '@/lib/numbers/format';
import { formatHours } from '@/lib/sleep/entry';
import { averageMoodAfterSleep, summarizeSleepDays } from '@/lib/sleep/statistics';
import { shiftDate } from '@/lib/time/calendar';
import { useToday } from '@/stores/clock';
import { useRecordsInRange } from '@/stores/records';

import { useSleepDays } from '../hooks/useSleepDays';

export function SleepAndMoodCard() {
  return (
    <Card>
      <CardHeader title="Sleep and the day after" subtitle="Your average sleep, and your mood" />
      <PeriodAverages dayCount={7} />
      <PeriodAverages dayCount={30} />
    </Card>
  );
}

function PeriodAverages({ dayCount }: { dayCount: number }) {
  const today = useToday();
  const { days } = useSleepDays(dayCount);
  const moodRecords = useRecordsInRange('mood_entry', shiftDate(today, 1 - dayCount), today);
  const summary = summarizeSleepDays(days);
  const mood = averageMoodAfterSleep(days, groupMoodDays(moodRecords.map(({ data }) => data)));
  const title = `Last ${dayCount} days`;
  return (
    <View role="group" aria-label={title} className="gap-1 rounded-2xl bg-inset p-3.5">
      <Text className="font-semibold text-sm">{title}</Text>
      {summary ? (
        <View className="flex-row items-center gap-3">
          <Figure
            className="flex-1"
            value={formatHours(summary.meanMinutes)}
            unit="h"
            caption={formatCount(summary.dayCount, 'night')}
          />
          <View className="flex-1 flex-row items-center gap-2.5">
            {mood === null ? (
              <Text variant="caption" className="shrink">
                No mood check-ins on those days
              </Text>
            ) : (
              <>
                <MoodFace score={mood} />
                <Figure value={mood.toFixed(1)} caption={`${getMoodLabel(mood)} mood`} />
              </>
            )}
          </View>
        </View>
      ) : (
        <Text className="text-muted">No sleep logged</Text>
      )}
    </View>
  );
}
