import { formatMinutes } from '@/lib/time/format';
import type { RejectionCode } from '../records/stored-row';
import { StorageWriteError } from '../storage/errors';
import { ApiError, DownloadError, hasErrorCode, type ApiErrorCode } from './errors';

const GENERIC_MESSAGE = 'Something went wrong. Please try again.';
const UNAVAILABLE_MESSAGE = 'Dayleaf is having trouble right now. Please try again in a moment.';
const SIGN_IN_AGAIN_MESSAGE = 'Your session has ended. Sign in again to continue.';
const DOWNLOAD_MESSAGE =
  "The download didn't finish. Check that this phone has free space. If it has, try again in an hour.";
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
  booking_unavailable: "Lab test booking isn't available right now.",
  test_unavailable: 'One of these tests is no longer offered. Check your selection.',
  test_repeated: 'One of these tests is already part of a package you chose.',
  price_changed: 'The price has changed. Check the new total before you pay.',
  slot_unavailable: 'That time is no longer free. Choose another.',
  too_many_unpaid_bookings: 'You have bookings waiting for payment. Pay or cancel one first.',
  idempotency_key_reused: 'This booking was already made. Look for it in your bookings.',
  account_deletion_pending: 'Your account is set to be deleted. Keep your account to continue.',
  hold_expired: 'The time to pay ran out. Start a new booking.',
  payment_processing: "Your payment is still being processed. There's no need to pay again.",
  payment_unavailable: "We couldn't start the payment, and you weren't charged. Please try again.",
  payment_event_invalid: GENERIC_MESSAGE,
  booking_paid: 'This booking is already paid.',
  booking_unpaid: "This booking hasn't been paid.",
  booking_cancelled: 'This booking was cancelled.',
  booking_complete: 'This booking is already at its last stage.',
  sample_collected: "The sample has been collected, so this booking can't be changed.",
  sample_not_collected: 'A report can be added once the sample is collected.',
  slot_started: "The collection time has started, so this booking can't be changed.",
  reschedule_too_late: 'A booking can be moved until 2 hours before its time.',
  reschedule_limit_reached: 'This booking has been moved 3 times, which is the limit.',
  refund_changed: 'The refund has changed. Check the new amount before you cancel.',
  status_changed: 'This has changed since you opened it. Check its latest status.',
  report_not_ready: "The report isn't ready yet. We'll let you know when it is.",
  report_invalid: "That file isn't a PDF we can open. Check that it has no password.",
  name_mismatch: "That name doesn't match the one on this booking.",
  professional_unavailable: "This professional isn't taking new conversations right now.",
  consultation_closed: "This conversation is closed, so it can't take new messages.",
};

const MESSAGE_BY_REJECTION_CODE: Partial<Record<RejectionCode, string>> = {
  invalid_data: "Something in this entry couldn't be accepted. Edit it and it will sync again.",
  parent_missing: "This entry belongs to something that hasn't synced.",
  request_too_large: 'This entry is too large to sync.',
};

/** Returns the text to show to the member. It never contains the error's own message. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof StorageWriteError) return STORAGE_MESSAGE;
  if (error instanceof DownloadError) return DOWNLOAD_MESSAGE;
  if (hasErrorCode(error, 'rate_limited') && error.retryAfterSeconds) {
    const delay = formatMinutes(Math.ceil(error.retryAfterSeconds / 60));
    return `Too many attempts. Try again in ${delay}.`;
  }
  // A newer server can send a code that this build has no message for.
  return (error instanceof ApiError && MESSAGE_BY_CODE[error.code]) || GENERIC_MESSAGE;
}

/** Returns the text that explains why a record did not sync. */
export function getRejectionMessage(code: RejectionCode): string {
  return MESSAGE_BY_REJECTION_CODE[code] ?? "This entry couldn't be synced. Try again later.";
}
