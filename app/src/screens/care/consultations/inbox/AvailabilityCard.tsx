import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import DoorOpen from 'lucide-react-native/icons/door-open';

import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { useToasts } from '@/components/feedback/useToasts';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { ListGroup } from '@/components/ListGroup';
import { getData } from '@/services/api/client';
import { CONSULTATIONS_QUERY_KEY } from '@/services/chat/chat.service';
import { useApi } from '@/stores/session';

const QUERY_KEY = [CONSULTATIONS_QUERY_KEY, 'own-listing'];

export function AvailabilityCard() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { showError } = useToasts();
  const listing = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => getData(api.GET('/inbox/professional')),
  });
  const update = useMutation({
    mutationFn: (available: boolean) =>
      getData(api.PUT('/inbox/availability', { body: { available } })),
    onSuccess: (professional) => queryClient.setQueryData(QUERY_KEY, professional),
    onError: showError,
  });

  if (!listing.data) return listing.isPending && <ListSkeleton rowCount={1} />;
  const isAvailable = update.isPending ? update.variables : listing.data.available;
  return (
    <ListGroup>
      <SwitchRow
        icon={isAvailable ? DoorOpen : DoorClosed}
        color={isAvailable ? 'accent' : 'muted'}
        title="Available"
        subtitle={
          isAvailable ? 'Members can start a conversation' : 'Only open conversations continue'
        }
        isOn={isAvailable}
        isDisabled={update.isPending}
        onChange={update.mutate}
      />
    </ListGroup>
  );
}
