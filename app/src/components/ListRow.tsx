import { cn } from 'heroui-native';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { Touchable } from './Touchable';
import { TrailingRow } from './TrailingRow';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Truncates a subtitle of unbounded length. */
  subtitleLineCount?: number;
  icon?: LucideIcon;
  color?: ColorName;
  /** Drawn in place of the icon. */
  leading?: ReactNode;
  /** Holds a control only in a row without `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export const ROW_CLASS_NAME = 'min-h-15 flex-row items-center gap-3 py-2.5';

export function ListRow({ onPress, ...contentProps }: ListRowProps) {
  const content = <ListRowContent {...contentProps} />;
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} className={ROW_CLASS_NAME}>
      {content}
      <Icon icon={ChevronRight} color="muted" size={18} />
    </Touchable>
  );
}

export function ListRowContent({
  title,
  subtitle,
  subtitleLineCount,
  icon,
  color,
  leading,
  trailing,
}: Omit<ListRowProps, 'onPress'>) {
  return (
    <>
      {leading ?? (icon && <IconBadge icon={icon} color={color} />)}
      <TrailingRow trailing={trailing}>
        <Text variant="label" className={cn(color === 'danger' && 'text-danger')}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </TrailingRow>
    </>
  );
}
