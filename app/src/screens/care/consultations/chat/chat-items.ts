import type { Message, Party } from '@/lib/consultations/message';
import type { OutgoingMessage } from '@/services/chat/outbox';

/** A row of the chat. `key` survives the acknowledgement, so a bubble is not remounted. */
export type ChatItem = { key: string; sender: Party; sent_at: string } & (
  { type: 'stored'; message: Message } | { type: 'outgoing'; message: OutgoingMessage }
);

export function listChatItems(
  messages: readonly Message[],
  outgoingMessages: readonly OutgoingMessage[],
  ownParty: Party,
): ChatItem[] {
  return [
    ...messages.map((message): ChatItem => ({
      type: 'stored',
      key: `${message.sender}/${message.client_id}`,
      sender: message.sender,
      sent_at: message.sent_at,
      message,
    })),
    ...outgoingMessages.map((message): ChatItem => ({
      type: 'outgoing',
      key: `${ownParty}/${message.clientId}`,
      sender: ownParty,
      sent_at: message.createdAt,
      message,
    })),
  ];
}
