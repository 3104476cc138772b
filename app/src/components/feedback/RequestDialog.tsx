import type { UseMutationResult } from '@tanstack/react-query';

import { getErrorMessage } from '@/services/api/error-messages';

import type { ButtonProps } from '../Button';
import { FieldError } from '../forms/FieldError';
import { ConfirmDialog } from './ConfirmDialog';
import { useToasts } from './useToasts';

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
