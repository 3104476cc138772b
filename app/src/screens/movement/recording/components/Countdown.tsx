import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '@/components/Button';
import { useDoubleTapGuard } from '@/components/DoubleTapGuard';
import { Text } from '@/components/Text';
import { useDevice } from '@/stores/device';

// One disc for each remaining second, innermost first.
const DISC_SIZES = [190, 245, 300];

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
    <View className="flex-1 items-center justify-center gap-8 bg-movement py-safe-offset-16">
      <View role="timer" className="items-center gap-2">
        <View className="size-80 items-center justify-center">
          {DISC_SIZES.slice(0, remainingSeconds).map((size) => (
            <View
              key={size}
              className="absolute rounded-full bg-accent-foreground opacity-10"
              style={{ width: size, height: size }}
            />
          ))}
          <Text
            allowFontScaling={false}
            className="font-bold text-[140px] text-accent-foreground leading-[168px] tabular-nums"
          >
            {remainingSeconds}
          </Text>
        </View>
        <Text variant="title" className="text-accent-foreground">
          Get ready
        </Text>
      </View>
      <Button variant="secondary" label="Cancel" className="min-w-40" onPress={onCancel} />
    </View>
  );
}
