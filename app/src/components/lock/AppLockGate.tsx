import { type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useIsCoverEnabled, useLockStatus } from '@/stores/app-lock';
import { useDevice } from '@/stores/device';

import { DeferWhileLocked } from './DeferWhileLocked';
import { LockCover } from './LockCover';

/** Hides `children` behind the cover or the lock. They stay mounted, so they keep their state. */
export function AppLockGate({ children }: { children: ReactNode }) {
  const status = useLockStatus();
  const isLocked = status === 'locked';
  useNativeCover();

  useEffect(() => {
    // The keyboard is drawn above the lock, and would still edit the focused field.
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <>
      <View aria-hidden={isLocked} collapsable={false} className="flex-1">
        <DeferWhileLocked>{children}</DeferWhileLocked>
      </View>
      {status !== 'open' && <CoverLayer isLocked={isLocked} />}
    </>
  );
}

function CoverLayer({ isLocked }: { isLocked: boolean }) {
  // iOS cannot present a Modal while a sheet is presented. This overlay is above both.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <LockCover />
      </FullWindowOverlay>
    );
  }
  // A Modal is above open dialogs and takes the back button, but its window appears a frame late.
  return (
    <>
      <View aria-hidden className="absolute inset-0">
        {isLocked ? <View className="flex-1 bg-background" /> : <LockCover />}
      </View>
      {isLocked && (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          aria-label="Dayleaf is locked"
          onRequestClose={() => BackHandler.exitApp()}
        >
          <LockCover />
        </Modal>
      )}
    </>
  );
}

/** The system can take its snapshot before React has drawn the cover. */
function useNativeCover(): void {
  const { switcherCover, crashReporter } = useDevice();
  const isEnabled = useIsCoverEnabled();
  useEffect(() => {
    if (!isEnabled) return;
    const setEnabled = (value: boolean) =>
      void switcherCover.setEnabled(value).catch((error) => crashReporter.reportError(error));
    setEnabled(true);
    return () => setEnabled(false);
  }, [isEnabled, switcherCover, crashReporter]);
}
