import { Skeleton } from 'heroui-native';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorCard } from '@/components/feedback/ErrorCard';
import { PageLayout } from '@/layouts/Page.layout';
import { StackLayout } from '@/layouts/Stack.layout';
import { getLastSequence } from '@/lib/consultations/transcript';
import type { Consultation } from '@/lib/consultations/message';
import { useRouteParameters } from '@/navigation/hooks';
import type { ChatThread } from '@/services/chat/thread';
import { useChatThread } from '@/stores/chat';

import { ConnectionNotice } from '../components/ConnectionNotice';
import { useConsultation } from '../hooks/useConsultations';
import { useMarkRead } from '../hooks/useMarkRead';
import { ChatHeader } from './ChatHeader';
import { ClosedFooter } from './ClosedFooter';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

export function ChatScreen() {
  const { consultationId } = useRouteParameters<'Chat'>();
  const query = useConsultation(consultationId);
  const thread = useChatThread(consultationId);
  const { status, error: threadError } = useStore(thread.state);

  function reloadChat() {
    void query.refetch();
    void thread.catchUp();
  }

  if (query.data && status === 'ready') {
    return <Conversation key={consultationId} consultation={query.data} thread={thread} />;
  }
  const error = threadError ?? query.error;
  return (
    <StackLayout title="Conversation">
      {error ? <ErrorCard error={error} onRetry={reloadChat} /> : <ChatSkeleton />}
    </StackLayout>
  );
}

function Conversation({
  consultation,
  thread,
}: {
  consultation: Consultation;
  thread: ChatThread;
}) {
  const insets = useSafeAreaInsets();
  const lastSequence = useStore(thread.state, ({ transcript }) => getLastSequence(transcript));
  useMarkRead(consultation, lastSequence);
  return (
    // The offset lets the keyboard cover the composer's padding for the home bar.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <PageLayout isScrollable={false} header={<ChatHeader consultation={consultation} />}>
        <MessageList consultation={consultation} thread={thread} />
        <View className="gap-2 px-3 pt-2 pb-safe-offset-3">
          <ConnectionNotice />
          {consultation.status === 'open' ? (
            <Composer consultation={consultation} />
          ) : (
            <ClosedFooter consultation={consultation} />
          )}
        </View>
      </PageLayout>
    </KeyboardAvoidingView>
  );
}

function ChatSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="flex-1 justify-end gap-3">
      <Skeleton variant="pulse" className="h-16 w-3/4 self-end rounded-[20px]" />
      <Skeleton variant="pulse" className="h-20 w-3/4 rounded-[20px]" />
      <Skeleton variant="pulse" className="h-11 w-1/2 self-end rounded-[20px]" />
      <Skeleton variant="pulse" className="mt-3 h-11 w-full rounded-full" />
    </View>
  );
}
