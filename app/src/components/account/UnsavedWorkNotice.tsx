import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';

import { Notice } from '../feedback/Notice';
import { InlineIcon } from '../Icon';
import { Text } from '../Text';
import type { UnsavedWorkStatus } from './useUnsavedWork';

export function UnsavedWorkNotice({ warnings, isSyncing }: UnsavedWorkStatus) {
  return (
    <>
      {isSyncing && <Notice icon={RefreshCw} message="Syncing your latest changes first…" />}
      {warnings.length > 0 && (
        <View role="status" className="gap-2.5 rounded-2xl bg-inset p-3.5">
          <Text variant="label" className="text-danger">
            Only on this phone
          </Text>
          {warnings.map(({ icon, message }) => (
            <View key={message} className="flex-row items-center gap-2.5">
              <InlineIcon icon={icon} color="danger" size={18} />
              <Text className="flex-1 text-sm">{message}</Text>
            </View>
          ))}
        </View>
      )}
    </>
  );
}
