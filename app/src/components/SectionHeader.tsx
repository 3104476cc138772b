import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
  /** For the groups of a settings screen. */
  isSmall?: boolean;
}

export function SectionHeader({ title, action, isSmall = false }: SectionHeaderProps) {
  return (
    <View className="mt-2 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-1">
      <Text variant={isSmall ? 'label' : 'section'} role="heading" className="shrink">
        {title}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} className="-my-2 min-h-11 justify-center">
          <Text variant="label" className="text-accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
