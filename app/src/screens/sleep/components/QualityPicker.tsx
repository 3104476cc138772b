import { cn } from 'heroui-native';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SLEEP_QUALITIES } from '@/lib/sleep/entry';
import { useDevice } from '@/stores/device';

import { getQualityText } from '../sleep-qualities';
import { QualityMoon } from './QualityMoon';

interface QualityPickerProps {
  value: number;
  onChange: (quality: number) => void;
}

export function QualityPicker({ value, onChange }: QualityPickerProps) {
  const { haptics } = useDevice();
  return (
    <View className="gap-2">
      <Text variant="label">How did you sleep?</Text>
      <View role="radiogroup" aria-label="Sleep quality" className="flex-row gap-1.5">
        {SLEEP_QUALITIES.map((quality) => {
          const isSelected = quality === value;
          return (
            <Touchable
              key={quality}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                haptics.play('selection');
                onChange(quality);
              }}
              className={cn(
                'flex-1 items-center gap-1 rounded-2xl border-2 bg-inset py-2',
                isSelected ? 'border-sleep' : 'border-transparent',
              )}
            >
              <QualityMoon quality={quality} size={32} />
              <Text
                variant="caption"
                maxFontSizeMultiplier={1.2}
                className={cn(isSelected && 'font-semibold text-foreground')}
              >
                {getQualityText(quality).label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
