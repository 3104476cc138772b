import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorCard } from '@/components/feedback/ErrorCard';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { ListGroupItem } from '@/components/ListGroupItem';
import { SectionHeader } from '@/components/SectionHeader';
import type { Consultation } from '@/lib/consultations/message';

import type { useConsultations } from '../hooks/useConsultations';
import { ConversationRow } from './ConversationRow';

interface ConversationListProps {
  query: ReturnType<typeof useConsultations>;
  /** Consecutive threads with the same title share a card. */
  getSectionTitle: (consultation: Consultation) => string;
  header?: ReactNode;
  emptyState: ReactElement;
}

/** A virtualised list of threads that loads further pages, for a layout that does not scroll. */
export function ConversationList({
  query,
  getSectionTitle,
  header,
  emptyState,
}: ConversationListProps) {
  const consultations = query.data?.consultations ?? [];
  const titles = consultations.map(getSectionTitle);
  const rows = consultations.map((consultation, index) => ({
    consultation,
    isFirst: titles[index] !== titles[index - 1],
    isLast: titles[index] !== titles[index + 1],
  }));

  function renderFooter() {
    if (query.isPending || query.isFetchingNextPage) return <ListSkeleton />;
    if (query.isFetchNextPageError) {
      return <ErrorCard error={query.error} onRetry={() => void query.fetchNextPage()} />;
    }
    if (!query.data) return <ErrorCard error={query.error} onRetry={() => void query.refetch()} />;
    return rows.length === 0 ? emptyState : null;
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={({ consultation }) => consultation.id}
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
      }}
      ListHeaderComponent={<View className="gap-3 px-4">{header}</View>}
      ListFooterComponent={<View className="px-4 pt-3 pb-safe-offset-4">{renderFooter()}</View>}
      renderItem={({ item: { consultation, isFirst, isLast } }) => (
        <>
          {isFirst && (
            <View className="px-4 py-2">
              <SectionHeader isSmall title={getSectionTitle(consultation)} />
            </View>
          )}
          <ListGroupItem isFirst={isFirst} isLast={isLast}>
            <ConversationRow consultation={consultation} />
          </ListGroupItem>
        </>
      )}
    />
  );
}
