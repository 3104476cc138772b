import { z } from 'zod';
import type { SecureStore } from '@/device/secure-store';
import { parseJson } from '@/lib/json/parse-json';
import type { ApiClient } from '../api/client';
import { hasErrorCode } from '../api/errors';

const STORE_KEY = 'tokens-to-revoke';

// Keeps the keychain entry under 2 KB. Signing in needs a connection, which empties the queue.
const MAX_TOKEN_COUNT = 4;

async function loadTokens(secureStore: SecureStore): Promise<string[]> {
  const text = await secureStore.get(STORE_KEY);
  return z.array(z.string()).safeParse(parseJson(text)).data ?? [];
}

/** Keeps `token` until the server has revoked it, so that signing out works offline. */
export async function queueRevocation(secureStore: SecureStore, token: string): Promise<void> {
  const tokens = [...(await loadTokens(secureStore)), token];
  await secureStore.set(STORE_KEY, JSON.stringify(tokens.slice(-MAX_TOKEN_COUNT)));
}

/** Rejects, and keeps the remaining tokens, when the server cannot be reached. */
export async function sendRevocations(
  secureStore: SecureStore,
  createApi: (token: string) => ApiClient,
): Promise<void> {
  for (const token of await loadTokens(secureStore)) {
    try {
      await createApi(token).POST('/auth/sign-out');
    } catch (error) {
      if (!hasErrorCode(error, 'session_revoked', 'session_expired', 'unauthenticated'))
        throw error;
    }
    const remainingTokens = (await loadTokens(secureStore)).filter((other) => other !== token);
    if (remainingTokens.length === 0) await secureStore.remove(STORE_KEY);
    else await secureStore.set(STORE_KEY, JSON.stringify(remainingTokens));
  }
}
