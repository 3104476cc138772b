import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/Text';

interface TabHeaderProps {
  title: string;
  /** A line above the title. */
  overline: string;
  /** An IconButton for the right of the title. */
  action?: ReactNode;
}

/** A tab's screen, with a large title that scrolls with its cards. */
export function TabLayout({ children, ...headerProps }: TabHeaderProps & { children: ReactNode }) {
  return (
    <View className="flex-1 bg-background pt-safe">
      <ScrollView showsVerticalScrollIndicator={false} contentContainerClassName="gap-3 p-4">
        <TabHeader {...headerProps} />
        {children}
      </ScrollView>
    </View>
  );
}

/** The title of a tab, for one that scrolls a virtualised list instead of a TabLayout. */
export function TabHeader({ title, overline, action }: TabHeaderProps) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text className="text-muted">{overline}</Text>
        <Text variant="title" role="heading">
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}
