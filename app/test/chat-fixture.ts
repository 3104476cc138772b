import type { Message } from '@/lib/consultations/message';
import type { Account, Schemas } from '@/services/api/types';
import { ChatThread } from '@/services/chat/thread';
import { createTestDevice, type TestDevice } from './device';
import { startServices } from './start-services';
import { storeSession } from './stored-session';

export const CONSULTATION_ID = 'thread-1';
export const MESSAGES_ROUTE = `GET /consultations/${CONSULTATION_ID}/messages`;

export function createMessage(sequence: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${sequence}`,
    consultation_id: CONSULTATION_ID,
    sequence,
    client_id: `client-${sequence}`,
    sender: 'professional',
    kind: 'text',
    body: `Text ${sequence}`,
    summary: null,
    sent_at: '2027-01-11T09:00:00Z',
    ...overrides,
  };
}

export function createMessagePage(
  sequences: number[],
  overrides: Partial<Schemas['MessagePage']> = {},
): Schemas['MessagePage'] {
  const messages = sequences.map((sequence) => createMessage(sequence));
  return { messages, has_more: false, withdrawn_ids: [], ...overrides };
}

export function createSummary(
  overrides: Partial<Schemas['SharedSummary']> = {},
): Schemas['SharedSummary'] {
  return {
    start_date: '2027-01-05',
    end_date: '2027-01-11',
    units: 'metric',
    glucose_unit: 'mmol/L',
    mood: null,
    sleep: null,
    vitals: null,
    activity: null,
    ...overrides,
  };
}

/** Launches the app on `device`, with controls for the server's side. Needs Jest's fake timers. */
export async function launchChat(device: TestDevice) {
  const services = await startServices(device);
  const { chat, server, session } = services;

  async function receiveFrame(frame: Schemas['ServerFrame']) {
    device.sockets.getLatest().receiveFrame(frame);
    await jest.advanceTimersByTimeAsync(0);
  }

  /** Answers the following page requests with `replies`, in order. */
  function scriptPages(...replies: unknown[]) {
    server.setHandler(MESSAGES_ROUTE, () => replies.shift());
  }

  return {
    ...services,
    device,
    sockets: device.sockets,
    receiveFrame,
    scriptPages,
    receiveMessage: (message: Message) =>
      receiveFrame({ type: 'message', consultationId: message.consultation_id, message }),
    async openThread(firstReply: unknown) {
      scriptPages(firstReply);
      const thread = new ChatThread(session.api, CONSULTATION_ID);
      const closeThread = chat.openThread(thread);
      await jest.advanceTimersByTimeAsync(0);
      const listMessages = () => thread.state.getState().transcript.messages;
      const listSequences = () => listMessages().map(({ sequence }) => sequence);
      return { thread, closeThread, listMessages, listSequences };
    },
  };
}

export async function startChat(account?: Account) {
  const device = createTestDevice();
  await storeSession(device, account);
  return launchChat(device);
}

export async function startConnectedChat() {
  const fixture = await startChat();
  await fixture.receiveFrame({ type: 'ready' });
  return fixture;
}
