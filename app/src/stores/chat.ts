import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Party } from '@/lib/consultations/message';
import type { ChatService } from '@/services/chat/chat.service';
import type { ConnectionStatus } from '@/services/chat/connection';
import type { OutgoingMessage } from '@/services/chat/outbox';
import { ChatThread } from '@/services/chat/thread';
import { useServices } from './services';
import { useAccount, useApi } from './session';

export function useChatService(): ChatService {
  return useServices().chat;
}

export function useConnectionStatus(): ConnectionStatus {
  return useStore(useChatService().connection.status);
}

/** The side that the signed-in account takes in its threads. */
export function useOwnParty(): Party {
  return useAccount().role === 'professional' ? 'professional' : 'member';
}

/** Keeps the thread's messages current while the component is mounted. */
export function useChatThread(consultationId: string): ChatThread {
  const api = useApi();
  const chat = useChatService();
  const thread = useMemo(() => new ChatThread(api, consultationId), [api, consultationId]);
  useEffect(() => chat.openThread(thread), [chat, thread]);
  return thread;
}

export function useOutgoingMessages(consultationId: string): OutgoingMessage[] {
  const messages = useStore(useChatService().outbox.messages);
  return useMemo(
    () => messages.filter((message) => message.consultationId === consultationId),
    [messages, consultationId],
  );
}
