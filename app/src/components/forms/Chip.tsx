import { cn } from 'heroui-native';
import type { LucideIcon } from 'lucide-react-native';

import { InlineIcon } from '../Icon';
import { Text } from '../Text';
import { useControlBackground } from '../theme/surface';
import { Touchable } from '../Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** Omit for a chip that is a plain button. */
  isSelected?: boolean;
  /** The role of a selectable chip: radio where only one of its group can be selected. */
  role?: 'checkbox' | 'radio';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  role = 'checkbox',
  accessibilityLabel,
}: ChipProps) {
  const background = useControlBackground();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      hitSlop={4}
      onPress={() => onPress()}
      className={cn(
        'min-h-9 max-w-full flex-row items-center gap-1.5 rounded-3xl px-3.5 py-1.5',
        isSelected ? 'bg-accent' : background,
      )}
    >
      {icon && (
        <InlineIcon icon={icon} size={16} color={isSelected ? 'accent-foreground' : undefined} />
      )}
      <Text
        className={cn('shrink font-semibold text-[14px]', isSelected && 'text-accent-foreground')}
      >
        {label}
      </Text>
    </Touchable>
  );
}
