import { cn } from 'heroui-native';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from './Card';
import { Figure } from './Figure';
import { useScaledWidth } from './hooks/useScaledWidth';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { IsOnSurfaceContext } from './theme/surface';

// The screen width that each of two columns needs at the default text size.
const WIDTH_PER_COLUMN = 178;

interface ModuleTileProps {
  title: string;
  icon: LucideIcon;
  color: ColorName;
  onPress: () => void;
  /** Today's value, or null to show `emptyPrompt`. */
  figure: { value: string; unit?: string; caption: string } | null;
  emptyPrompt: string;
  /** A ring or bars, at most 44 points wide, drawn beside the figure. */
  visual?: ReactNode;
  /** An IconButton, drawn in place of `visual`. */
  action?: ReactNode;
}

/** A module's tile on Today. Where two do not fit side by side, it is a row. */
export function ModuleTile({
  title,
  icon,
  color,
  onPress,
  figure,
  emptyPrompt,
  visual,
  action,
}: ModuleTileProps) {
  const isTwoColumns = useWindowDimensions().width >= 2 * useScaledWidth(WIDTH_PER_COLUMN);
  const badge = <IconBadge icon={icon} color={color} />;
  const value = figure ? (
    <Figure {...figure} />
  ) : (
    <Text className="shrink text-muted">{emptyPrompt}</Text>
  );
  const trailing = action ? <View className="w-11" /> : figure && visual;
  return (
    <View className={isTwoColumns ? 'grow basis-[40%]' : 'w-full'}>
      {isTwoColumns ? (
        <Card onPress={onPress} className="min-h-29 grow justify-between gap-2.5 p-3.5">
          <View className="flex-row items-center gap-2.5">
            {badge}
            <Text variant="label" className="flex-1">
              {title}
            </Text>
          </View>
          <View className="min-h-12.5 flex-row items-center justify-between gap-1">
            {value}
            {trailing}
          </View>
        </Card>
      ) : (
        <Card onPress={onPress} className="flex-row items-center p-3.5">
          {badge}
          <View className="flex-1">
            <Text variant="label">{title}</Text>
            {value}
          </View>
          {trailing}
        </Card>
      )}
      {action ? (
        <View className={cn('absolute right-3', isTwoColumns ? 'bottom-4' : 'top-1/2 -mt-5.5')}>
          <IsOnSurfaceContext value>{action}</IsOnSurfaceContext>
        </View>
      ) : null}
    </View>
  );
}
