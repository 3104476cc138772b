import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './Icon';
import { type ColorName, useColor } from './theme/colors';

interface IconBadgeProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  /** Fills the badge with `color`, where it is otherwise a tint of it. */
  isSolid?: boolean;
}

export function IconBadge({ icon, color = 'accent', size = 36, isSolid = false }: IconBadgeProps) {
  const backgroundColor = useColor(color);
  return (
    <View
      className="items-center justify-center overflow-hidden"
      style={{ width: size, height: size, borderRadius: size / 3 }}
    >
      <View className="absolute inset-0" style={{ backgroundColor, opacity: isSolid ? 1 : 0.15 }} />
      <View>
        <Icon icon={icon} color={isSolid ? 'accent-foreground' : color} size={size * 0.53} />
      </View>
    </View>
  );
}
