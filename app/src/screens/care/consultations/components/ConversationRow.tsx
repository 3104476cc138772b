import { format } from 'date-fns';
import { cn } from 'heroui-native';
import { View } from 'react-native';

import { CountBadge } from '@/components/CountBadge';
import { useIsLargeText } from '@/components/hooks/useIsLargeText';
import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { describeLastMessage, formatWaitingTime } from '@/lib/consultations/describe-consultation';
import { type Consultation, getCounterpartName } from '@/lib/consultations/message';
import { toCalendarDate } from '@/lib/time/calendar';
import { formatRelativeDate } from '@/lib/time/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useOutgoingMessages, useOwnParty } from '@/stores/chat';
import { useCurrentMinute } from '@/stores/clock';

import { useStoredDraft } from '../hooks/useDraft';
import { CounterpartAvatar } from './CounterpartAvatar';

function useTimeLabel({ waiting_since, last_message, created_at }: Consultation): string {
  const now = useCurrentMinute();
  const formatTime = useTimeFormat();
  const party = useOwnParty();
  if (party === 'professional' && waiting_since) return formatWaitingTime(waiting_since, now);
  const activityTime = new Date(last_message?.sent_at ?? created_at);
  const [date, today] = [toCalendarDate(activityTime), toCalendarDate(new Date(now))];
  return date === today
    ? formatTime(format(activityTime, 'HH:mm'))
    : formatRelativeDate(date, today);
}

function usePreview(consultation: Consultation): { warning?: string; text: string } {
  const party = useOwnParty();
  const draft = useStoredDraft(consultation.id);
  const failedMessage = useOutgoingMessages(consultation.id).find(({ failure }) => failure);
  if (failedMessage) return { warning: 'Not sent: ', text: failedMessage.body };
  if (draft && consultation.unread_count === 0) return { warning: 'Draft: ', text: draft };
  return { text: describeLastMessage(consultation, party) };
}

export function ConversationRow({ consultation }: { consultation: Consultation }) {
  const navigation = useAppNavigation();
  const name = getCounterpartName(consultation, useOwnParty());
  const timeLabel = useTimeLabel(consultation);
  const { warning = '', text } = usePreview(consultation);
  const isLargeText = useIsLargeText();
  const unreadCount = consultation.unread_count;
  const isUnread = unreadCount > 0;
  const unreadLabel = isUnread ? `${unreadCount} unread, ` : '';
  return (
    <Touchable
      aria-label={`${name}, ${unreadLabel}${timeLabel}, ${warning}${text}`}
      onPress={() => navigation.navigate('Chat', { consultationId: consultation.id })}
      className="flex-row items-center gap-3 py-3"
    >
      {!isLargeText && <CounterpartAvatar consultation={consultation} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline gap-2">
          <Text variant="label" numberOfLines={isLargeText ? undefined : 1} className="flex-1">
            {name}
          </Text>
          <Text
            variant="caption"
            maxFontSizeMultiplier={1.3}
            className={cn(isUnread && 'font-semibold text-accent')}
          >
            {timeLabel}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            variant="caption"
            numberOfLines={2}
            className={cn('min-w-0 flex-1', isUnread && 'font-medium text-foreground')}
          >
            {warning ? (
              <Text variant="caption" className="font-semibold text-danger">
                {warning}
              </Text>
            ) : null}
            {text.replace(/\s+/g, ' ')}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
}
