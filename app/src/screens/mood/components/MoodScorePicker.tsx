import { cn } from 'heroui-native';
import { View } from 'react-native';

import { getMoodLabel, MOOD_SCORES, type MoodScore } from '@/components/mood/mood-scores';
import { MoodFace } from '@/components/mood/MoodFace';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDevice } from '@/stores/device';

interface MoodScorePickerProps {
  value: number | null;
  onChange: (score: MoodScore) => void;
}

export function MoodScorePicker({ value, onChange }: MoodScorePickerProps) {
  const { haptics } = useDevice();
  return (
    <View role="radiogroup" aria-label="Mood" className="flex-row justify-between">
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
            className="items-center gap-1.5"
          >
            <View className={cn('h-18 justify-end', value !== null && !isSelected && 'opacity-45')}>
              <MoodFace score={score} size={isSelected ? 70 : 50} />
            </View>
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
