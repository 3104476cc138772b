import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { getErrorMessage } from '@/services/api/error-messages';
import { hasErrorCode } from '@/services/api/errors';
import { useDevice } from '@/stores/device';
import { useAccount, useSessionService } from '@/stores/session';

import {
  clearPendingEmployerCode,
  readPendingEmployerCode,
} from '@/services/session/pending-employer-code';

/** Sends the employer code that was entered at sign-in, and reports a failure. */
export function PendingEmployerJoin() {
  const { secureStore } = useDevice();
  const { email } = useAccount();
  const sessionService = useSessionService();
  const { mutate, reset, error } = useMutation({
    mutationFn: async () => {
      const code = await readPendingEmployerCode(secureStore, email);
      if (code) await sessionService.joinEmployer(code);
      await clearPendingEmployerCode(secureStore);
    },
  });
  useEffect(() => mutate(), [mutate]);

  function continueWithoutEmployer() {
    reset();
    void clearPendingEmployerCode(secureStore);
  }

  const isCodeInvalid = hasErrorCode(error, 'employer_code_invalid');
  return (
    <ConfirmDialog
      isOpen={error !== null}
      title="Employer code not added"
      message={`${getErrorMessage(error)} Dayleaf works the same without it, and you can add one later in Settings.`}
      action={
        isCodeInvalid ? undefined : { label: 'Try again', variant: 'primary', onPress: mutate }
      }
      cancelLabel="Continue without it"
      onCancel={continueWithoutEmployer}
    />
  );
}
