import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Glow } from '@/components/Glow';
import { useColor } from '@/components/theme/colors';

const DIAMETER = 288;

// Each disc's scale when breathed out and when breathed in, outermost first.
const DISCS = [
  { emptyScale: 0.62, fullScale: 1, opacity: 0.14 },
  { emptyScale: 0.56, fullScale: 0.82, opacity: 0.24 },
  { emptyScale: 0.5, fullScale: 0.64, opacity: 1 },
];

interface BreathingCircleProps {
  /** From 0 to 1; the circle reaches it in one second. */
  targetFullness: number;
  children: ReactNode;
}

export function BreathingCircle({ targetFullness, children }: BreathingCircleProps) {
  const isMotionReduced = useReducedMotion();
  const fullness = useSharedValue(isMotionReduced ? 1 : 0);
  useEffect(() => {
    if (isMotionReduced) return;
    fullness.set(withTiming(targetFullness, { duration: 1000, easing: Easing.linear }));
  }, [fullness, targetFullness, isMotionReduced]);

  return (
    <View className="-mx-4 min-h-80 flex-1 items-center justify-center">
      <Glow color="calm" origin="center" />
      <View className="items-center justify-center" style={{ width: DIAMETER, height: DIAMETER }}>
        {DISCS.map((disc) => (
          <Disc key={disc.opacity} {...disc} fullness={fullness} />
        ))}
        <View className="items-center">{children}</View>
      </View>
    </View>
  );
}

function Disc({
  emptyScale,
  fullScale,
  opacity,
  fullness,
}: (typeof DISCS)[number] & { fullness: SharedValue<number> }) {
  const backgroundColor = useColor('calm');
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: emptyScale + (fullScale - emptyScale) * fullness.get() }],
  }));
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor, opacity, borderRadius: DIAMETER / 2 },
        scaleStyle,
      ]}
    />
  );
}
