import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import FileCheck from 'lucide-react-native/icons/file-check';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';

import { Button } from '@/components/Button';
import { useDoubleTapGuard } from '@/components/DoubleTapGuard';
import { Notice } from '@/components/feedback/Notice';
import { RequestError } from '@/components/feedback/RequestError';
import { IntroCard } from '@/components/IntroCard';
import { StackLayout } from '@/layouts/Stack.layout';
import { formatCount } from '@/lib/numbers/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useSyncStatus } from '@/stores/sync';

import { ExportSteps } from './components/ExportSteps';
import { useExport } from './hooks/useExport';

export function ExportScreen() {
  const navigation = useAppNavigation();
  const { rejectedCount } = useSyncStatus();
  const { status, error, progress, fileName, startExport, cancelExport, shareAgain } = useExport();
  useDoubleTapGuard(status);
  const isComplete = status === 'success';
  const footerByStatus = {
    idle: <Button icon={Download} label="Export my data" onPress={startExport} />,
    pending: <Button variant="secondary" label="Cancel" onPress={cancelExport} />,
    error: <Button label="Try again" onPress={startExport} />,
    success: <Button icon={Share} label="Share again" onPress={shareAgain} />,
  };
  return (
    <StackLayout title="Export data" footer={footerByStatus[status]}>
      {isComplete ? (
        <IntroCard
          icon={FileCheck}
          title="Your export is ready"
          message="Dayleaf removes its own copy of the file the next time it starts."
        />
      ) : (
        <IntroCard
          icon={Download}
          color="mood"
          title="Take everything with you"
          message="All that your account holds, in an open format that other tools can read."
        />
      )}
      <RequestError error={error} />
      <ExportSteps
        progress={status === 'pending' || isComplete ? progress : null}
        isComplete={isComplete}
        fileName={fileName}
      />
      {rejectedCount > 0 && (
        <Notice
          icon={CircleAlert}
          color="danger"
          message={`${formatCount(rejectedCount, "change that couldn't sync is", "changes that couldn't sync are")} not in the export.`}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      )}
      <Notice
        icon={LockOpen}
        message="The file isn't encrypted. Anyone who has it can read it, so choose where it goes with care."
      />
    </StackLayout>
  );
}
