import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { ErrorCard } from '@/components/feedback/ErrorCard';
import { StateCard } from '@/components/feedback/StateCard';
import { useToasts } from '@/components/feedback/useToasts';
import { IconButton } from '@/components/IconButton';
import { StackLayout } from '@/layouts/Stack.layout';
import { useRouteParameters } from '@/navigation/hooks';

import { PdfLayout } from './components/PdfLayout';
import { useBookingDocument } from './hooks/useBookingDocument';

const TITLES = { receipt: 'Receipt', report: 'Lab report' };

export function BookingDocumentScreen() {
  const [attemptIndex, setAttemptIndex] = useState(0);
  return <DocumentViewer key={attemptIndex} onRetry={() => setAttemptIndex(attemptIndex + 1)} />;
}

function DocumentViewer({ onRetry }: { onRetry: () => void }) {
  const { bookingId, kind, date } = useRouteParameters<'BookingDocument'>();
  const { showError } = useToasts();
  const state = useBookingDocument(bookingId, kind, date);
  const title = TITLES[kind];
  const file = state.status === 'ready' ? state.file : null;
  const shareFile = () => void file?.share().catch(showError);

  if (state.status === 'failed') {
    return (
      <StackLayout title={title}>
        <ErrorCard error={state.error} onRetry={onRetry} />
      </StackLayout>
    );
  }
  return (
    <PdfLayout
      title={title}
      uri={file?.uri}
      note="Not kept on this phone"
      action={<IconButton icon={Share} label="Share" isDisabled={!file} onPress={shareFile} />}
      fallback={
        <StateCard
          icon={Share}
          color="muted"
          title="This file can't be shown here"
          message="Another app on your phone may be able to open it."
          action={{ label: 'Open in another app', onPress: shareFile }}
          secondaryAction={{ label: 'Try again', onPress: onRetry }}
        />
      }
    />
  );
}
