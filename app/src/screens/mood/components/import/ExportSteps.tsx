import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Share from 'lucide-react-native/icons/share';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

const STEPS = [
  { icon: Share, title: 'Export from Daylio', subtitle: 'Open More, then Export Entries' },
  { icon: FileSpreadsheet, title: 'Choose CSV', subtitle: 'Save the file to this phone' },
  { icon: ScanEye, title: 'Check the preview', subtitle: 'Nothing is added until you say so' },
];

export function ExportSteps() {
  return (
    <ListGroup>
      {STEPS.map((step) => (
        <ListRow key={step.title} color="mood" {...step} />
      ))}
    </ListGroup>
  );
}
