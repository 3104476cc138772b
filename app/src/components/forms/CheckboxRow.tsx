import { cn } from 'heroui-native';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ label, isChecked, onChange }: CheckboxRowProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="min-h-11 flex-row items-center gap-3"
    >
      <View
        className={cn(
          'size-7 items-center justify-center rounded-lg border-2',
          isChecked ? 'border-accent bg-accent' : 'border-muted',
        )}
      >
        {isChecked && <Icon icon={Check} color="accent-foreground" size={18} />}
      </View>
      <Text className="flex-1 font-medium">{label}</Text>
    </Touchable>
  );
}
