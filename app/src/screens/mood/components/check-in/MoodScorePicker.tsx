import { cn } from 'heroui-native';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { getMoodLabel, MOOD_SCORES, type MoodScore } from '@/components/mood/mood-scores';
import { MoodFace } from '@/components/mood/MoodFace';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDevice } from '@/stores/device';

const MAX_FACE_SIZE = 70;
const FACE_SHARE_OF_SCREEN = 0.18;
const UNSELECTED_SCALE = 0.74;
const DIMMED_OPACITY = 0.45;
const TIMING = { duration: 160 };

interface MoodScorePickerProps {
  value: number | null;
  onChange: (score: MoodScore) => void;
}

export function MoodScorePicker({ value, onChange }: MoodScorePickerProps) {
  const { haptics } = useDevice();
  return (
    <View role="radiogroup" aria-label="Mood" className="-mx-2 flex-row">
      {MOOD_SCORES.map((score) => {
        const isSelected = score === value;
        return (
          <Touchable
            key={score}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              haptics.play('selection');
              onChange(score);
            }}
            className="flex-1 items-center gap-1.5"
          >
            <AnimatedFace
              score={score}
              isSelected={isSelected}
              isDimmed={value !== null && !isSelected}
            />
            <Text
              variant="caption"
              maxFontSizeMultiplier={1.3}
              className={cn(isSelected && 'font-semibold text-foreground')}
            >
              {getMoodLabel(score)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

interface AnimatedFaceProps {
  score: MoodScore;
  isSelected: boolean;
  isDimmed: boolean;
}

function AnimatedFace({ score, isSelected, isDimmed }: AnimatedFaceProps) {
  const size = Math.min(MAX_FACE_SIZE, useWindowDimensions().width * FACE_SHARE_OF_SCREEN);
  // withTiming skips the animation under Reduce Motion.
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isDimmed ? DIMMED_OPACITY : 1, TIMING),
    transform: [{ scale: withTiming(isSelected ? 1 : UNSELECTED_SCALE, TIMING) }],
  }));
  return (
    <Animated.View style={[{ transformOrigin: 'bottom' }, animatedStyle]}>
      <MoodFace score={score} size={size} />
    </Animated.View>
  );
}
