import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { Consultation } from '@/lib/consultations/message';
import { getData } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { CONSULTATIONS_QUERY_KEY } from '@/services/chat/chat.service';
import { useOwnParty } from '@/stores/chat';
import { useAccount, useApi } from '@/stores/session';

function joinPages({ pages }: { pages: Schemas['ConsultationPage'][] }) {
  // A thread that moves between two requests can be on two pages.
  const consultationsById = new Map(
    pages.flatMap(({ consultations }) => consultations).map((item) => [item.id, item]),
  );
  return {
    consultations: [...consultationsById.values()],
    unreadCount: pages[0]?.unread_count ?? 0,
  };
}

/** A member's threads, or those of a professional's inbox that have `inboxStatus`. */
export function useConsultations(inboxStatus: Consultation['status'] = 'open') {
  const api = useApi();
  const party = useOwnParty();
  const { role } = useAccount();
  return useInfiniteQuery({
    queryKey: [CONSULTATIONS_QUERY_KEY, 'list', party, inboxStatus],
    queryFn: ({ pageParam: offset }) =>
      party === 'member'
        ? getData(api.GET('/consultations', { params: { query: { offset } } }))
        : getData(api.GET('/inbox', { params: { query: { offset, status: inboxStatus } } })),
    initialPageParam: 0,
    getNextPageParam: (page) => page.next_offset,
    select: joinPages,
    enabled: role !== 'lab_operator',
  });
}

export function useUnreadCount(): number {
  return useConsultations().data?.unreadCount ?? 0;
}

export function useConsultation(consultationId: string) {
  const api = useApi();
  const params = { path: { consultation_id: consultationId } };
  return useQuery({
    queryKey: [CONSULTATIONS_QUERY_KEY, 'thread', consultationId],
    queryFn: () => getData(api.GET('/consultations/{consultation_id}', { params })),
    // The chat marks what was unread when it opened, which an earlier visit's reply would misplace.
    gcTime: 0,
  });
}
