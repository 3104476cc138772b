import FolderOpen from 'lucide-react-native/icons/folder-open';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Watch from 'lucide-react-native/icons/watch';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

export function ImportSteps() {
  return (
    <ListGroup>
      <ListRow
        icon={Watch}
        color="movement"
        title="Export it as GPX"
        subtitle="Open the activity in your other app or on its website, and look for Export"
      />
      <ListRow
        icon={FolderOpen}
        color="movement"
        title="Save it to this phone"
        subtitle="Unpack a ZIP file first. FIT and TCX files can’t be read"
      />
      <ListRow
        icon={ScanEye}
        color="movement"
        title="Check the route"
        subtitle="The file is read on this phone, and nothing is saved until you have seen it"
      />
    </ListGroup>
  );
}
