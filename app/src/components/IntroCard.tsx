import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import type { ColorName } from './theme/colors';

interface IntroCardProps {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  message: string;
  children?: ReactNode;
}

/** The first card of a settings screen, which says what the screen is for. */
export function IntroCard({ icon, color = 'accent', title, message, children }: IntroCardProps) {
  return (
    <Card glow={{ color }}>
      <IconBadge icon={icon} color={color} size={44} isSolid />
      <View className="gap-1">
        <Text variant="section" role="heading">
          {title}
        </Text>
        <Text className="text-muted">{message}</Text>
      </View>
      {children}
    </Card>
  );
}
