import { format } from 'date-fns';
import { cn } from 'heroui-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';

import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { GroupPosition } from '@/lib/consultations/message-groups';
import { formatRelativeDate } from '@/lib/time/format';
import { useToday } from '@/stores/clock';

import { SummaryMessage } from '../summary/SummaryMessage';
import type { ChatItem } from './chat-items';
import { FailureActions } from './FailureActions';

interface MessageRowProps {
  item: ChatItem;
  position: GroupPosition;
  senderName: string;
  isOwn: boolean;
  isFirstUnread: boolean;
  canRetry: boolean;
}

// A separator is part of its row, because the list anchors its position to the first visible row.
export function MessageRow(props: MessageRowProps) {
  const { item, position, senderName, isOwn, isFirstUnread, canRetry } = props;
  const failedMessage = item.type === 'outgoing' && item.message.failure ? item.message : null;
  return (
    <View className="px-4">
      {position.newDate ? <DaySeparator date={position.newDate} /> : null}
      {isFirstUnread && <UnreadSeparator />}
      <View
        className={cn(
          'gap-1',
          isOwn ? 'items-end' : 'items-start',
          position.startsGroup ? 'pt-2' : 'pt-0.75',
        )}
      >
        {item.type === 'stored' && item.message.kind !== 'text' ? (
          <SummaryMessage key={item.message.id} message={item.message} isOwn={isOwn} />
        ) : (
          <View
            accessible
            role="group"
            aria-label={`${senderName}: ${item.message.body}`}
            className={cn(
              'max-w-[82%] rounded-[20px] px-3.5 py-2.5',
              isOwn ? 'rounded-br-md bg-accent' : 'rounded-bl-md bg-surface',
              !position.startsGroup && (isOwn ? 'rounded-tr-md' : 'rounded-tl-md'),
              failedMessage && 'border border-danger bg-surface',
            )}
          >
            <Text
              selectable
              className={cn('text-[16px]', isOwn && !failedMessage && 'text-accent-foreground')}
            >
              {item.message.body}
            </Text>
          </View>
        )}
        {failedMessage ? (
          <FailureActions key={item.key} message={failedMessage} canRetry={canRetry} />
        ) : (
          position.endsGroup && <DeliveryLabel item={item} isOwn={isOwn} />
        )}
      </View>
    </View>
  );
}

function DeliveryLabel({ item, isOwn }: { item: ChatItem; isOwn: boolean }) {
  const formatTime = useTimeFormat();
  const time = formatTime(format(new Date(item.sent_at), 'HH:mm'));
  const isSending = item.type === 'outgoing';
  const ownLabel = isSending ? 'Sending…' : `Sent ${time}`;
  return (
    <View className="flex-row items-center gap-1 px-1">
      <Text variant="caption" className="text-xs">
        {isOwn ? ownLabel : time}
      </Text>
      {isOwn && <Icon icon={isSending ? Clock : Check} color="muted" size={13} />}
    </View>
  );
}

function DaySeparator({ date }: { date: string }) {
  const today = useToday();
  return (
    <View className="mt-4 mb-1 self-center rounded-full bg-inset px-3 py-1">
      <Text variant="caption" role="heading" className="font-semibold text-xs">
        {formatRelativeDate(date, today)}
      </Text>
    </View>
  );
}

function UnreadSeparator() {
  return (
    <View className="mt-3 mb-1 flex-row items-center gap-3">
      <View className="h-px flex-1 bg-accent opacity-40" />
      <Text className="font-semibold text-accent text-xs">New</Text>
      <View className="h-px flex-1 bg-accent opacity-40" />
    </View>
  );
}
