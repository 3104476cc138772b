import { cn } from 'heroui-native';
import { useState } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { toggleItem } from '@/lib/lists/toggle-item';
import { listFeelings } from '@/lib/mood/feelings';

import { MoodTint } from '../MoodTint';

interface FeelingPickerProps {
  score: number;
  value: string[];
  onChange: (feelings: string[]) => void;
}

export function FeelingPicker({ score, value, onChange }: FeelingPickerProps) {
  // Fixed at mount, so that a word does not move when it is pressed.
  const [feelings] = useState(() => listFeelings(score, value));
  return (
    <View className="-mx-5 -my-1">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="group" aria-label="Feelings" className="flex-row gap-2 px-5 py-1">
          {feelings.map((feeling) => {
            const isSelected = value.includes(feeling);
            return (
              <Touchable
                key={feeling}
                role="checkbox"
                aria-checked={isSelected}
                hitSlop={4}
                onPress={() => onChange(toggleItem(value, feeling))}
                className="min-h-9 justify-center overflow-hidden rounded-full px-3.5"
              >
                <MoodTint score={score} isSolid={isSelected} />
                <Text
                  className={cn('font-semibold text-[14px]', isSelected && 'text-score-foreground')}
                >
                  {feeling}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
