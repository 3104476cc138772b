import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import type { SharedSummary } from '@/lib/consultations/summary';
import { getData } from '@/services/api/client';
import { useChatService } from '@/stores/chat';
import { useDevice } from '@/stores/device';
import { useApi } from '@/stores/session';

export function useShareSummary(consultationId: string) {
  const api = useApi();
  const chat = useChatService();
  const { random } = useDevice();
  // Retrying the same figures repeats the id, so a lost reply cannot share them twice.
  const clientIdsByContent = useRef(new Map<string, string>());
  return useMutation({
    mutationFn: (summary: SharedSummary) => {
      const content = JSON.stringify(summary);
      const clientId = clientIdsByContent.current.get(content) ?? random.createUuid();
      clientIdsByContent.current.set(content, clientId);
      return getData(
        api.POST('/consultations/{consultation_id}/summaries', {
          params: { path: { consultation_id: consultationId } },
          body: { client_id: clientId, summary },
        }),
      );
    },
    onSuccess: (message) => chat.receiveMessage(message),
  });
}
