import Mail from 'lucide-react-native/icons/mail';

import { EmployerRow } from '@/components/account/EmployerRow';
import { ProtectionRow } from '@/components/account/ProtectionRow';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useAppNavigation } from '@/navigation/hooks';
import { useAccount } from '@/stores/session';

export function AccountRows() {
  const navigation = useAppNavigation();
  const { role } = useAccount();
  return (
    <ListGroup>
      {role === 'member' && <EmployerRow />}
      <ListRow
        icon={Mail}
        color="nutrition"
        title="E-mail address"
        subtitle="Change where sign-in links go"
        onPress={() => navigation.navigate('ChangeEmail', {})}
      />
      <ProtectionRow />
    </ListGroup>
  );
}
