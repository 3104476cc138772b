import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastProps {
  message: string;
  isError: boolean;
  action?: ToastAction;
}

/** Drawn in inverse colours, so that it is not taken for one of the cards beneath it. */
export function Toast({ message, isError, action }: ToastProps) {
  return (
    <View className="absolute inset-x-0 bottom-0 min-h-14 flex-row items-center gap-3 rounded-3xl bg-foreground px-4 py-1.5">
      <Icon
        icon={isError ? CircleAlert : CircleCheck}
        color={isError ? 'danger-inverse' : 'accent-inverse'}
      />
      <Text className="flex-1 py-1.5 font-medium text-background">{message}</Text>
      {action && <Button {...action} isCompact variant="inverse-plain" className="-mr-3" />}
    </View>
  );
}
