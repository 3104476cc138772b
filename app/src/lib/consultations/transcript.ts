import type { Message } from './message';

/** The loaded part of a thread. */
export interface Transcript {
  /** Ascending and consecutive by sequence. */
  messages: readonly Message[];
  /** Outlives the frame that announced it, because a page in flight can still hold the summary. */
  withdrawnIds: ReadonlySet<string>;
}

export const EMPTY_TRANSCRIPT: Transcript = { messages: [], withdrawnIds: new Set() };

export function getLastSequence({ messages }: Transcript): number {
  return messages.at(-1)?.sequence ?? 0;
}

export function hasOlderMessages({ messages }: Transcript): boolean {
  return (messages[0]?.sequence ?? 1) > 1;
}

/** True if `message` is already in `transcript`, or directly follows it. */
export function isContiguous(transcript: Transcript, { sequence }: Message): boolean {
  const firstSequence = transcript.messages[0]?.sequence ?? 1;
  return firstSequence <= sequence && sequence <= getLastSequence(transcript) + 1;
}

/** `messages` must overlap or adjoin those of `transcript`. A withdrawal is never undone. */
export function mergeMessages(
  transcript: Transcript,
  messages: readonly Message[],
  newWithdrawnIds: readonly string[],
): Transcript {
  const withdrawnIds = new Set([...transcript.withdrawnIds, ...newWithdrawnIds]);
  const allMessages = [...messages, ...transcript.messages];
  const messagesById = new Map(allMessages.map((message) => [message.id, message]));
  const eraseIfWithdrawn = (message: Message): Message =>
    message.summary && withdrawnIds.has(message.id)
      ? { ...message, kind: 'withdrawn_summary', summary: null }
      : message;
  return {
    withdrawnIds,
    messages: [...messagesById.values()]
      .map(eraseIfWithdrawn)
      .sort((first, second) => first.sequence - second.sequence),
  };
}
