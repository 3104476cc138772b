import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { InlineIcon } from '../Icon';
import { Text } from '../Text';

/** Renders nothing without a `message`. */
export function FieldError({ message }: { message?: string | null }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View role="alert" className="flex-row gap-1.5 px-1">
      <View className="pt-px">
        <InlineIcon icon={CircleAlert} color="danger" size={16} />
      </View>
      <Text variant="caption" className="flex-1 text-danger">
        {message}
      </Text>
    </View>
  );
}
