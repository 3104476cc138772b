import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { ErrorCard } from '@/components/feedback/ErrorCard';
import { StateCard } from '@/components/feedback/StateCard';
import { useToasts } from '@/components/feedback/useToasts';
import { IconButton } from '@/components/IconButton';
import { StackLayout } from '@/layouts/Stack.layout';

import { useBookingDocument } from '../hooks/useBookingDocument';
import { PdfLayout } from './PdfLayout';

interface RemotePdfLayoutProps {
  title: string;
  /** The API path that returns the PDF. */
  path: string;
  fileName: string;
  note: string;
  canShare: boolean;
}

/** A screen that downloads a PDF, shows it, and deletes it on closing. */
export function RemotePdfLayout(props: RemotePdfLayoutProps) {
  const [attemptIndex, setAttemptIndex] = useState(0);
  return (
    <DocumentViewer
      {...props}
      key={attemptIndex}
      onRetry={() => setAttemptIndex(attemptIndex + 1)}
    />
  );
}

function DocumentViewer({
  title,
  path,
  fileName,
  note,
  canShare,
  onRetry,
}: RemotePdfLayoutProps & { onRetry: () => void }) {
  const { showError } = useToasts();
  const state = useBookingDocument(path, fileName);
  const file = state.status === 'ready' ? state.file : null;
  const shareFile = () => void file?.share().catch(showError);

  if (state.status === 'failed') {
    return (
      <StackLayout title={title}>
        <ErrorCard error={state.error} onRetry={onRetry} />
      </StackLayout>
    );
  }
  const retryAction = { label: 'Try again', onPress: onRetry };
  const fallbackProps = canShare
    ? {
        message: 'Another app on your phone may be able to open it.',
        action: { label: 'Open in another app', onPress: shareFile },
        secondaryAction: retryAction,
      }
    : { message: 'It may be damaged. Try again, or replace it.', action: retryAction };
  return (
    <PdfLayout
      title={title}
      uri={file?.uri}
      note={note}
      action={
        canShare && <IconButton icon={Share} label="Share" isDisabled={!file} onPress={shareFile} />
      }
      fallback={
        <StateCard
          icon={FileX}
          color="muted"
          title="This file can't be shown here"
          {...fallbackProps}
        />
      }
    />
  );
}
