import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { Text } from '@/components/Text';
import { summarizeSleepDays } from '@/lib/sleep/statistics';

import { useSleepDays } from '../hooks/useSleepDays';
import { NightsChart } from './NightsChart';

const PERIOD_OPTIONS = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
];

export function NightsCard() {
  const formatTime = useTimeFormat();
  const [dayCount, setDayCount] = useState(7);
  const { dates, days } = useSleepDays(dayCount);
  const summary = summarizeSleepDays(days);
  return (
    <Card>
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      {summary ? (
        <>
          <View className="flex-row gap-3">
            <Figure
              className="flex-1"
              value={formatTime(summary.meanBedTime)}
              caption="Average bedtime"
            />
            <Figure
              className="flex-1"
              value={formatTime(summary.meanWakeTime)}
              caption="Average wake time"
            />
          </View>
          <NightsChart key={dayCount} dates={dates} days={days} summary={summary} height={160} />
        </>
      ) : (
        <Text className="py-6 text-center text-muted">
          No sleep logged in the last {dayCount} days.
        </Text>
      )}
    </Card>
  );
}
