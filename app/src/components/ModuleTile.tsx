import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Figure } from './Figure';
import { useScaledWidth } from './hooks/useScaledWidth';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { IsOnSurfaceContext } from './theme/surface';

// At the default text size, two tiles share a row from 360 points of screen width.
const MIN_TILE_WIDTH = 156;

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
  /** An IconButton, drawn in the bottom corner in place of `visual`. */
  action?: ReactNode;
}

/** A module's tile on Today. */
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
  const minWidth = useScaledWidth(MIN_TILE_WIDTH);
  return (
    <View className="grow basis-[40%]" style={{ minWidth }}>
      <Card onPress={onPress} className="min-h-29 grow justify-between gap-2.5 p-3.5">
        <View className="flex-row items-center gap-2.5">
          <IconBadge icon={icon} color={color} />
          <Text variant="label" className="flex-1">
            {title}
          </Text>
        </View>
        <View className="min-h-12.5 flex-row items-center justify-between gap-1">
          {figure ? (
            <Figure {...figure} />
          ) : (
            <Text className="shrink text-muted">{emptyPrompt}</Text>
          )}
          {action ? <View className="w-11" /> : figure && visual}
        </View>
      </Card>
      {action ? (
        <View className="absolute right-3 bottom-4">
          <IsOnSurfaceContext value>{action}</IsOnSurfaceContext>
        </View>
      ) : null}
    </View>
  );
}
