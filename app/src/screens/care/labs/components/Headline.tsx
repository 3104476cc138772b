import { View } from 'react-native';

import { Text } from '@/components/Text';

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
