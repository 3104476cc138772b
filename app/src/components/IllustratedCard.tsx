import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

interface IllustratedCardProps {
  /** Fills the top of the card, which is 160 points high. */
  drawing: ReactNode;
  /** Drawn over the centre of `drawing`. */
  badge: ReactNode;
  title: string;
  message: string;
}

/** A heading and a message under a decorative drawing. */
export function IllustratedCard({ drawing, badge, title, message }: IllustratedCardProps) {
  return (
    <Card className="gap-0 p-2">
      <View
        aria-hidden
        className="h-40 items-center justify-center overflow-hidden rounded-2xl bg-inset"
      >
        <View className="absolute inset-0">{drawing}</View>
        <View>{badge}</View>
      </View>
      <View className="gap-1 px-2 pt-3 pb-2">
        <Text variant="section" role="heading">
          {title}
        </Text>
        <Text className="text-muted">{message}</Text>
      </View>
    </Card>
  );
}
