import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { useAppNavigation } from '@/navigation/hooks';
import { useAccount } from '@/stores/session';

import { ListRow } from '../ListRow';

const SUBTITLES = {
  off: 'Off: your e-mail is enough to sign in',
  choice_required: 'Waiting for your choice',
  on: 'On, with a recovery code',
};

export function ProtectionRow() {
  const navigation = useAppNavigation();
  const { protection } = useAccount();
  return (
    <ListRow
      icon={ShieldCheck}
      color={protection === 'choice_required' ? 'mood' : 'accent'}
      title="Sign-in protection"
      subtitle={SUBTITLES[protection]}
      onPress={() => navigation.navigate('AccountProtection')}
    />
  );
}
