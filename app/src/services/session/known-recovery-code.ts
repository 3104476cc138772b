import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';
import { normalizeRecoveryCode } from '@/lib/account/recovery-code';
import type { ApiClient } from '../api/client';
import { ignoreWriteError } from '../storage/errors';
import { defineAccountValue, type ValueStore } from '../storage/value-store';

const DIGEST_NAMESPACE = '0f6f3c52-8a1d-4c0e-b7d9-53e41a9c2b68';

/** A digest of the last code that the server accepted from this device, for an offline check. */
export const RECOVERY_CODE_DIGEST = defineAccountValue('session/recovery-code-digest', z.string());

// A version 5 UUID is a SHA-1 digest, which is enough for a random code of 98 bits.
function computeDigest(recoveryCode: string): string {
  return createNameBasedUuid(normalizeRecoveryCode(recoveryCode), DIGEST_NAMESPACE);
}

export function saveKnownRecoveryCode(values: ValueStore<'account'>, recoveryCode: string): void {
  ignoreWriteError(() => values.set(RECOVERY_CODE_DIGEST, computeDigest(recoveryCode)));
}

/** Makes the issued `recoveryCode` the account's only valid code. */
export async function confirmRecoveryCode(
  api: ApiClient,
  values: ValueStore<'account'>,
  recoveryCode: string,
) {
  // Removed first, because the server can replace the code without its reply arriving.
  values.remove(RECOVERY_CODE_DIGEST);
  const body = { recovery_code: recoveryCode };
  const reply = await api.POST('/account/recovery-code/confirm', { body });
  saveKnownRecoveryCode(values, recoveryCode);
  return reply;
}

export function isKnownRecoveryCode(values: ValueStore<'account'>, recoveryCode: string): boolean {
  return values.get(RECOVERY_CODE_DIGEST) === computeDigest(recoveryCode);
}
