import { View } from 'react-native';

import { Text } from './Text';

/** The large title that starts the content of a step or a status screen. */
export function Headline({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <View className="gap-0.5 px-1 pb-1">
      <Text variant="title" role="heading" aria-live="polite">
        {title}
      </Text>
      <Text className="text-muted">{subtitle}</Text>
    </View>
  );
}
