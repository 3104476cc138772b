import { findApprover } from '@/lib/account/approver';
import { RECOVERY_CODE_DIGEST } from '@/services/session/known-recovery-code';
import { useSignedInDevices } from '@/stores/account-devices';
import { useCurrentMinute } from '@/stores/clock';
import { useAccount } from '@/stores/session';
import { useAccountValue } from '@/stores/values';

/** What allows a sign-out without the server: a code that this device can check, or the 7-day wait. */
export type OfflineFallback = 'known-code' | 'wait' | 'none';

/** Whether the member could sign in again after signing this device out. */
export type SignOutCheck =
  | { status: 'checking' }
  | { status: 'safe'; approverName?: string }
  /** This is the last device, and protection is on. */
  | { status: 'needs-code' }
  /** This is the last device, and the protection choice is open. */
  | { status: 'needs-choice' }
  | {
      status: 'unreachable';
      fallback: OfflineFallback;
      error: Error;
      isRetrying: boolean;
      retry: () => void;
    };

export function useSignOutCheck(hasConfirmedCode: boolean): SignOutCheck {
  const { protection } = useAccount();
  const isCodeKnown = useAccountValue(RECOVERY_CODE_DIGEST) !== null;
  const now = useCurrentMinute();
  const {
    data: devices = [],
    error,
    isFetchedAfterMount,
    isFetching,
    refetch,
  } = useSignedInDevices();

  if (protection === 'off' || hasConfirmedCode) return { status: 'safe' };
  if (error) {
    const codeFallback = isCodeKnown ? 'known-code' : 'none';
    const fallback = protection === 'on' ? codeFallback : 'wait';
    return { status: 'unreachable', fallback, error, isRetrying: isFetching, retry: refetch };
  }
  // A cached list can hold a device that has signed out since.
  if (!isFetchedAfterMount || devices.length === 0) return { status: 'checking' };
  const approver = findApprover(devices, now);
  if (approver) return { status: 'safe', approverName: approver.device_name };
  return { status: protection === 'on' ? 'needs-code' : 'needs-choice' };
}
