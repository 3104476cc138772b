import { useToast } from 'heroui-native';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getErrorMessage } from '@/services/api/error-messages';
import { useAppLock } from '@/stores/app-lock';

import { useArmDoubleTapGuard } from '../DoubleTapGuard';
import { Toast, type ToastAction } from './Toast';

const DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;

interface Toasts {
  showMessage: (message: string, action?: ToastAction) => void;
  showError: (error: unknown) => void;
}

export function useToasts(): Toasts {
  const { toast } = useToast();
  const appLock = useAppLock();
  const armDoubleTapGuard = useArmDoubleTapGuard();

  function showToast(message: string, isError: boolean, action?: ToastAction) {
    AccessibilityInfo.announceForAccessibility(message);
    toast.hide('all');
    toast.show({
      duration: action || isError ? LONG_DURATION_MS : DURATION_MS,
      // HeroUI's Toast renders its children twice, so a screen reader would find two buttons.
      component: ({ id, hide }) => (
        <Toast
          message={message}
          isError={isError}
          action={
            action && {
              label: action.label,
              onPress: () => {
                armDoubleTapGuard();
                hide(id);
                action.onPress();
              },
            }
          }
        />
      ),
    });
  }

  return {
    showMessage: (message, action) => appLock.runWhenOpen(() => showToast(message, false, action)),
    showError: (error) => appLock.runWhenOpen(() => showToast(getErrorMessage(error), true)),
  };
}

/** Hides the current toast when the calling component mounts. */
export function useHideToastOnMount(): void {
  const { toast } = useToast();
  const hideToast = useEffectEvent(() => toast.hide('all'));
  useEffect(() => hideToast(), []);
}
