import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './Icon';
import { type ColorName, useFillColor } from './theme/colors';

interface IconBadgeProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  /** Fills the badge with `color`, where it is otherwise a tint of it. */
  isSolid?: boolean;
}

export function IconBadge({ icon, color = 'accent', size = 36, isSolid = false }: IconBadgeProps) {
  const backgroundColor = useFillColor(color);
  const solidIconColor = color === 'mood' ? 'score-foreground' : 'accent-foreground';
  return (
    <View
      className="items-center justify-center overflow-hidden"
      style={{ width: size, height: size, borderRadius: size / 3 }}
    >
      <View className="absolute inset-0" style={{ backgroundColor, opacity: isSolid ? 1 : 0.15 }} />
      <View>
        <Icon icon={icon} color={isSolid ? solidIconColor : color} size={size * 0.53} />
      </View>
    </View>
  );
}
