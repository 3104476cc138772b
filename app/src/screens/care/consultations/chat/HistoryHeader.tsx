import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useColor } from '@/components/theme/colors';
import { type Consultation, getCounterpartName } from '@/lib/consultations/message';
import { hasOlderMessages } from '@/lib/consultations/transcript';
import type { ChatThread } from '@/services/chat/thread';
import { useOwnParty } from '@/stores/chat';

import { CounterpartAvatar } from '../components/CounterpartAvatar';
import { EmergencyNote } from '../components/EmergencyNote';

const INTRODUCTIONS = {
  member: 'Ask about anything you are working on. They see only your name and what you send here.',
  professional: 'You see their name and this conversation. Their access history shows your visits.',
};

interface HistoryHeaderProps {
  consultation: Consultation;
  thread: ChatThread;
}

/** Above the oldest loaded message: the state of the next page, or the start of the thread. */
export function HistoryHeader({ consultation, thread }: HistoryHeaderProps) {
  const party = useOwnParty();
  const spinnerColor = useColor('muted');
  const { transcript, historyStatus } = useStore(thread.state);

  if (hasOlderMessages(transcript)) {
    return (
      <View className="min-h-16 items-center justify-center px-4 py-2">
        {historyStatus === 'failed' ? (
          <Button
            isCompact
            variant="secondary"
            icon={RotateCw}
            label="Earlier messages didn't load"
            accessibilityLabel="Earlier messages didn't load. Try again"
            onPress={() => void thread.loadOlderPage()}
          />
        ) : (
          <ActivityIndicator aria-label="Loading earlier messages" color={spinnerColor} />
        )}
      </View>
    );
  }
  return (
    <View className="gap-4 px-4 pt-6 pb-2">
      <View className="items-center gap-1 px-4">
        <CounterpartAvatar consultation={consultation} size={72} />
        <Text variant="section" className="mt-2 text-center">
          {getCounterpartName(consultation, party)}
        </Text>
        <Text className="text-center text-muted">{INTRODUCTIONS[party]}</Text>
      </View>
      {party === 'member' && <EmergencyNote />}
    </View>
  );
}
