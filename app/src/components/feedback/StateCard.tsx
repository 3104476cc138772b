import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Button, type ButtonProps } from '../Button';
import { Card } from '../Card';
import { IconBadge } from '../IconBadge';
import { Text } from '../Text';
import type { ColorName } from '../theme/colors';

interface StateCardProps {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** An empty, denied, failed or finished state, with what to do next. */
export function StateCard({
  icon,
  color = 'accent',
  title,
  message,
  action,
  secondaryAction,
}: StateCardProps) {
  return (
    <Card glow={{ color, origin: 'top' }} className="gap-4 pt-6">
      <View className="items-center gap-1.5 pb-1">
        <IconBadge icon={icon} color={color} size={64} isSolid />
        <Text variant="section" role="heading" className="mt-2 self-stretch text-center">
          {title}
        </Text>
        <Text className="self-stretch text-center text-muted">{message}</Text>
      </View>
      {action && (
        <View className="gap-1">
          <Button {...action} />
          {secondaryAction && <Button variant="plain" {...secondaryAction} />}
        </View>
      )}
    </Card>
  );
}
