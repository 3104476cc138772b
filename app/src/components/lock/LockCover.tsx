import LockOpen from 'lucide-react-native/icons/lock-open';
import { View } from 'react-native';

import { useAppLock, useLockStatus } from '@/stores/app-lock';

import { AppMark } from '../brand/AppMark';
import { Button } from '../Button';
import { Glow } from '../Glow';
import { Text } from '../Text';

/** An opaque view that fills its parent. While the app is locked it offers to unlock. */
export function LockCover() {
  const appLock = useAppLock();
  const isLocked = useLockStatus() === 'locked';
  return (
    <View className="absolute inset-0 bg-background px-4 pt-safe pb-safe-offset-4">
      <View className="flex-1 items-center justify-center gap-1.5">
        <View className="size-56 items-center justify-center">
          <Glow color="accent" origin="center" />
          <AppMark size={88} />
        </View>
        <Text variant="figure" role="heading" className="-mt-10 text-center">
          {isLocked ? 'Dayleaf is locked' : 'Dayleaf'}
        </Text>
        <Text className="text-center text-muted">
          {isLocked ? 'Use your face, fingerprint or passcode.' : 'Your records stay with you.'}
        </Text>
      </View>
      <View className="min-h-13">
        {isLocked && (
          <Button icon={LockOpen} label="Unlock" onPress={() => void appLock.unlock()} />
        )}
      </View>
    </View>
  );
}
