import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface PeriodHeaderProps {
  /** A string is drawn as a heading. An element must fill the row with `flex-1`. */
  title: string | ReactElement;
  unit: 'week' | 'month' | 'year';
  /** Disables the button for the next period. */
  isLatest: boolean;
  onShift: (periodCount: -1 | 1) => void;
}

/** A period's title, with buttons for the adjacent periods. */
export function PeriodHeader({ title, unit, isLatest, onShift }: PeriodHeaderProps) {
  return (
    <View className="flex-row items-center gap-2">
      {typeof title === 'string' ? (
        <Text variant="heading" role="heading" maxFontSizeMultiplier={1.4} className="flex-1">
          {title}
        </Text>
      ) : (
        title
      )}
      <IconButton icon={ChevronLeft} label={`Previous ${unit}`} onPress={() => onShift(-1)} />
      <IconButton
        icon={ChevronRight}
        label={`Next ${unit}`}
        isDisabled={isLatest}
        onPress={() => onShift(1)}
      />
    </View>
  );
}
