import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { ScopedTheme, useUniwind } from 'uniwind';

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

/** Drawn in the opposite theme, so that it is not taken for one of the cards beneath it. */
export function Toast({ message, isError, action }: ToastProps) {
  const { theme } = useUniwind();
  return (
    <ScopedTheme theme={theme === 'dark' ? 'light' : 'dark'}>
      <View className="absolute inset-x-0 bottom-0 min-h-14 flex-row items-center gap-3 rounded-3xl bg-inset px-4 py-1.5">
        <Icon icon={isError ? CircleAlert : CircleCheck} color={isError ? 'danger' : 'accent'} />
        <Text className="flex-1 py-1.5 font-medium">{message}</Text>
        {action && <Button {...action} isCompact variant="plain" className="-mr-3" />}
      </View>
    </ScopedTheme>
  );
}
