import Bell from 'lucide-react-native/icons/bell';

import { ListRow } from '@/components/ListRow';
import { useAppNavigation } from '@/navigation/hooks';

export function RemindersRow() {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={Bell}
      color="medications"
      title="Reminders"
      subtitle="What reminds you, and quiet hours"
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
