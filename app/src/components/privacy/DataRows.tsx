import Download from 'lucide-react-native/icons/download';
import Eraser from 'lucide-react-native/icons/eraser';
import Trash from 'lucide-react-native/icons/trash-2';

import { useAppNavigation } from '@/navigation/hooks';
import { useAccount } from '@/stores/session';

import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

/** The ways to take data out or remove it. An administrator removes a staff account. */
export function DataRows() {
  const navigation = useAppNavigation();
  const isMember = useAccount().role === 'member';
  return (
    <ListGroup>
      <ListRow
        icon={Download}
        color="mood"
        title="Export data"
        subtitle="Everything, as a ZIP file"
        onPress={() => navigation.navigate('Export')}
      />
      {isMember && (
        <ListRow
          icon={Eraser}
          color="vitals"
          title="Erase records"
          subtitle="Clear one thing you track"
          onPress={() => navigation.navigate('EraseRecords')}
        />
      )}
      {isMember && (
        <ListRow
          icon={Trash}
          color="danger"
          title="Delete account"
          subtitle="With 14 days to change your mind"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      )}
    </ListGroup>
  );
}
