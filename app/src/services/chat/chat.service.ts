import type { QueryClient } from '@tanstack/react-query';
import type { DeviceServices } from '@/device/services';
import type { Message } from '@/lib/consultations/message';
import { ApiError } from '../api/errors';
import type { Schemas } from '../api/types';
import type { AccountServices } from '../session/account-services';
import type { SessionService } from '../session/session.service';
import { ChatConnection, type ConnectionDevice } from './connection';
import { Outbox, type UnsentText } from './outbox';
import type { ChatThread } from './thread';

/** The prefix of every query that a socket frame can outdate. */
export const CONSULTATIONS_QUERY_KEY = 'consultations';

export type ChatDevice = ConnectionDevice & Pick<DeviceServices, 'crashReporter' | 'random'>;

interface ChatServiceOptions {
  device: ChatDevice;
  apiUrl: string;
  session: SessionService;
  queryClient: QueryClient;
}

/** Connects a signed-in member or professional, and routes frames to the outbox and the threads. */
export class ChatService {
  readonly connection: ChatConnection;
  readonly outbox = new Outbox();
  private readonly options: ChatServiceOptions;
  private readonly openThreads = new Set<ChatThread>();
  private account: AccountServices | null = null;

  constructor(options: ChatServiceOptions) {
    this.options = options;
    this.connection = new ChatConnection({
      device: options.device,
      url: `${options.apiUrl.replace(/^http/, 'ws')}/chat`,
      getToken: options.session.getToken,
      onFrame: (frame) => this.handleFrame(frame),
      onUnauthorized: () => this.checkSession(),
    });
  }

  /** Returns the function that stops the service. */
  start(): () => void {
    const subscriptions = [
      this.options.session.state.subscribe(({ session, accountServices }) => {
        const canChat = session.status === 'signed-in' && session.account.role !== 'lab_operator';
        this.switchAccount(canChat ? accountServices : null);
      }),
      this.connection.status.subscribe((status) => {
        if (status === 'offline')
          this.outbox.listSending().forEach((text) => this.transmitText(text));
      }),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.switchAccount(null);
    };
  }

  /** Loads `thread` and keeps it current. Returns the function that closes it. */
  openThread(thread: ChatThread): () => void {
    const unsubscribe = thread.state.subscribe(({ transcript }) =>
      this.outbox.remove(transcript.messages.map((message) => message.client_id)),
    );
    this.openThreads.add(thread);
    thread.open();
    return () => {
      unsubscribe();
      this.openThreads.delete(thread);
      thread.close();
    };
  }

  sendText(consultationId: string, body: string): void {
    const clientId = this.options.device.random.createUuid();
    this.retryText({ clientId, consultationId, body, createdAt: new Date().toISOString() });
  }

  /** The client id stays the same, so the server stores the text at most once. */
  retryText(text: UnsentText): void {
    this.outbox.markSending(text);
    this.connection.retryNow();
    this.transmitText(text);
  }

  /** Takes a stored message, from the socket or from the reply to a request. */
  receiveMessage(message: Message): void {
    for (const thread of this.openThreads) {
      if (thread.consultationId === message.consultation_id) thread.receive(message);
    }
    this.outbox.remove([message.client_id]);
    void this.reloadQueries();
  }

  private switchAccount(account: AccountServices | null): void {
    if (account === this.account) return;
    this.account = account;
    this.connection.stop();
    this.outbox.attachStore(account?.values ?? null);
    if (account) this.connection.start();
  }

  /** While the socket is connecting, the text waits for the `ready` frame. */
  private transmitText({ clientId, consultationId, body }: UnsentText): void {
    if (this.connection.status.getState() === 'offline') {
      this.outbox.markFailed(clientId, 'offline');
    } else {
      this.connection.send({ type: 'message', consultationId, body, clientId });
    }
  }

  private handleFrame(frame: Schemas['ServerFrame']): void {
    switch (frame.type) {
      case 'ready':
        this.outbox.listSending().forEach((text) => this.transmitText(text));
        this.openThreads.forEach((thread) => void thread.catchUp());
        void this.reloadQueries();
        break;
      case 'message':
        this.receiveMessage(frame.message);
        break;
      case 'consultation':
        void this.reloadQueries();
        break;
      case 'error':
        if (frame.clientId) this.outbox.markFailed(frame.clientId, frame.code);
        break;
    }
  }

  private async reloadQueries(): Promise<void> {
    const { queryClient } = this.options;
    const filters = { queryKey: [CONSULTATIONS_QUERY_KEY] };
    // Invalidation alone keeps a first request that is in flight, whose reply may be outdated.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
  }

  /** The API client ends the session if the current token is refused too. */
  private checkSession(): void {
    const { device, session } = this.options;
    session.refreshAccount().catch((error: unknown) => {
      if (!(error instanceof ApiError)) device.crashReporter.reportError(error);
    });
  }
}
