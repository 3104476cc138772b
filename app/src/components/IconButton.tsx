import { cn } from 'heroui-native';
import type { LucideIcon } from 'lucide-react-native';

import { Icon } from './Icon';
import type { ColorName } from './theme/colors';
import { useControlBackground } from './theme/surface';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  iconSize?: number;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
  iconSize,
  className,
}: IconButtonProps) {
  const background = useControlBackground();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={cn('size-11 items-center justify-center rounded-full', background, className)}
    >
      <Icon icon={icon} color={color} size={iconSize} />
    </Touchable>
  );
}
