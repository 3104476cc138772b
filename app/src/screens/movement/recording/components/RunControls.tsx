import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useColor } from '@/components/theme/colors';
import { Touchable } from '@/components/Touchable';

const HOLD_MS = 1000;
const RELEASE_MS = 150;
// The fill reports progress, so Reduce Motion must not skip it.
const HOLD_TIMING = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
const CONTROL_CLASS_NAME = 'min-w-24 shrink items-center gap-2';
const CIRCLE_CLASS_NAME = 'size-19 items-center justify-center overflow-hidden rounded-full';

interface RunControlsProps {
  isPaused: boolean;
  onTogglePause: () => void;
  onStop: () => void;
  /** A short press, which is also what a screen reader or a switch control sends. */
  onRequestStop: () => void;
}

export function RunControls({ isPaused, onTogglePause, onStop, onRequestStop }: RunControlsProps) {
  const holdProgress = useSharedValue(0);
  const fillColor = useColor('movement');
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scale: holdProgress.get() }] }));
  return (
    <View className="flex-row justify-center gap-5 pt-1">
      <Pressable
        role="button"
        accessibilityHint="Asks whether to finish the run"
        delayLongPress={HOLD_MS}
        onPressIn={() => holdProgress.set(withTiming(1, HOLD_TIMING))}
        onPressOut={() => holdProgress.set(withTiming(0, { duration: RELEASE_MS }))}
        onLongPress={() => onStop()}
        onPress={() => onRequestStop()}
        className={CONTROL_CLASS_NAME}
      >
        <View className={`${CIRCLE_CLASS_NAME} bg-inset`}>
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              { backgroundColor: fillColor, borderRadius: '50%' },
              fillStyle,
            ]}
          />
          <View>
            <Icon icon={Square} size={26} />
          </View>
        </View>
        <Text variant="caption" className="text-center select-none">
          Hold to stop
        </Text>
      </Pressable>
      <Touchable onPress={() => onTogglePause()} className={CONTROL_CLASS_NAME}>
        <View className={`${CIRCLE_CLASS_NAME} bg-accent`}>
          <Icon icon={isPaused ? Play : Pause} color="accent-foreground" size={30} />
        </View>
        <Text variant="caption" className="text-center">
          {isPaused ? 'Resume' : 'Pause'}
        </Text>
      </Touchable>
    </View>
  );
}
