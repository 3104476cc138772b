import { cn } from 'heroui-native';
import { View } from 'react-native';

import { getMoodLabel, MOOD_SCORES } from '@/components/mood/mood-scores';
import { MoodFace } from '@/components/mood/MoodFace';
import { Touchable } from '@/components/Touchable';

interface FaceButtonsProps {
  /** The screen-reader name of the group. */
  label: string;
  role: 'checkbox' | 'radio';
  selectedScores: readonly number[];
  onPress: (score: number) => void;
}

/** A compact row of the five faces. */
export function FaceButtons({ label, role, selectedScores, onPress }: FaceButtonsProps) {
  return (
    <View
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      className="flex-row justify-between"
    >
      {MOOD_SCORES.map((score) => {
        const isSelected = selectedScores.includes(score);
        return (
          <Touchable
            key={score}
            role={role}
            aria-label={getMoodLabel(score)}
            aria-checked={isSelected}
            onPress={() => onPress(score)}
            className={cn(
              'size-12 items-center justify-center rounded-[19px] border-2',
              isSelected ? 'border-foreground' : 'border-transparent',
              selectedScores.length > 0 && !isSelected && 'opacity-45',
            )}
          >
            <MoodFace score={score} size={38} />
          </Touchable>
        );
      })}
    </View>
  );
}
