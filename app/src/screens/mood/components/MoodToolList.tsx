import FileUp from 'lucide-react-native/icons/file-up';
import Tags from 'lucide-react-native/icons/tags';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useAppNavigation } from '@/navigation/hooks';

export function MoodToolList() {
  const navigation = useAppNavigation();
  return (
    <ListGroup>
      <ListRow
        icon={Tags}
        color="mood"
        title="Edit tags"
        subtitle="Add, rename, reorder and archive"
        onPress={() => navigation.navigate('MoodTags')}
      />
      <ListRow
        icon={FileUp}
        color="mood"
        title="Import from Daylio"
        subtitle="Bring your history along"
        onPress={() => navigation.navigate('DaylioImport')}
      />
    </ListGroup>
  );
}
