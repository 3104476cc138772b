import { useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import Bug from 'lucide-react-native/icons/bug';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { View } from 'react-native';

import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { useTryWrite } from '@/components/hooks/useTryWrite';
import { ListGroup } from '@/components/ListGroup';
import { formatCount } from '@/lib/numbers/format';
import { COVER_ENABLED, LOCK_TIMEOUT_MS } from '@/services/app-lock/settings';
import { useAppLock, useIsCoverEnabled } from '@/stores/app-lock';
import { useCrashReportSetting } from '@/stores/crash-reports';
import { useDevice } from '@/stores/device';
import { useAccountValue, useAccountValueStore } from '@/stores/values';

const DEFAULT_TIMEOUT_MS = millisecondsInMinute;
const TIMEOUT_OPTIONS = [
  { value: 0, label: 'At once' },
  ...[1, 5, 15].map((minutes) => ({
    value: minutes * millisecondsInMinute,
    label: `${minutes} min`,
  })),
];

export function PhoneSettings() {
  const { crashReporter } = useDevice();
  return (
    <ListGroup>
      <AppLockSetting />
      <CoverSetting />
      {crashReporter.isConfigured && <CrashReportSetting />}
    </ListGroup>
  );
}

function describeLock(timeoutMs: number | null, hasPasscode: boolean): string {
  if (timeoutMs === null) return 'Face, fingerprint or passcode';
  if (!hasPasscode) return 'Paused until this phone has a passcode';
  if (timeoutMs === 0) return 'As soon as you leave';
  return `After ${formatCount(timeoutMs / millisecondsInMinute, 'minute')} away`;
}

function AppLockSetting() {
  const appLock = useAppLock();
  const { authenticator } = useDevice();
  const values = useAccountValueStore();
  const timeoutMs = useAccountValue(LOCK_TIMEOUT_MS);
  const tryWrite = useTryWrite();
  const [needsPasscode, setNeedsPasscode] = useState(false);
  // A query, because queries reload on the return from the system settings.
  const { data: hasPasscode = true } = useQuery({
    queryKey: ['has-passcode'],
    queryFn: () => authenticator.isAvailable(),
  });
  const saveTimeout = (value: number) => tryWrite(() => values.set(LOCK_TIMEOUT_MS, value));

  async function changeLock(isOn: boolean) {
    const result = await appLock.authenticate(isOn ? 'Turn on app lock' : 'Turn off app lock');
    if (result === 'failed') return;
    if (!isOn) tryWrite(() => values.remove(LOCK_TIMEOUT_MS));
    else if (result === 'unavailable') setNeedsPasscode(true);
    else saveTimeout(DEFAULT_TIMEOUT_MS);
  }

  return (
    <>
      <SwitchRow
        icon={Lock}
        color="medications"
        title="App lock"
        subtitle={describeLock(timeoutMs, hasPasscode)}
        isOn={timeoutMs !== null}
        onChange={(isOn) => void changeLock(isOn)}
      />
      {timeoutMs !== null && hasPasscode && (
        <View className="pb-3">
          <SegmentedControl
            label="Lock after"
            options={TIMEOUT_OPTIONS}
            value={timeoutMs}
            onChange={saveTimeout}
          />
        </View>
      )}
      <ConfirmDialog
        isOpen={needsPasscode}
        title="Set a passcode first"
        message="App lock uses your phone's own screen lock. Set one in your phone's settings, then come back."
        cancelLabel="OK"
        onCancel={() => setNeedsPasscode(false)}
      />
    </>
  );
}

function CoverSetting() {
  const { blocksScreenshots } = useDevice().switcherCover;
  const values = useAccountValueStore();
  const isLockOn = useAccountValue(LOCK_TIMEOUT_MS) !== null;
  const isEnabled = useIsCoverEnabled();
  const tryWrite = useTryWrite();
  const description = isLockOn ? 'Always on with app lock' : 'Covers the screen when you leave';
  return (
    <SwitchRow
      icon={EyeOff}
      color="calm"
      title="Hide in app switcher"
      subtitle={blocksScreenshots ? `${description}, and blocks screenshots` : description}
      isOn={isEnabled}
      isDisabled={isLockOn}
      onChange={(isOn) => tryWrite(() => values.set(COVER_ENABLED, isOn))}
    />
  );
}

function CrashReportSetting() {
  const { isEnabled, setEnabled } = useCrashReportSetting();
  const tryWrite = useTryWrite();
  return (
    <SwitchRow
      icon={Bug}
      color="sleep"
      title="Send crash reports"
      subtitle="What broke, never what you log"
      isOn={isEnabled}
      onChange={(isOn) => tryWrite(() => setEnabled(isOn))}
    />
  );
}
