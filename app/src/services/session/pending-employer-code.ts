import { z } from 'zod';

import type { SecureStore } from '@/device/secure-store';
import { parseJson } from '@/lib/json/parse-json';

// Stored, because the mailed link may start the app anew.
const STORAGE_KEY = 'pending-employer-code';

const pendingCodeSchema = z.object({ email: z.string(), code: z.string() });

/** Keeps `code` for the sign-in of `email`. An empty `code` clears any earlier one. */
export function savePendingEmployerCode(
  secureStore: SecureStore,
  email: string,
  code: string,
): Promise<void> {
  if (!code) return clearPendingEmployerCode(secureStore);
  return secureStore.set(STORAGE_KEY, JSON.stringify({ email, code }));
}

/** Returns null when the stored code was entered for another address. */
export async function readPendingEmployerCode(
  secureStore: SecureStore,
  email: string,
): Promise<string | null> {
  const text = await secureStore.get(STORAGE_KEY);
  const pending = pendingCodeSchema.safeParse(parseJson(text ?? undefined)).data;
  return pending?.email === email ? pending.code : null;
}

export function clearPendingEmployerCode(secureStore: SecureStore): Promise<void> {
  return secureStore.remove(STORAGE_KEY);
}
