import { View } from 'react-native';

import { Touchable } from '../Touchable';
import { getMoodLabel, MOOD_SCORES, type MoodScore } from './mood-scores';
import { MoodFace } from './MoodFace';

/** The five faces that start a check-in. */
export function MoodFaceRow({ onSelect }: { onSelect: (score: MoodScore) => void }) {
  return (
    <View className="flex-row justify-between gap-2">
      {MOOD_SCORES.map((score) => (
        <Touchable
          key={score}
          aria-label={getMoodLabel(score)}
          onPress={() => onSelect(score)}
          className="aspect-square max-w-14 flex-1"
        >
          <MoodFace score={score} size="100%" />
        </Touchable>
      ))}
    </View>
  );
}
