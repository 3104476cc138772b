import { cn } from 'heroui-native';
import { Pressable, type PressableProps } from 'react-native';

/** A pressable area with press feedback. Its role is button unless `role` is given. */
export function Touchable({ className, ...props }: PressableProps) {
  return (
    <Pressable
      role="button"
      className={cn('active:opacity-60', props.disabled && 'opacity-40', className)}
      {...props}
    />
  );
}
