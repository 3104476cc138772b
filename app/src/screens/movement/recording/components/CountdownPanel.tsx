import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '@/components/Button';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { Text } from '@/components/Text';
import { COUNTDOWN_MS } from '@/services/run/run-recorder';
import { useDevice } from '@/stores/device';

interface CountdownPanelProps {
  remainingSeconds: number;
  onCancel: () => void;
}

export function CountdownPanel({ remainingSeconds, onCancel }: CountdownPanelProps) {
  const { haptics } = useDevice();
  useEffect(() => {
    haptics.play('impact');
    AccessibilityInfo.announceForAccessibility(String(remainingSeconds));
  }, [haptics, remainingSeconds]);

  return (
    <>
      <View role="timer" className="items-center gap-3 pt-2">
        <ProgressRing
          progress={(remainingSeconds * 1000) / COUNTDOWN_MS}
          color="movement"
          size={168}
          strokeWidth={10}
        >
          <Text allowFontScaling={false} className="font-bold text-7xl tabular-nums">
            {remainingSeconds}
          </Text>
        </ProgressRing>
        <Text variant="heading">Get ready</Text>
      </View>
      <Button variant="secondary" label="Cancel" onPress={onCancel} />
    </>
  );
}
