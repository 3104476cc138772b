import { View } from 'react-native';

import { getMoodColor } from '@/components/mood/mood-scores';
import { useColor } from '@/components/theme/colors';

const TINT_OPACITY = 0.2;

/** Fills its parent, which must clip it, with the colour of `score`. */
export function MoodTint({ score, isSolid = false }: { score: number; isSolid?: boolean }) {
  const backgroundColor = useColor(getMoodColor(score));
  return (
    <View
      className="absolute inset-0"
      style={{ backgroundColor, opacity: isSolid ? 1 : TINT_OPACITY }}
    />
  );
}
