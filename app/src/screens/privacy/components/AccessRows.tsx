import Eye from 'lucide-react-native/icons/eye';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { EmployerRow } from '@/components/account/EmployerRow';
import { ProtectionRow } from '@/components/account/ProtectionRow';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useAppNavigation } from '@/navigation/hooks';
import { useSignedInDevices } from '@/stores/account-devices';
import { useAccount } from '@/stores/session';

import { describeAccess } from '../describe-access';
import { useAccessRecords } from '../hooks/useAccessRecords';

export function AccessRows() {
  const navigation = useAppNavigation();
  const isMember = useAccount().role === 'member';
  const devices = useSignedInDevices().data;
  return (
    <ListGroup>
      {isMember && <AccessHistoryRow />}
      <ListRow
        icon={Smartphone}
        color="movement"
        title="Devices"
        subtitle={devices ? `${devices.length} signed in` : "Where you're signed in"}
        onPress={() => navigation.navigate('Devices')}
      />
      <ProtectionRow />
      {isMember && <EmployerRow />}
    </ListGroup>
  );
}

function AccessHistoryRow() {
  const navigation = useAppNavigation();
  const records = useAccessRecords().data;
  const latestRecord = records?.[0];
  const emptySubtitle = records ? 'No staff have opened anything' : 'When staff opened anything';
  return (
    <ListRow
      icon={Eye}
      color="nutrition"
      title="Access history"
      subtitle={latestRecord ? describeAccess(latestRecord) : emptySubtitle}
      onPress={() => navigation.navigate('AccessHistory')}
    />
  );
}
