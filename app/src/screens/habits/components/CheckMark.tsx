import { cn } from 'heroui-native';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';

const TIMING = { duration: 160 };

/** A circle that fills when `isChecked`. The control around it carries the state and the label. */
export function CheckMark({ isChecked, size }: { isChecked: boolean; size: number }) {
  const fillStyle = useAnimatedStyle(
    () => ({
      opacity: withTiming(isChecked ? 1 : 0, TIMING),
      transform: [{ scale: withTiming(isChecked ? 1 : 0.5, TIMING) }],
    }),
    [isChecked],
  );
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View
        className={cn(
          'absolute inset-0 rounded-full border-2 border-muted',
          isChecked && 'opacity-0',
        )}
      />
      <Animated.View style={fillStyle}>
        <View
          className="items-center justify-center rounded-full bg-accent"
          style={{ width: size, height: size }}
        >
          <Icon icon={Check} color="accent-foreground" size={size * 0.6} />
        </View>
      </Animated.View>
    </View>
  );
}
