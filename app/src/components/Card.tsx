import { cn } from 'heroui-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Glow, type GlowProps } from './Glow';
import { IsOnSurfaceContext } from './theme/surface';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  className?: string;
  glow?: GlowProps;
  /** Makes the whole card a button, so it must then hold no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function Card({ children, className, glow, onPress, accessibilityLabel }: CardProps) {
  const cardClassName = cn('gap-3 overflow-hidden rounded-3xl bg-surface p-4', className);
  const content = (
    <IsOnSurfaceContext value>
      {glow && <Glow {...glow} />}
      {/* In the light theme the tint matches the background, so a rim keeps the card's outline. */}
      {glow && (
        <View className="pointer-events-none absolute inset-0 rounded-3xl border-2 border-surface dark:border-0" />
      )}
      {children}
    </IsOnSurfaceContext>
  );
  if (!onPress) return <View className={cardClassName}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} className={cardClassName}>
      {content}
    </Touchable>
  );
}
