import { cn, Button as HeroButton } from 'heroui-native';
import type { LucideIcon } from 'lucide-react-native';
import { use } from 'react';
import { ActivityIndicator } from 'react-native';

import { useIsLargeText } from './hooks/useIsLargeText';
import { InlineIcon } from './Icon';
import { Text } from './Text';
import { type ColorName, useColor } from './theme/colors';
import { IsOnSurfaceContext } from './theme/surface';

const VARIANTS = {
  primary: { base: 'primary', color: 'accent-foreground' },
  secondary: { base: 'tertiary', color: 'foreground' },
  plain: { base: 'ghost', color: 'accent' },
  'inverse-plain': { base: 'ghost', color: 'accent-inverse' },
  danger: { base: 'danger', color: 'danger-foreground' },
  'danger-plain': { base: 'ghost', color: 'danger' },
} as const satisfies Record<string, { base: string; color: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** The screen-reader name, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel,
  className,
}: ButtonProps) {
  const { base, color } = VARIANTS[variant];
  const labelColor = useColor(color);
  const isOnSurface = use(IsOnSurfaceContext);
  // Large text needs the width, and a label that wraps would strand the icon at the edge.
  const showsIcon = !useIsLargeText() && !isBusy;
  return (
    <HeroButton
      variant={base}
      feedbackVariant="scale"
      isDisabled={isDisabled || isBusy}
      aria-busy={isBusy}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={cn(
        // HeroUI's classes are outside the cascade layers, so only an important utility overrides one.
        'h-auto! py-2 active:opacity-80',
        isCompact ? 'min-h-12' : 'min-h-13',
        variant === 'secondary' && !isOnSurface && 'bg-separator!',
        isBusy && 'opacity-100!',
        className,
      )}
    >
      {isBusy && <ActivityIndicator aria-hidden color={labelColor} />}
      {showsIcon && icon && <InlineIcon icon={icon} color={color} size={18} />}
      <Text
        variant="label"
        className={cn('shrink text-center', !isCompact && 'text-[16px]')}
        style={{ color: labelColor }}
      >
        {label}
      </Text>
    </HeroButton>
  );
}
