import Building from 'lucide-react-native/icons/building-2';
import Mail from 'lucide-react-native/icons/mail';

import { ProtectionRow } from '@/components/account/ProtectionRow';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useAppNavigation } from '@/navigation/hooks';
import { useAccount } from '@/stores/session';

export function AccountRows() {
  const navigation = useAppNavigation();
  const { role, employer_name: employerName } = useAccount();
  return (
    <ListGroup>
      {role === 'member' && (
        <ListRow
          icon={Building}
          color="medications"
          title="Employer"
          subtitle={employerName ? `Provided by ${employerName}` : 'Add an employer code'}
          onPress={() => navigation.navigate('Employer')}
        />
      )}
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
