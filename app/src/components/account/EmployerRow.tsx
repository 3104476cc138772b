import Building from 'lucide-react-native/icons/building-2';

import { useAppNavigation } from '@/navigation/hooks';
import { useAccount } from '@/stores/session';

import { ListRow } from '../ListRow';

export function EmployerRow() {
  const navigation = useAppNavigation();
  const { employer_name: employerName } = useAccount();
  return (
    <ListRow
      icon={Building}
      color="medications"
      title="Employer"
      subtitle={employerName ? `Provided by ${employerName}` : 'Add an employer code'}
      onPress={() => navigation.navigate('Employer')}
    />
  );
}
