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
