import Building from 'lucide-react-native/icons/building-2';
import Download from 'lucide-react-native/icons/download';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

export function PrivacyPromises() {
  return (
    <ListGroup>
      <ListRow
        icon={ShieldCheck}
        title="Your records stay with you"
        subtitle="Never sold or used for advertising"
      />
      <ListRow
        icon={Building}
        color="medications"
        title="No employer sees them"
        subtitle="Even one who pays for Dayleaf"
      />
      <ListRow
        icon={Download}
        color="mood"
        title="You can take them with you"
        subtitle="Export everything at any time"
      />
    </ListGroup>
  );
}
