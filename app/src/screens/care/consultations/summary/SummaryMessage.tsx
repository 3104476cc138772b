import { useMutation } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { RequestDialog } from '@/components/feedback/RequestDialog';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Message } from '@/lib/consultations/message';
import { getData } from '@/services/api/client';
import { useChatService } from '@/stores/chat';
import { useApi } from '@/stores/session';

import { SummaryCard } from './SummaryCard';

/** A summary in the chat, or what remains of a withdrawn one. Key it by the message's id. */
export function SummaryMessage({ message, isOwn }: { message: Message; isOwn: boolean }) {
  const api = useApi();
  const chat = useChatService();
  const [isConfirming, setIsConfirming] = useState(false);
  const params = { path: { consultation_id: message.consultation_id, message_id: message.id } };
  const withdrawal = useMutation({
    mutationFn: () =>
      getData(api.DELETE('/consultations/{consultation_id}/summaries/{message_id}', { params })),
    onSuccess: (withdrawnMessage) => chat.receiveMessage(withdrawnMessage),
  });

  return (
    <>
      {message.summary ? (
        <View className="w-[88%]">
          <SummaryCard
            summary={message.summary}
            footer={
              isOwn && (
                <Button
                  isCompact
                  variant="secondary"
                  icon={EyeOff}
                  label="Withdraw"
                  accessibilityLabel="Withdraw summary"
                  onPress={() => setIsConfirming(true)}
                />
              )
            }
          />
        </View>
      ) : (
        <View className="max-w-[82%] flex-row items-center gap-2 rounded-[20px] bg-surface px-3.5 py-2.5">
          <Icon icon={EyeOff} color="muted" size={16} />
          <Text className="shrink text-muted">
            {isOwn ? 'You withdrew this summary' : 'This summary was withdrawn'}
          </Text>
        </View>
      )}
      {isConfirming && (
        <RequestDialog
          title="Withdraw this summary?"
          message="It is deleted from the conversation for both of you. They may have read it already."
          action={{ label: 'Withdraw' }}
          request={withdrawal}
          successMessage="Summary withdrawn"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
