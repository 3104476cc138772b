import { z } from 'zod';
import type { Random } from '@/device/random';
import type { SecureStore } from '@/device/secure-store';
import { parseJson } from '@/lib/json/parse-json';

const CREDENTIALS_KEY = 'credentials';
const DEVICE_ID_KEY = 'device-id';

const BASE64_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const STORE_KEY_LENGTH = 32;

// One keychain entry, so that the token and the store's key always belong to the same account.
const credentialsSchema = z.object({
  accountId: z.string(),
  storeKey: z.string(),
  /** Null after the session expired. */
  token: z.string().nullable(),
  /** The token of the expired session. It proves that this device is not a new one. */
  expiredToken: z.string().optional(),
  /** Device time at which the token was issued, in epoch milliseconds. */
  tokenIssuedAt: z.number(),
});

export type Credentials = z.infer<typeof credentialsSchema>;

/** Rejects when the keychain cannot be read, which must never be taken for a missing entry. */
export async function loadCredentials(secureStore: SecureStore): Promise<Credentials | null> {
  const text = await secureStore.get(CREDENTIALS_KEY);
  return credentialsSchema.safeParse(parseJson(text)).data ?? null;
}

export function saveCredentials(secureStore: SecureStore, credentials: Credentials): Promise<void> {
  return secureStore.set(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function removeCredentials(secureStore: SecureStore): Promise<void> {
  return secureStore.remove(CREDENTIALS_KEY);
}

/** Returns 192 random bits as 32 base64 characters, the longest key that the storage accepts. */
export function createStoreKey(random: Random): string {
  const bytes = random.createBytes(STORE_KEY_LENGTH);
  return Array.from(bytes, (byte) => BASE64_ALPHABET[byte % BASE64_ALPHABET.length]).join('');
}

/** The id is in the keychain so that a backup restored to another phone does not duplicate it. */
export async function loadDeviceId(secureStore: SecureStore, random: Random): Promise<string> {
  const storedId = await secureStore.get(DEVICE_ID_KEY);
  if (storedId !== null) return storedId;
  const deviceId = random.createUuid();
  await secureStore.set(DEVICE_ID_KEY, deviceId);
  return deviceId;
}
