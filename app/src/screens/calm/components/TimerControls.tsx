import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';

import type { SessionTimer } from '../hooks/useSessionTimer';

export function TimerControls({ timer }: { timer: SessionTimer }) {
  const isPaused = timer.status === 'paused';
  return (
    <View className="items-center gap-2">
      <IconButton
        icon={isPaused ? Play : Pause}
        label={isPaused ? 'Resume' : 'Pause'}
        iconSize={28}
        className="size-18"
        onPress={timer.togglePause}
      />
      <Button isCompact variant="plain" label="End early" onPress={timer.finish} />
    </View>
  );
}
