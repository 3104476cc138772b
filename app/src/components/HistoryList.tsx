import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { formatRelativeDate } from '@/lib/time/format';
import { useToday } from '@/stores/clock';

import { ListGroup } from './ListGroup';
import { SectionHeader } from './SectionHeader';

export interface HistoryListProps<Item> {
  /** Oldest first, as the record store lists them. */
  items: readonly Item[];
  /** Returns the yyyy-MM-dd date under which `item` is listed. */
  getDate: (item: Item) => string;
  /** Returns a ListRow. */
  renderRow: (item: Item) => ReactNode;
  /** Cards that scroll with the list. */
  header?: ReactNode;
  emptyState?: ReactElement;
  onEndReached?: () => void;
}

/** A virtualised list with one card per day, newest first, for a layout that does not scroll. */
export function HistoryList<Item extends { id: string }>({
  items,
  getDate,
  renderRow,
  header,
  emptyState,
  onEndReached,
}: HistoryListProps<Item>) {
  const today = useToday();
  const days = useMemo(() => {
    const itemsByDate = new Map<string, Item[]>();
    for (const item of [...items].reverse()) {
      const date = getDate(item);
      const dayItems = itemsByDate.get(date);
      if (dayItems) dayItems.push(item);
      else itemsByDate.set(date, [item]);
    }
    return [...itemsByDate];
  }, [items, getDate]);

  return (
    <FlashList
      data={days}
      keyExtractor={([date]) => date}
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header ? <View className="gap-3 px-4 pb-1">{header}</View> : null}
      ListEmptyComponent={<View className="px-4">{emptyState}</View>}
      ListFooterComponent={<View className="pb-safe-offset-2" />}
      renderItem={({ item: [date, dayItems] }) => (
        <View className="gap-2 px-4 pb-2">
          <SectionHeader isSmall title={formatRelativeDate(date, today)} />
          <ListGroup>
            {dayItems.map((item) => (
              <Fragment key={item.id}>{renderRow(item)}</Fragment>
            ))}
          </ListGroup>
        </View>
      )}
    />
  );
}
