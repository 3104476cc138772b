import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DiscardGuard, useCloseForm } from '@/components/feedback/DiscardGuard';
import { Notice } from '@/components/feedback/Notice';
import { useRecordActions } from '@/components/hooks/useRecordActions';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { StackLayout } from '@/layouts/Stack.layout';
import type { VitalContext, VitalReading } from '@/lib/vitals/reading';
import { useDevice } from '@/stores/device';

import type { PulseEstimate } from '../hooks/usePulseScan';
import { ContextChips } from './ContextChips';

interface ScanResultProps {
  estimate: PulseEstimate;
  onMeasureAgain: () => void;
}

export function ScanResult({ estimate, onMeasureAgain }: ScanResultProps) {
  const { beatsPerMinute, instant } = estimate;
  const { random } = useDevice();
  const { saveRecord } = useRecordActions();
  const closeForm = useCloseForm();
  const [id] = useState(() => random.createUuid());
  const [context, setContext] = useState<VitalContext | null>(null);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`Estimate: ${beatsPerMinute} beats per minute`);
  }, [beatsPerMinute]);

  function saveEstimate() {
    const reading: VitalReading = {
      type: 'hr',
      value1: beatsPerMinute,
      value2: null,
      unit: 'bpm',
      context,
      source: 'camera',
      ...instant,
    };
    if (saveRecord('vital_reading', id, reading, 'Estimate saved')) closeForm();
  }

  return (
    <StackLayout
      title="Measure pulse"
      footer={
        <>
          <Button label="Save estimate" onPress={saveEstimate} />
          <Button variant="plain" label="Measure again" onPress={onMeasureAgain} />
        </>
      }
    >
      <Card
        glow={{ color: 'vitals', origin: 'top' }}
        className="grow items-center justify-center py-9"
      >
        <IconBadge icon={HeartPulse} color="vitals" size={64} isSolid />
        <View accessible className="items-center">
          <Text variant="display" className="text-7xl tabular-nums">
            {beatsPerMinute}
          </Text>
          <Text variant="heading" className="text-muted">
            bpm · estimate
          </Text>
        </View>
      </Card>
      <Card>
        <ContextChips type="hr" value={context} onChange={setContext} />
      </Card>
      <Notice
        icon={Info}
        message="This is a wellness estimate, not a medical measurement. The recording has been deleted."
      />
      <DiscardGuard hasUnsavedChanges message="This estimate hasn't been saved." />
    </StackLayout>
  );
}
