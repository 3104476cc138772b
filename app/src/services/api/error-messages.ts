import type { RejectionCode } from '../records/stored-row';
import { StorageWriteError } from '../storage/errors';
import { ApiError, type ApiErrorCode } from './errors';

const GENERIC_MESSAGE = 'Something went wrong. Please try again.';
const UNAVAILABLE_MESSAGE = 'Dayleaf is having trouble right now. Please try again in a moment.';
const SIGN_IN_AGAIN_MESSAGE = 'Your session has ended. Sign in again to continue.';
const STORAGE_MESSAGE = "Couldn't save on this phone. Free up some space and try again.";

const MESSAGE_BY_CODE: Record<ApiErrorCode, string> = {
  offline: "You're offline. Check your connection and try again.",
  timeout: 'That took too long. Check your connection and try again.',
  invalid_request: "Something there doesn't look right. Check it and try again.",
  request_too_large: 'That is too large to send.',
  not_found: "We couldn't find that. It may have been removed.",
  forbidden: "Your account doesn't have access to that.",
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  internal_error: UNAVAILABLE_MESSAGE,
  database_unavailable: UNAVAILABLE_MESSAGE,
  mail_unavailable: "We couldn't send the e-mail. Please try again in a moment.",
  unauthenticated: SIGN_IN_AGAIN_MESSAGE,
  session_expired: SIGN_IN_AGAIN_MESSAGE,
  session_revoked: 'This phone was signed out. Sign in again to continue.',
  link_invalid: 'That link has expired or was already used. Ask for a new one.',
  code_invalid: "That code isn't right, or it has expired. Check it or ask for a new one.",
  approval_required: 'To sign in here, enter your recovery code or approve from a signed-in phone.',
  approval_not_required: "This phone doesn't need approval. Sign in with your link or code.",
  approval_invalid: 'That sign-in request has expired or was already answered.',
  recovery_code_invalid: "That recovery code isn't right. Check it and try again.",
  email_taken: 'Another account already uses that address.',
  email_unchanged: 'That is already your address.',
  employer_code_invalid: "We don't recognise that employer code. Check it with your employer.",
};

const MESSAGE_BY_REJECTION_CODE: Partial<Record<RejectionCode, string>> = {
  invalid_data: "Something in this entry couldn't be accepted. Edit it and it will sync again.",
  parent_missing: "This entry belongs to something that hasn't synced.",
  request_too_large: 'This entry is too large to sync.',
};

/** Returns the text to show to the member. It never contains the error's own message. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof StorageWriteError) return STORAGE_MESSAGE;
  // A newer server can send a code that this build does not know.
  return (error instanceof ApiError && MESSAGE_BY_CODE[error.code]) || GENERIC_MESSAGE;
}

/** Returns the text that explains why a record did not sync. */
export function getRejectionMessage(code: RejectionCode): string {
  return MESSAGE_BY_REJECTION_CODE[code] ?? "This entry couldn't be synced. Try again later.";
}
