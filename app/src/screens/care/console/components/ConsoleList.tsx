import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorCard } from '@/components/feedback/ErrorCard';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { SectionHeader } from '@/components/SectionHeader';

import { ReloadNotice } from '../../labs/components/ReloadNotice';
import { useConsoleRefresh } from '../hooks/useConsoleRefresh';

export interface ConsoleListProps<Item> {
  query: Pick<UseQueryResult<Item[]>, 'data' | 'error' | 'isRefetchError'>;
  header: ReactNode;
  /** Shown above the items, when there are any. */
  title?: string;
  emptyState: ReactElement;
  footer?: ReactNode;
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactElement;
  onEndReached?: () => void;
}

/** The Console tab as one virtualised list, with its loading, failed and empty states. */
export function ConsoleList<Item>({
  query,
  header,
  title,
  emptyState,
  footer,
  getKey,
  renderCard,
  onEndReached,
}: ConsoleListProps<Item>) {
  const { data: items, error } = query;
  const { refreshConsole, isRefreshing } = useConsoleRefresh();
  return (
    <View className="flex-1 bg-background pt-safe">
      <FlashList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => <View className="px-4 pb-2">{renderCard(item)}</View>}
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={isRefreshing}
        onRefresh={refreshConsole}
        onEndReached={onEndReached}
        ListHeaderComponent={
          <View className="gap-3 px-4 pt-4 pb-3">
            {header}
            {query.isRefetchError && <ReloadNotice error={error} onReload={refreshConsole} />}
            {title && items?.length ? <SectionHeader isSmall title={title} /> : null}
          </View>
        }
        ListEmptyComponent={
          <View className="px-4">
            {items && emptyState}
            {!items && !error && <ListSkeleton rowCount={4} />}
            {!items && error && <ErrorCard error={error} onRetry={refreshConsole} />}
          </View>
        }
        ListFooterComponent={<View className="px-4 pb-2">{footer}</View>}
      />
    </View>
  );
}
