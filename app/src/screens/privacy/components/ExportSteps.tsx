import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { ActivityIndicator } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useColor } from '@/components/theme/colors';
import { formatByteCount } from '@/lib/numbers/format';
import type { ExportProgress } from '@/services/account-data/download-export';

interface ExportStepsProps {
  /** Null until an export starts. */
  progress: ExportProgress | null;
  isComplete: boolean;
  fileName: string;
}

export function ExportSteps({ progress, isComplete, fileName }: ExportStepsProps) {
  const byteCount = progress?.step === 'downloading' ? progress.byteCount : null;
  const hasSynced = byteCount !== null;
  return (
    <ListGroup>
      <StepRow
        icon={RefreshCw}
        title="Sync this phone"
        subtitle="So that your latest entries are in it"
        isRunning={progress?.step === 'syncing'}
        isDone={hasSynced}
      />
      <StepRow
        icon={Download}
        title="Download the file"
        subtitle={byteCount ? `${formatByteCount(byteCount)} received` : 'One ZIP of JSON files'}
        isRunning={hasSynced && !isComplete}
        isDone={isComplete}
      />
      <StepRow
        icon={Share}
        title="Save or send it"
        subtitle={isComplete ? fileName : 'To your files, or to another app'}
        isRunning={false}
        isDone={false}
      />
    </ListGroup>
  );
}

interface StepRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  isRunning: boolean;
  isDone: boolean;
}

function StepRow({ icon, title, subtitle, isRunning, isDone }: StepRowProps) {
  const spinnerColor = useColor('accent');
  return (
    <ListRow
      icon={isDone ? Check : icon}
      color={isDone || isRunning ? 'accent' : 'muted'}
      title={title}
      subtitle={subtitle}
      trailing={isRunning && <ActivityIndicator aria-label={title} color={spinnerColor} />}
    />
  );
}
