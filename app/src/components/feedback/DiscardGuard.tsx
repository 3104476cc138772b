import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
  onKeepEditing?: () => void;
}

/** Asks before the current route is left while `hasUnsavedChanges` is true. */
export function DiscardGuard({ hasUnsavedChanges, onKeepEditing }: DiscardGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      isOpen
      title="Discard your changes?"
      message="What you entered here hasn't been saved."
      action={{
        label: 'Discard',
        onPress: () => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        },
      }}
      cancelLabel="Keep editing"
      onCancel={() => {
        setBlockedAction(null);
        onKeepEditing?.();
      }}
    />
  );
}
