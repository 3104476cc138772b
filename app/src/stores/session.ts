import { useState } from 'react';
import { useStore } from 'zustand';
import type { ApiClient } from '@/services/api/client';
import type { Account } from '@/services/api/types';
import type { Session } from '@/services/session/local-session';
import type { SessionService } from '@/services/session/session.service';
import { useServices } from './services';

export type { Account };

export function useSessionService(): SessionService {
  return useServices().session;
}

export function useSession(): Session {
  return useStore(useSessionService().state, (state) => state.session);
}

/** For components that mount only while signed in. */
export function useAccount(): Account {
  const session = useSession();
  const currentAccount = session.status === 'signed-in' ? session.account : null;
  // A sheet in a portal renders once more after sign-out, before it unmounts.
  const [lastAccount, setLastAccount] = useState(currentAccount);
  if (currentAccount && currentAccount !== lastAccount) setLastAccount(currentAccount);

  const account = currentAccount ?? lastAccount;
  if (!account) throw new Error(`useAccount requires status signed-in, got ${session.status}`);
  return account;
}

export function useApi(): ApiClient {
  return useSessionService().api;
}
