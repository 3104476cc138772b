import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { useAppNavigation } from '@/navigation/hooks';
import { useAccount } from '@/stores/session';

import { Notice } from '../feedback/Notice';
import { DeviceNotices } from './DeviceNotices';

/** Everything about the account that awaits an answer. */
export function AccountNotices() {
  const navigation = useAppNavigation();
  const { protection } = useAccount();
  return (
    <>
      <DeviceNotices />
      {protection === 'choice_required' && (
        <Notice
          icon={ShieldAlert}
          color="mood"
          message="Finish protecting your account."
          onPress={() => navigation.navigate('AccountProtection')}
        />
      )}
    </>
  );
}
