import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useMemo, useRef, useState } from 'react';
import { type NativeScrollEvent, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/IconButton';
import { type Consultation, getCounterpartName } from '@/lib/consultations/message';
import { getGroupPosition } from '@/lib/consultations/message-groups';
import type { ChatThread } from '@/services/chat/thread';
import { useOutgoingMessages, useOwnParty } from '@/stores/chat';

import { type ChatItem, listChatItems } from './chat-items';
import { HistoryHeader } from './HistoryHeader';
import { MessageRow } from './MessageRow';

/** Within this share of the list's height from the end, the list follows new messages. */
const END_THRESHOLD = 0.3;
const CONTENT_POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
};

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  const distance = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return distance <= layoutMeasurement.height * END_THRESHOLD;
}

interface MessageListProps {
  consultation: Consultation;
  thread: ChatThread;
}

export function MessageList({ consultation, thread }: MessageListProps) {
  const party = useOwnParty();
  const listRef = useRef<FlashListRef<ChatItem>>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const messages = useStore(thread.state, ({ transcript }) => transcript.messages);
  const outgoingMessages = useOutgoingMessages(consultation.id);
  const items = useMemo(
    () => listChatItems(messages, outgoingMessages, party),
    [messages, outgoingMessages, party],
  );
  const [firstUnreadId] = useState(
    () =>
      messages.find(
        ({ sender, sequence }) => sender !== party && sequence > consultation.read_sequence,
      )?.id,
  );

  const lastItem = items.at(-1);
  const lastOwnKey = lastItem?.sender === party ? lastItem.key : null;
  useEffect(() => {
    if (lastOwnKey) listRef.current?.scrollToEnd();
  }, [lastOwnKey]);

  if (items.length === 0) {
    return (
      // Dragging is the only way to close an iPhone's keyboard, whose return key adds a line here.
      <ScrollView
        tabIndex={0}
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        contentContainerClassName="grow justify-end"
      >
        <HistoryHeader consultation={consultation} thread={thread} />
      </ScrollView>
    );
  }
  return (
    <View
      role="log"
      aria-label="Messages"
      className="flex-1"
      // The keyboard or a growing composer would otherwise cover the last message.
      onLayout={() => isAtEnd && listRef.current?.scrollToEnd({ animated: false })}
    >
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={(item) => (item.type === 'stored' ? item.message.kind : 'text')}
        maintainVisibleContentPosition={CONTENT_POSITION}
        tabIndex={0}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        onScroll={({ nativeEvent }) => setIsAtEnd(isNearEnd(nativeEvent))}
        onStartReached={() => void thread.loadOlderPage()}
        onStartReachedThreshold={1}
        ListHeaderComponent={<HistoryHeader consultation={consultation} thread={thread} />}
        renderItem={({ item, index }) => (
          <MessageRow
            item={item}
            position={getGroupPosition(items[index - 1], item, items[index + 1])}
            senderName={item.sender === party ? 'You' : getCounterpartName(consultation, party)}
            isOwn={item.sender === party}
            isFirstUnread={item.type === 'stored' && item.message.id === firstUnreadId}
            canRetry={consultation.status === 'open'}
          />
        )}
      />
      {!isAtEnd && (
        <IconButton
          icon={ChevronDown}
          label="Go to the latest message"
          className="absolute right-3 bottom-2 border border-separator"
          onPress={() => listRef.current?.scrollToEnd()}
        />
      )}
    </View>
  );
}
