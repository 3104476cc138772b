import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

const UNGUARDED_BACK_ACTION = { type: 'GO_BACK', payload: { isUnguarded: true } };

/** Returns a function that leaves the current route without the question, for use after a save. */
export function useCloseForm(): () => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  return () => {
    const stack = navigation.getState();
    if (!stack?.routes.some((route) => route.key === key)) return;
    // With a target, the action removes this route and not the one that is on top.
    navigation.dispatch({ ...UNGUARDED_BACK_ACTION, target: stack.key });
  };
}

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
  /** What would be lost, where it is not typed text. */
  message?: string;
  onKeepEditing?: () => void;
  onDiscard?: () => void;
}

/** Asks before the current route is left while `hasUnsavedChanges` is true. */
export function DiscardGuard({
  hasUnsavedChanges,
  message = "What you entered here hasn't been saved.",
  onKeepEditing,
  onDiscard,
}: DiscardGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (action.payload === UNGUARDED_BACK_ACTION.payload) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      isOpen
      title="Discard your changes?"
      message={message}
      action={{
        label: 'Discard',
        onPress: () => {
          setBlockedAction(null);
          onDiscard?.();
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
