import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { FieldError } from '@/components/forms/FieldError';
import { InlineIcon } from '@/components/Icon';
import { Text } from '@/components/Text';

import type { DraftStatus } from '../../hooks/useCheckInForm';

export function DraftCaption({ status }: { status: DraftStatus }) {
  if (status === 'failed') {
    return <FieldError message="The draft couldn't be saved. Free up some space on this phone." />;
  }
  return (
    <View className="flex-row items-center gap-1.5">
      <InlineIcon icon={Lock} color="muted" size={14} />
      <Text variant="caption" className="shrink">
        Private to your account{status !== 'none' && ' · Draft saved'}
      </Text>
    </View>
  );
}
