import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { ApiErrorCode } from '../api/errors';
import { ignoreWriteError } from '../storage/errors';
import { defineAccountValue, type ValueStore } from '../storage/value-store';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;

const unsentTextSchema = z.object({
  clientId: z.string(),
  consultationId: z.string(),
  body: z.string(),
  createdAt: z.string(),
});
const UNSENT_TEXTS = defineAccountValue('chat/outbox', z.array(unsentTextSchema));

export type UnsentText = z.infer<typeof unsentTextSchema>;

export interface OutgoingMessage extends UnsentText {
  /** Null while the message is being sent. After a `timeout` the server may have stored it. */
  failure: ApiErrorCode | null;
}

export function hasStoredUnsentText(values: ValueStore<'account'>): boolean {
  return (values.get(UNSENT_TEXTS) ?? []).length > 0;
}

/** The texts that the server has not acknowledged, oldest first. They outlive a restart. */
export class Outbox {
  readonly messages = createStore<readonly OutgoingMessage[]>(() => []);
  private values: ValueStore<'account'> | null = null;
  private readonly timersByClientId = new Map<string, ReturnType<typeof setTimeout>>();

  /** Replaces the messages with those stored in `values`, which wait for a retry. */
  attachStore(values: ValueStore<'account'> | null): void {
    [...this.timersByClientId.keys()].forEach((clientId) => this.cancelTimeout(clientId));
    this.values = values;
    const texts = values?.get(UNSENT_TEXTS) ?? [];
    this.messages.setState(
      texts.map((text) => ({ ...text, failure: 'timeout' })),
      true,
    );
  }

  listSending(): OutgoingMessage[] {
    return this.messages.getState().filter(({ failure }) => failure === null);
  }

  /** Adds `text`, or moves it to the end if it is a retry. */
  markSending(text: UnsentText): void {
    const { clientId } = text;
    this.cancelTimeout(clientId);
    const timer = setTimeout(
      () => this.markFailed(clientId, 'timeout'),
      ACKNOWLEDGEMENT_TIMEOUT_MS,
    );
    this.timersByClientId.set(clientId, timer);
    const others = this.messages.getState().filter((message) => message.clientId !== clientId);
    this.saveMessages([...others, { ...text, failure: null }]);
  }

  markFailed(clientId: string, failure: ApiErrorCode): void {
    this.cancelTimeout(clientId);
    this.saveMessages(
      this.messages
        .getState()
        .map((message) => (message.clientId === clientId ? { ...message, failure } : message)),
    );
  }

  remove(clientIds: readonly string[]): void {
    const messages = this.messages.getState();
    const remaining = messages.filter(({ clientId }) => !clientIds.includes(clientId));
    if (remaining.length === messages.length) return;
    clientIds.forEach((clientId) => this.cancelTimeout(clientId));
    this.saveMessages(remaining);
  }

  private cancelTimeout(clientId: string): void {
    clearTimeout(this.timersByClientId.get(clientId));
    this.timersByClientId.delete(clientId);
  }

  private saveMessages(messages: OutgoingMessage[]): void {
    this.messages.setState(messages, true);
    // Full storage must not block sending.
    ignoreWriteError(() => this.values?.set(UNSENT_TEXTS, messages));
  }
}
