import type { UseMutationResult } from '@tanstack/react-query';

import type { ButtonProps } from '@/components/Button';
import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { useToasts } from '@/components/feedback/useToasts';
import { FieldError } from '@/components/forms/FieldError';
import { getErrorMessage } from '@/services/api/error-messages';

interface RequestDialogProps {
  title: string;
  message: string;
  action: Pick<ButtonProps, 'label' | 'variant'>;
  request: Pick<UseMutationResult<unknown, Error, void>, 'error' | 'isPending' | 'mutate'>;
  successMessage: string;
  onClose: () => void;
}

/** Confirms `request`, and stays open with the error if it fails. */
export function RequestDialog({
  title,
  message,
  action,
  request,
  successMessage,
  onClose,
}: RequestDialogProps) {
  const { showMessage } = useToasts();

  function handleSuccess() {
    showMessage(successMessage);
    onClose();
  }

  return (
    <ConfirmDialog
      isOpen
      title={title}
      message={message}
      action={{
        ...action,
        isBusy: request.isPending,
        onPress: () => request.mutate(undefined, { onSuccess: handleSuccess }),
      }}
      onCancel={onClose}
    >
      <FieldError message={request.error && getErrorMessage(request.error)} />
    </ConfirmDialog>
  );
}
