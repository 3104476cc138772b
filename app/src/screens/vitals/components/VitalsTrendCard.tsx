import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useState } from 'react';

import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { TrendCard } from '@/components/TrendCard';
import type { VitalType } from '@/lib/vitals/reading';
import { summarizeReadings } from '@/lib/vitals/statistics';
import { useAppNavigation } from '@/navigation/hooks';

import { PERIODS, useReadingsInPeriod } from '../hooks/useReadings';
import { TYPE_LABELS, TYPE_OPTIONS } from '../vital-labels';
import { ReadingsChart } from './ReadingsChart';

export function VitalsTrendCard() {
  const navigation = useAppNavigation();
  const [chosenType, setChosenType] = useState<VitalType | null>(null);
  const allReadings = useReadingsInPeriod(PERIODS.month);
  const loggedTypes = new Set(allReadings.map(({ type }) => type));
  const type = chosenType && loggedTypes.has(chosenType) ? chosenType : allReadings.at(-1)?.type;
  const readings = allReadings.filter((reading) => reading.type === type);
  const summary = summarizeReadings(readings);
  return (
    <TrendCard
      title="Vitals"
      subtitle={type ? TYPE_LABELS[type] : 'Add a reading to see it over time'}
      icon={HeartPulse}
      color="vitals"
      onPress={() => navigation.navigate('Vitals')}
    >
      {type && loggedTypes.size > 1 && (
        <SegmentedControl
          label="Type"
          options={TYPE_OPTIONS.filter(({ value }) => loggedTypes.has(value))}
          value={type}
          onChange={setChosenType}
        />
      )}
      {type && summary && (
        <ReadingsChart type={type} period={PERIODS.month} readings={readings} summary={summary} />
      )}
    </TrendCard>
  );
}
