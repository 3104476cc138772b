import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconBadge } from './IconBadge';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { TrailingRow } from './TrailingRow';

interface CardHeaderProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  color?: ColorName;
  trailing?: ReactNode;
}

export function CardHeader({ title, subtitle, icon, color, trailing }: CardHeaderProps) {
  return (
    <View className="flex-row items-center gap-3">
      {icon && <IconBadge icon={icon} color={color} />}
      <TrailingRow trailing={trailing}>
        <Text variant="label" role="heading">
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </TrailingRow>
    </View>
  );
}
