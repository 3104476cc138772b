import { View } from 'react-native';

import { Text } from '@/components/Text';

import type { RunReadout } from '../hooks/useRunReadout';

export function RunStatusLabel({ status }: { status: RunReadout['status'] }) {
  return (
    <View role="status" className="-mb-3 self-center rounded-full bg-movement px-3.5 py-1">
      <Text className="font-semibold text-sm text-accent-foreground">
        {status === 'auto-paused' ? 'Auto-paused' : 'Paused'}
      </Text>
    </View>
  );
}
