import { useMutation, useQueryClient } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { RequestDialog } from '@/components/feedback/RequestDialog';
import { useIsLargeText } from '@/components/hooks/useIsLargeText';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { type Consultation, getCounterpartName } from '@/lib/consultations/message';
import { toCalendarDate } from '@/lib/time/calendar';
import { formatDate } from '@/lib/time/format';
import { useAppNavigation } from '@/navigation/hooks';
import { CONSULTATIONS_QUERY_KEY } from '@/services/chat/chat.service';
import { useOwnParty } from '@/stores/chat';
import { useApi } from '@/stores/session';

import { CounterpartAvatar } from '../components/CounterpartAvatar';

export function ChatHeader({ consultation }: { consultation: Consultation }) {
  const navigation = useAppNavigation();
  const party = useOwnParty();
  const isLargeText = useIsLargeText();
  const startDate = formatDate(toCalendarDate(new Date(consultation.created_at)), 'd MMM yyyy');
  return (
    <View className="flex-row items-center gap-3 border-separator border-b px-4 pt-2 pb-3">
      <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />
      {!isLargeText && <CounterpartAvatar consultation={consultation} size={40} />}
      <View className="flex-1">
        <Text variant="heading" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {getCounterpartName(consultation, party)}
        </Text>
        <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {party === 'member' ? consultation.professional.specialty : `Since ${startDate}`}
        </Text>
      </View>
      {party === 'professional' && <CloseAction consultation={consultation} />}
    </View>
  );
}

function CloseAction({ consultation }: { consultation: Consultation }) {
  const api = useApi();
  const queryClient = useQueryClient();
  const [isConfirming, setIsConfirming] = useState(false);
  const params = { path: { consultation_id: consultation.id } };
  const closing = useMutation({
    mutationFn: () => api.POST('/consultations/{consultation_id}/close', { params }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [CONSULTATIONS_QUERY_KEY] }),
  });
  return (
    <>
      {consultation.status === 'open' && (
        <Button
          isCompact
          variant="plain"
          label="Close"
          accessibilityLabel="Close conversation"
          className="-mx-3"
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <RequestDialog
          title="Close this conversation?"
          message={`You can both still read it, but it can't be reopened. ${consultation.member_name} is told, and can start a new one.`}
          action={{ label: 'Close it', variant: 'primary' }}
          request={closing}
          successMessage="Conversation closed"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
