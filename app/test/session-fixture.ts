import type { Account } from '@/services/api/types';
import { createSessionService } from '@/services/session/session.service';
import { createMemoryDevice } from './memory-device';
import { createMoodEntry } from './mood-entry';
import { API_URL, createAccount, createErrorResponse, createScriptedApi } from './scripted-api';
import { storeSession } from './stored-session';

export const ACCOUNT = createAccount();
export const OTHER_ACCOUNT = createAccount({ id: 'other-id', email: 'other@example.com' });
export const SIGNED_OUT = { status: 'signed-out', reason: null, email: null };

export const flushRequests = () => jest.advanceTimersByTimeAsync(0);

/** One device and one scripted server, on which the session service can start repeatedly. */
export class SessionFixture {
  readonly device = createMemoryDevice();
  readonly server = createScriptedApi();
  private readonly stopFunctions: (() => void)[] = [];

  /** Needs Jest's fake timers. */
  async launchApp() {
    const { device, server } = this;
    const config = { apiUrl: API_URL };
    const service = createSessionService({ device, config, fetch: server.fetch });
    const stop = service.start();
    this.stopFunctions.push(stop);
    await flushRequests();
    return {
      ...service,
      stop,
      getSession: () => service.state.getState().session,
      getServices: () => service.state.getState().accountServices,
      async signInAs(account: Account) {
        server.setHandler('POST /auth/verify', () => ({ session_token: 'new-token', account }));
        await service.signInWithToken('link-token');
        await flushRequests();
      },
    };
  }

  /** Stores a session of ACCOUNT with one queued entry, whose journal is 'MARKER'. */
  storeUnsyncedJournal(): Promise<void> {
    return storeSession(this.device, ACCOUNT, ({ records }) =>
      records.save('mood_entry', 'a', createMoodEntry({ journal: 'MARKER' })),
    );
  }

  /** Answers a sync with `code` for the stored token, and as unavailable for any other. */
  refuseStoredToken(code: string): void {
    this.server.setHandler('POST /sync', ({ token }) =>
      token === 'stored-token'
        ? createErrorResponse(401, code)
        : createErrorResponse(503, 'database_unavailable'),
    );
  }

  listPushedChanges(token: string) {
    return this.server
      .listRequests('POST /sync')
      .flatMap((request) => (request.token === token ? request.body.changes : []));
  }

  async stopApps(): Promise<void> {
    this.stopFunctions.splice(0).forEach((stop) => stop());
    await flushRequests();
  }
}
