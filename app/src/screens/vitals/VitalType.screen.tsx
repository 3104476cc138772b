import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { StateCard } from '@/components/feedback/StateCard';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { useGlucoseUnit } from '@/components/hooks/useVitalUnits';
import { StackLayout } from '@/layouts/Stack.layout';
import { summarizeReadings } from '@/lib/vitals/statistics';
import { useAppNavigation, useRouteParameters } from '@/navigation/hooks';

import { GlucoseUnitControl } from './components/GlucoseUnitControl';
import { PeriodStatistics } from './components/PeriodStatistics';
import { ReadingsChart } from './components/ReadingsChart';
import { RecentReadings } from './components/RecentReadings';
import { PERIODS, useReadingsInPeriod } from './hooks/useReadings';
import { TYPE_ICONS, TYPE_LABELS } from './vital-labels';

type PeriodName = keyof typeof PERIODS;

const PERIOD_OPTIONS = (Object.keys(PERIODS) as PeriodName[]).map((name) => ({
  value: name,
  label: PERIODS[name].label,
}));

export function VitalTypeScreen() {
  const { type } = useRouteParameters<'VitalType'>();
  const navigation = useAppNavigation();
  const glucoseUnit = useGlucoseUnit();
  const [periodName, setPeriodName] = useState<PeriodName>('month');
  const period = PERIODS[periodName];
  const readings = useReadingsInPeriod(period, type);
  const summary = summarizeReadings(readings);
  return (
    <StackLayout title={TYPE_LABELS[type]}>
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={periodName}
        onChange={setPeriodName}
      />
      {summary ? (
        <Card>
          <ReadingsChart
            type={type}
            period={period}
            readings={readings}
            summary={summary}
            height={170}
          />
        </Card>
      ) : (
        <StateCard
          icon={TYPE_ICONS[type]}
          color="vitals"
          title="Nothing to chart yet"
          message={`You have no readings from the ${period.title.toLowerCase()}. Add one to start your chart.`}
        />
      )}
      <Button
        icon={Plus}
        label="Add a reading"
        onPress={() => navigation.navigate('VitalReading', { type })}
      />
      {type === 'hr' && (
        <Button
          variant="secondary"
          icon={Camera}
          label="Measure with camera"
          onPress={() => navigation.navigate('PulseScan')}
        />
      )}
      {summary && readings.length > 1 && (
        <PeriodStatistics type={type} readings={readings} summary={summary} />
      )}
      {type === 'glucose' && (
        <Card>
          <CardHeader title="Show glucose in" />
          <GlucoseUnitControl value={glucoseUnit} />
        </Card>
      )}
      <RecentReadings type={type} />
    </StackLayout>
  );
}
