import { cn } from 'heroui-native';
import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { Text } from '@/components/Text';
import { useColor } from '@/components/theme/colors';
import { Touchable } from '@/components/Touchable';
import { type BreathingPattern, getBreathingPosition } from '@/lib/calm/breathing';

const CURVE_SECONDS = 20;

interface PatternOptionProps {
  pattern: BreathingPattern;
  isSelected: boolean;
  onPress: () => void;
}

export function PatternOption({ pattern, isSelected, onPress }: PatternOptionProps) {
  const stroke = useColor(isSelected ? 'calm' : 'muted');
  const points = Array.from({ length: 2 * CURVE_SECONDS + 1 }, (_, index) => {
    const { fullness } = getBreathingPosition(pattern, index / 2);
    return `${2 + index * 1.4},${30 - fullness * 28}`;
  });
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={cn(
        'flex-row items-center gap-3 rounded-3xl border-2 bg-surface p-3.5',
        isSelected ? 'border-calm' : 'border-surface',
      )}
    >
      <View className="flex-1">
        <Text variant="heading">{pattern.name}</Text>
        <Text variant="caption">{pattern.purpose}</Text>
      </View>
      <View className="items-center gap-1">
        <Svg aria-hidden width={60} height={32}>
          <Polyline
            points={points.join(' ')}
            fill="none"
            stroke={stroke}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
        <Text variant="caption" className="text-xs tabular-nums">
          {pattern.phases.map(({ seconds }) => seconds).join('-')}
        </Text>
      </View>
    </Touchable>
  );
}
