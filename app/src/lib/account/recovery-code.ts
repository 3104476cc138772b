import { z } from 'zod';

const RECOVERY_CODE_LENGTH = 20;

/** Upper-cases `text` and drops everything but letters and digits, as the server does. */
export function normalizeRecoveryCode(text: string): string {
  return text.replace(/[^a-z0-9]/gi, '').toUpperCase();
}

export const recoveryCodeSchema = z
  .string()
  .transform(normalizeRecoveryCode)
  .pipe(z.string().length(RECOVERY_CODE_LENGTH, 'A recovery code has 20 letters and digits.'));
