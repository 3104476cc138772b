import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';

import { DeviceNotices } from '@/components/account/DeviceNotices';
import { ProtectionRow } from '@/components/account/ProtectionRow';
import { Button } from '@/components/Button';
import { ErrorCard } from '@/components/feedback/ErrorCard';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { RequestDialog } from '@/components/feedback/RequestDialog';
import { useTimestampFormat } from '@/components/hooks/useTimestampFormat';
import { IntroCard } from '@/components/IntroCard';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { StackLayout } from '@/layouts/Stack.layout';
import { toCalendarDate } from '@/lib/time/calendar';
import { formatRelativeDate } from '@/lib/time/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { Schemas } from '@/services/api/types';
import { useDevicesMutation, useSignedInDevices } from '@/stores/account-devices';
import { useToday } from '@/stores/clock';
import { useAccount } from '@/stores/session';

type Device = Schemas['SignedInDevice'];

export function DevicesScreen() {
  const { data: devices, error, refetch } = useSignedInDevices();
  return (
    <StackLayout title="Devices">
      <DeviceNotices showsSignIns={false} />
      {error && <ErrorCard error={error} onRetry={refetch} />}
      {!error && (devices ? <DeviceList devices={devices} /> : <ListSkeleton rowCount={2} />)}
    </StackLayout>
  );
}

function DeviceList({ devices }: { devices: Device[] }) {
  const [deviceToRevoke, setDeviceToRevoke] = useState<Device | null>(null);
  const currentDevice = devices.find((device) => device.is_current);
  const otherDevices = devices.filter((device) => !device.is_current);
  return (
    <>
      {currentDevice && <CurrentDeviceCard device={currentDevice} />}
      <SectionHeader isSmall title="Other phones" />
      <ListGroup>
        {otherDevices.map((device) => (
          <DeviceRow key={device.id} device={device} onSignOut={() => setDeviceToRevoke(device)} />
        ))}
        {otherDevices.length === 0 && (
          <ListRow
            icon={Smartphone}
            color="muted"
            title="No other phones"
            subtitle="We'll tell you in the app when one signs in"
          />
        )}
      </ListGroup>
      <UnknownDeviceHelp />
      {deviceToRevoke && (
        <RevokeDialog device={deviceToRevoke} onClose={() => setDeviceToRevoke(null)} />
      )}
    </>
  );
}

function CurrentDeviceCard({ device }: { device: Device }) {
  const navigation = useAppNavigation();
  const formatTimestamp = useTimestampFormat();
  return (
    <IntroCard
      icon={Smartphone}
      title={`This phone: ${device.device_name}`}
      message={`Signed in: ${formatTimestamp(device.created_at)}`}
    >
      <Button
        isCompact
        variant="secondary"
        label="Sign out this phone"
        onPress={() => navigation.navigate('SignOut', {})}
      />
    </IntroCard>
  );
}

function UnknownDeviceHelp() {
  const { protection } = useAccount();
  return (
    <>
      <SectionHeader isSmall title="Don't recognise one?" />
      <Text variant="caption" className="-mt-2 px-1">
        {protection === 'on'
          ? 'Sign it out, then get a new recovery code so that it stays out.'
          : 'Sign it out, then save a recovery code so that it stays out.'}
      </Text>
      <ListGroup>
        <ProtectionRow />
      </ListGroup>
    </>
  );
}

function DeviceRow({ device, onSignOut }: { device: Device; onSignOut: () => void }) {
  const today = useToday();
  const formatTimestamp = useTimestampFormat();
  const lastUseDate = formatRelativeDate(toCalendarDate(new Date(device.renewed_at)), today);
  return (
    <ListRow
      icon={Smartphone}
      color="movement"
      title={device.device_name}
      subtitle={`Signed in: ${formatTimestamp(device.created_at)}\nLast used: ${lastUseDate}`}
      trailing={
        <Button
          isCompact
          variant="danger-plain"
          label="Sign out"
          accessibilityLabel={`Sign out ${device.device_name}`}
          className="-mx-4"
          onPress={onSignOut}
        />
      }
    />
  );
}

function RevokeDialog({ device, onClose }: { device: Device; onClose: () => void }) {
  const request = useDevicesMutation((api) =>
    api.DELETE('/account/devices/{session_id}', { params: { path: { session_id: device.id } } }),
  );
  return (
    <RequestDialog
      title={`Sign out ${device.device_name}?`}
      message="Your records are removed from it the next time it connects. Entries that it hasn't synced yet will be lost."
      action={{ label: 'Sign it out' }}
      request={request}
      successMessage={`${device.device_name} was signed out`}
      onClose={onClose}
    />
  );
}
