import Trash from 'lucide-react-native/icons/trash-2';

import type { EntityName } from '@/services/records/entities';

import { useCloseForm } from '../feedback/DiscardGuard';
import { useRecordActions } from '../hooks/useRecordActions';
import { IconButton } from '../IconButton';

interface DeleteRecordButtonProps {
  entity: EntityName;
  id: string;
  label: string;
  /** The confirmation, which offers Undo. */
  message: string;
}

/** Deletes a record and closes the sheet that shows it. */
export function DeleteRecordButton({ entity, id, label, message }: DeleteRecordButtonProps) {
  const { removeRecord } = useRecordActions();
  const closeForm = useCloseForm();
  return (
    <IconButton
      icon={Trash}
      color="danger"
      label={label}
      onPress={() => removeRecord(entity, id, message) && closeForm()}
    />
  );
}
