import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { ActivityIndicator } from 'react-native';

import { useColor } from '@/components/theme/colors';
import { formatByteCount } from '@/lib/numbers/format';
import type { ExportProgress } from '@/services/account-data/download-export';

import { StepTimeline } from './StepTimeline';

interface ExportStepsProps {
  /** Null until an export starts. */
  progress: ExportProgress | null;
  isComplete: boolean;
  fileName: string;
}

export function ExportSteps({ progress, isComplete, fileName }: ExportStepsProps) {
  const spinnerColor = useColor('accent');
  const byteCount = progress?.step === 'downloading' ? progress.byteCount : null;
  const hasSynced = byteCount !== null;
  const steps = [
    {
      icon: RefreshCw,
      title: 'Sync this phone',
      detail: 'So that your latest entries are in it',
      isRunning: progress?.step === 'syncing',
      isDone: hasSynced,
    },
    {
      icon: Download,
      title: 'Download the file',
      detail: byteCount ? `${formatByteCount(byteCount)} received` : 'One ZIP of JSON files',
      isRunning: hasSynced && !isComplete,
      isDone: isComplete,
    },
    {
      icon: Share,
      title: 'Save or send it',
      detail: isComplete ? fileName : 'To your files, or to another app',
      isRunning: false,
      isDone: false,
    },
  ];
  return (
    <StepTimeline
      steps={steps.map(({ icon, title, detail, isRunning, isDone }) => ({
        icon: isDone ? Check : icon,
        color: isDone || isRunning ? 'accent' : 'muted',
        isSolid: isDone,
        title,
        detail,
        trailing: isRunning && <ActivityIndicator aria-label={title} color={spinnerColor} />,
      }))}
    />
  );
}
