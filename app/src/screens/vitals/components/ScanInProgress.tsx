import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '@/components/Button';
import { useKeepAwake } from '@/components/hooks/useKeepAwake';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import {
  type PulseScannerProps,
  SCAN_DURATION_SECONDS,
  type ScanProgress,
} from '@/device/pulse-camera';
import { StackLayout } from '@/layouts/Stack.layout';
import { useDevice } from '@/stores/device';

import { PICTURE_SIZE, ScanRing } from './ScanRing';

const PHASE_TEXTS: Record<ScanProgress['phase'], { title: string; message: string }> = {
  preparing: { title: 'Cover the camera', message: 'The circle should glow red all over.' },
  recording: { title: 'Keep your finger still', message: 'Breathe as you normally would.' },
  analyzing: { title: 'Working out your pulse', message: 'You can lift your finger now.' },
};

function describeProgress({ phase, fraction }: ScanProgress): { value: string; unit: string } {
  if (phase === 'analyzing') return { value: `${Math.round(fraction * 100)}%`, unit: 'done' };
  const remainingShare = phase === 'recording' ? 1 - fraction : 1;
  const seconds = Math.ceil(remainingShare * SCAN_DURATION_SECONDS);
  return { value: String(seconds), unit: seconds === 1 ? 'second left' : 'seconds left' };
}

interface ScanInProgressProps extends Pick<PulseScannerProps, 'onProgress' | 'onFinish'> {
  progress: ScanProgress;
  onCancel: () => void;
}

export function ScanInProgress({ progress, onCancel, ...scannerProps }: ScanInProgressProps) {
  const { pulseCamera } = useDevice();
  const { title, message } = PHASE_TEXTS[progress.phase];
  const { value, unit } = describeProgress(progress);
  const fraction = progress.phase === 'preparing' ? 0 : progress.fraction;
  useKeepAwake();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return (
    <StackLayout
      title="Measure pulse"
      footer={<Button variant="secondary" label="Cancel" onPress={onCancel} />}
    >
      <View className="grow items-center justify-center pb-6">
        <ScanRing progress={fraction}>
          <pulseCamera.Scanner
            {...scannerProps}
            style={{ width: PICTURE_SIZE, height: PICTURE_SIZE }}
          />
          {progress.phase === 'analyzing' && (
            <View className="absolute inset-0 items-center justify-center bg-surface">
              <Icon icon={HeartPulse} color="vitals" size={72} />
            </View>
          )}
        </ScanRing>
        <View
          accessible
          role="progressbar"
          aria-label={`${value} ${unit}`}
          aria-valuenow={Math.round(fraction * 100)}
          className="-mt-3 items-center"
        >
          <Text variant="display" className="tabular-nums">
            {value}
          </Text>
          <Text className="text-muted">{unit}</Text>
        </View>
        <Text variant="section" role="heading" className="mt-7 text-center">
          {title}
        </Text>
        <Text className="mt-1 text-center text-muted">{message}</Text>
      </View>
    </StackLayout>
  );
}
