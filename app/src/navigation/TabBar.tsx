import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { cn } from 'heroui-native';
import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

interface TabBarProps extends BottomTabBarProps {
  tabs: { name: string; icon: LucideIcon }[];
  /** By tab name. */
  unreadCounts: Partial<Record<string, number>>;
  hasAddButton: boolean;
}

export function TabBar({ state, navigation, tabs, unreadCounts, hasAddButton }: TabBarProps) {
  const buttons = tabs.map(({ name, icon }, index) => {
    const isSelected = state.index === index;
    const unreadCount = unreadCounts[name] ?? 0;
    return (
      <Touchable
        key={name}
        aria-current={isSelected}
        accessibilityState={{ selected: isSelected }}
        accessibilityValue={{ text: unreadCount > 0 ? `${unreadCount} unread` : undefined }}
        onPress={() => navigation.navigate(name)}
        className="min-h-13 flex-1 items-center justify-center gap-0.5"
      >
        <View>
          <Icon icon={icon} size={24} color={isSelected ? 'accent' : 'muted'} />
          <View className="absolute -top-1.5 left-4 w-12 items-start">
            <CountBadge count={unreadCount} />
          </View>
        </View>
        <Text
          maxFontSizeMultiplier={1.2}
          className={cn('text-xs', isSelected ? 'font-semibold text-accent' : 'text-muted')}
        >
          {name}
        </Text>
      </Touchable>
    );
  });
  const middleIndex = Math.ceil(buttons.length / 2);
  return (
    <View className="bg-background">
      <View
        role="navigation"
        className="flex-row items-center gap-2 rounded-t-3xl border-separator border-t bg-surface px-2 pt-2 pb-safe-or-2"
      >
        <View className="flex-1 flex-row">{buttons.slice(0, middleIndex)}</View>
        {hasAddButton && (
          <Touchable
            aria-label="Add an entry"
            onPress={() => navigation.navigate('Add')}
            className="size-13 items-center justify-center rounded-full bg-accent"
          >
            <Icon icon={Plus} size={26} color="accent-foreground" />
          </Touchable>
        )}
        {buttons.length > 1 && (
          <View className="flex-1 flex-row">{buttons.slice(middleIndex)}</View>
        )}
      </View>
    </View>
  );
}
