import type { LucideIcon } from 'lucide-react-native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Pointer from 'lucide-react-native/icons/pointer';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '@/components/Button';
import { useToasts } from '@/components/feedback/useToasts';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { StackLayout } from '@/layouts/Stack.layout';
import { useAppNavigation } from '@/navigation/hooks';
import { useDevice } from '@/stores/device';

import type { ScanProblem } from '../hooks/usePulseScan';
import { ScanRing } from './ScanRing';

const PERMISSION_REASON = 'Dayleaf uses the camera only to see the pulse in your fingertip.';

const PROBLEM_TEXTS: Record<ScanProblem, { icon: LucideIcon; title: string; message: string }> = {
  denied: {
    icon: CameraOff,
    title: 'Camera access is needed',
    message: `${PERMISSION_REASON} Try again, and allow it when your phone asks.`,
  },
  blocked: {
    icon: CameraOff,
    title: 'Camera access is off',
    message: `${PERMISSION_REASON} You can turn it on in your phone's settings.`,
  },
  poor_signal: {
    icon: Pointer,
    title: "Couldn't read, keep finger still",
    message:
      'Nothing was saved. Rest your hand on a table, and cover the camera and flash without pressing.',
  },
  no_torch: {
    icon: FlashlightOff,
    title: 'There was no light',
    message:
      'This phone has no flash, or it stayed off. A low battery can do that. Nothing was saved.',
  },
  interrupted: {
    icon: CirclePause,
    title: 'The scan was interrupted',
    message: 'Keep Dayleaf open until the scan ends. Nothing was saved.',
  },
  failed: {
    icon: CameraOff,
    title: "The camera didn't work",
    message: 'Close any other app that is using it, then try again. Nothing was saved.',
  },
};

interface ScanProblemStepProps {
  problem: ScanProblem;
  onRetry: () => void;
}

export function ScanProblemStep({ problem, onRetry }: ScanProblemStepProps) {
  const navigation = useAppNavigation();
  const { links } = useDevice();
  const { showError } = useToasts();
  const { icon, title, message } = PROBLEM_TEXTS[problem];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <StackLayout
      title="Measure pulse"
      footer={
        <>
          {problem === 'blocked' ? (
            <Button label="Open settings" onPress={() => links.openSettings().catch(showError)} />
          ) : (
            <Button label="Try again" onPress={onRetry} />
          )}
          <Button
            variant="plain"
            label="Type it in instead"
            onPress={() => navigation.replace('VitalReading', { type: 'hr' })}
          />
        </>
      }
    >
      <View className="grow items-center justify-center px-2 pb-6">
        <ScanRing progress={0}>
          <Icon icon={icon} color="vitals" size={72} />
        </ScanRing>
        <Text variant="section" role="heading" className="text-center">
          {title}
        </Text>
        <Text className="mt-1 text-center text-muted">{message}</Text>
      </View>
    </StackLayout>
  );
}
