import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '@/components/Button';
import { useDoubleTapGuard } from '@/components/DoubleTapGuard';
import { Text } from '@/components/Text';
import { useDevice } from '@/stores/device';

// One disc for each remaining second, innermost first.
const DISCS = [
  { size: 190, opacity: 1 },
  { size: 245, opacity: 0.24 },
  { size: 300, opacity: 0.14 },
];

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
      <View role="timer" className="items-center gap-2">
        <View className="size-80 items-center justify-center">
          {DISCS.slice(0, remainingSeconds).map(({ size, opacity }) => (
            <View
              key={size}
              className="absolute rounded-full bg-movement"
              style={{ width: size, height: size, opacity }}
            />
          ))}
          <Text
            allowFontScaling={false}
            className="font-bold text-[120px] text-accent-foreground leading-[140px] tabular-nums"
          >
            {remainingSeconds}
          </Text>
        </View>
        <Text variant="title">Get ready</Text>
      </View>
      <Button variant="secondary" label="Cancel" className="min-w-40" onPress={onCancel} />
    </View>
  );
}
