import { useToast } from 'heroui-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo, View } from 'react-native';

import { getErrorMessage } from '@/services/api/error-messages';
import { useAppLock } from '@/stores/app-lock';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';

const DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

interface Toasts {
  showMessage: (message: string, action?: ToastAction) => void;
  showError: (error: unknown) => void;
}

export function useToasts(): Toasts {
  const { toast } = useToast();
  const appLock = useAppLock();

  function showToast(message: string, isError: boolean, action?: ToastAction) {
    AccessibilityInfo.announceForAccessibility(message);
    toast.hide('all');
    toast.show({
      duration: action || isError ? LONG_DURATION_MS : DURATION_MS,
      // HeroUI's Toast renders its children twice, so a screen reader would find two buttons.
      component: (props) => (
        <View className="absolute inset-x-0 bottom-0 min-h-14 flex-row items-center gap-3 rounded-3xl border border-separator bg-overlay px-4 py-1.5 shadow-overlay">
          <Icon icon={isError ? CircleAlert : CircleCheck} color={isError ? 'danger' : 'accent'} />
          <Text className="flex-1 py-1.5 font-medium">{message}</Text>
          {action && (
            <Button
              isCompact
              variant="plain"
              label={action.label}
              className="-mr-3"
              onPress={() => {
                props.hide(props.id);
                action.onPress();
              }}
            />
          )}
        </View>
      ),
    });
  }

  return {
    showMessage: (message, action) => appLock.runWhenOpen(() => showToast(message, false, action)),
    showError: (error) => appLock.runWhenOpen(() => showToast(getErrorMessage(error), true)),
  };
}
