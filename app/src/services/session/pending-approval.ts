import { z } from 'zod';
import type { SecureStore } from '@/device/secure-store';
import { parseJson } from '@/lib/json/parse-json';
import type { Schemas } from '../api/types';

// Stored, because an automatic approval takes seven days.
const STORAGE_KEY = 'pending-approval';

/** This device's request to be approved by a signed-in one. */
export type PendingApproval = Schemas['StartedApproval'];

const pendingApprovalSchema = z.object({
  approval_token: z.string(),
  status: z.enum(['pending', 'approved', 'denied']),
  confirmation_code: z.string(),
  expires_at: z.string(),
  automatic_approval_at: z.string().nullable(),
});

export function savePendingApproval(
  secureStore: SecureStore,
  approval: PendingApproval,
): Promise<void> {
  return secureStore.set(STORAGE_KEY, JSON.stringify(approval));
}

export async function readPendingApproval(
  secureStore: SecureStore,
): Promise<PendingApproval | null> {
  const text = await secureStore.get(STORAGE_KEY);
  return pendingApprovalSchema.safeParse(parseJson(text)).data ?? null;
}

export function clearPendingApproval(secureStore: SecureStore): Promise<void> {
  return secureStore.remove(STORAGE_KEY);
}
