import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '@/components/Button';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { useDoubleTapGuard } from '@/components/DoubleTapGuard';
import { Text } from '@/components/Text';
import { COUNTDOWN_MS } from '@/services/run/run-recorder';
import { useDevice } from '@/stores/device';

interface CountdownProps {
  remainingSeconds: number;
  onCancel: () => void;
}

export function Countdown({ remainingSeconds, onCancel }: CountdownProps) {
  const { haptics } = useDevice();
  useDoubleTapGuard();
  useEffect(() => {
    haptics.play('impact');
    AccessibilityInfo.announceForAccessibility(String(remainingSeconds));
  }, [haptics, remainingSeconds]);

  return (
    <View className="flex-1 items-center justify-center gap-8 bg-background py-safe-offset-16">
      <View role="timer" className="items-center gap-5">
        <Text variant="title">Get ready</Text>
        <ProgressRing
          progress={(remainingSeconds * 1000) / COUNTDOWN_MS}
          color="movement"
          size={232}
          strokeWidth={16}
        >
          <Text
            allowFontScaling={false}
            className="font-bold text-[120px] leading-[140px] tabular-nums"
          >
            {remainingSeconds}
          </Text>
        </ProgressRing>
      </View>
      <Button variant="secondary" label="Cancel" className="min-w-40" onPress={onCancel} />
    </View>
  );
}
