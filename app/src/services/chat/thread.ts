import { createStore } from 'zustand/vanilla';
import type { Message } from '@/lib/consultations/message';
import {
  EMPTY_TRANSCRIPT,
  getLastSequence,
  hasOlderMessages,
  isContiguous,
  mergeMessages,
  type Transcript,
} from '@/lib/consultations/transcript';
import { getBackoffDelayMs } from '../api/backoff';
import { getData, type ApiClient } from '../api/client';
import { hasErrorCode } from '../api/errors';

const CATCH_UP_PAGE_SIZE = 200;
const FIRST_RETRY_DELAY_MS = 2000;
const MAXIMUM_RETRY_DELAY_MS = 60_000;

export interface ThreadState {
  /** `loading` and `failed` concern the first page. A later failure keeps the transcript shown. */
  status: 'loading' | 'failed' | 'ready';
  error: unknown;
  historyStatus: 'idle' | 'loading' | 'failed';
  transcript: Transcript;
}

/** The messages of one thread, while its screen is open. They are kept in memory only. */
export class ChatThread {
  readonly consultationId: string;
  readonly state = createStore<ThreadState>(() => ({
    status: 'loading',
    error: null,
    historyStatus: 'idle',
    transcript: EMPTY_TRANSCRIPT,
  }));
  private readonly api: ApiClient;
  private isCatchingUp = false;
  private mayBeBehind = false;
  private isOpen = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(api: ApiClient, consultationId: string) {
    this.api = api;
    this.consultationId = consultationId;
  }

  open(): void {
    this.isOpen = true;
    void this.catchUp();
  }

  close(): void {
    this.isOpen = false;
    clearTimeout(this.retryTimer);
  }

  /** A message beyond a gap is not kept: it is stored already, so the catch-up returns it. */
  receive(message: Message): void {
    const { status, transcript } = this.state.getState();
    const canMerge = status === 'ready' && isContiguous(transcript, message);
    const withdrawnIds = message.kind === 'withdrawn_summary' ? [message.id] : [];
    this.updateTranscript(canMerge ? [message] : [], withdrawnIds);
    if (!canMerge && message.sequence > getLastSequence(transcript)) void this.catchUp();
  }

  /** Loads the newest page, or everything after the transcript. Never rejects. */
  async catchUp(): Promise<void> {
    // A request in flight may have been answered before the event that caused this call.
    this.mayBeBehind = true;
    if (this.isCatchingUp) return;
    this.isCatchingUp = true;
    clearTimeout(this.retryTimer);
    try {
      while (this.mayBeBehind && this.isOpen) {
        this.mayBeBehind = false;
        await this.loadNewerPage();
      }
      this.failureCount = 0;
    } catch (error) {
      this.handleCatchUpFailure(error);
    }
    this.isCatchingUp = false;
  }

  /** Never rejects: `historyStatus` has the result. */
  async loadOlderPage(): Promise<void> {
    const { historyStatus, transcript } = this.state.getState();
    if (historyStatus === 'loading' || !hasOlderMessages(transcript)) return;
    this.state.setState({ historyStatus: 'loading' });
    try {
      await this.loadPage({ before: transcript.messages[0]?.sequence });
      this.state.setState({ historyStatus: 'idle' });
    } catch {
      this.state.setState({ historyStatus: 'failed' });
    }
  }

  private async loadNewerPage(): Promise<void> {
    const { status, transcript } = this.state.getState();
    if (status === 'ready') {
      const query = { after: getLastSequence(transcript), limit: CATCH_UP_PAGE_SIZE };
      if ((await this.loadPage(query)).hasMore) this.mayBeBehind = true;
    } else {
      await this.loadPage({});
      this.state.setState({ status: 'ready', error: null });
    }
  }

  private async loadPage(query: { after?: number; before?: number; limit?: number }) {
    const params = { path: { consultation_id: this.consultationId }, query };
    const page = await getData(
      this.api.GET('/consultations/{consultation_id}/messages', { params }),
    );
    this.updateTranscript(page.messages, page.withdrawn_ids);
    return { hasMore: page.has_more };
  }

  private handleCatchUpFailure(error: unknown): void {
    if (this.state.getState().status !== 'ready') this.state.setState({ status: 'failed', error });
    if (!this.isOpen || hasErrorCode(error, 'not_found')) return;
    this.failureCount += 1;
    this.retryTimer = setTimeout(
      () => void this.catchUp(),
      getBackoffDelayMs(this.failureCount, FIRST_RETRY_DELAY_MS, MAXIMUM_RETRY_DELAY_MS),
    );
  }

  private updateTranscript(messages: readonly Message[], withdrawnIds: readonly string[]): void {
    this.state.setState(({ transcript }) => ({
      transcript: mergeMessages(transcript, messages, withdrawnIds),
    }));
  }
}
