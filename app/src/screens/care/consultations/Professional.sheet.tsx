import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { FieldError } from '@/components/forms/FieldError';
import { Text } from '@/components/Text';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { useAppNavigation, useRouteParameters } from '@/navigation/hooks';
import { getData } from '@/services/api/client';
import { getErrorMessage } from '@/services/api/error-messages';
import { useApi } from '@/stores/session';

import { AvailabilityLabel } from './components/AvailabilityLabel';
import { Avatar } from './components/Avatar';
import { EmergencyNote } from './components/EmergencyNote';
import { useConsultations } from './hooks/useConsultations';
import { getSpecialtyColor } from './specialty-color';

export function ProfessionalSheet() {
  const api = useApi();
  const navigation = useAppNavigation();
  const { id, name, specialty, bio, available } = useRouteParameters<'Professional'>().professional;
  const hasOpenThread = useConsultations().data?.consultations.some(
    ({ professional, status }) => professional.id === id && status === 'open',
  );
  // The route returns the pair's open thread if there is one.
  const start = useMutation({
    mutationFn: () => getData(api.POST('/consultations', { body: { professional_id: id } })),
  });

  function openChat() {
    start.mutate(undefined, {
      onSuccess: (consultation) => navigation.replace('Chat', { consultationId: consultation.id }),
    });
  }

  return (
    <SheetLayout
      title={name}
      footer={
        <>
          <FieldError message={start.error && getErrorMessage(start.error)} />
          <Button
            icon={MessageCircle}
            label={hasOpenThread ? 'Open your conversation' : 'Start a conversation'}
            isDisabled={!available && !hasOpenThread}
            isBusy={start.isPending}
            onPress={openChat}
          />
        </>
      }
    >
      <View className="flex-row items-center gap-3">
        <Avatar name={name} color={available ? getSpecialtyColor(specialty) : 'muted'} size={56} />
        <View className="flex-1">
          <Text variant="heading">{specialty}</Text>
          <AvailabilityLabel isAvailable={available} />
        </View>
      </View>
      <Text>{bio}</Text>
      <View className="gap-2">
        <Notice
          icon={Lock}
          color="accent"
          message="They see your name and what you send. They can't see your records."
        />
        <EmergencyNote />
      </View>
    </SheetLayout>
  );
}
