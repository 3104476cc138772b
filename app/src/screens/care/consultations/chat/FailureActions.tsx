import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { Text } from '@/components/Text';
import type { ApiErrorCode } from '@/services/api/errors';
import type { OutgoingMessage } from '@/services/chat/outbox';
import { useChatService } from '@/stores/chat';

const REASONS: Partial<Record<ApiErrorCode, string>> = {
  offline: 'Not sent. You were offline.',
  rate_limited: 'Not sent. Wait a minute, then try again.',
  consultation_closed: 'Not sent. The conversation was closed.',
};

interface FailureActionsProps {
  message: OutgoingMessage;
  canRetry: boolean;
}

export function FailureActions({ message, canRetry }: FailureActionsProps) {
  const chat = useChatService();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View className="items-end">
      <Text role="alert" variant="caption" className="px-1 text-right font-medium text-danger">
        {(message.failure && REASONS[message.failure]) ?? 'Not sent.'}
      </Text>
      <View className="-mr-3 flex-row flex-wrap justify-end">
        <Button
          isCompact
          variant="danger-plain"
          label="Delete"
          onPress={() => setIsConfirming(true)}
        />
        {canRetry && (
          <Button isCompact variant="plain" label="Retry" onPress={() => chat.retryText(message)} />
        )}
      </View>
      <ConfirmDialog
        isOpen={isConfirming}
        title="Delete this message?"
        message="What you wrote is removed from this phone."
        action={{ label: 'Delete', onPress: () => chat.outbox.remove([message.clientId]) }}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}
