import { Skeleton } from 'heroui-native';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { View } from 'react-native';

import { ErrorCard } from '@/components/feedback/ErrorCard';
import { StateCard } from '@/components/feedback/StateCard';
import { useToasts } from '@/components/feedback/useToasts';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { StackLayout } from '@/layouts/Stack.layout';
import { formatCount } from '@/lib/numbers/format';
import { useRouteParameters } from '@/navigation/hooks';
import { useDevice } from '@/stores/device';

import { useBookingDocument } from './hooks/useBookingDocument';

const TITLES = { receipt: 'Receipt', report: 'Lab report' };

export function BookingDocumentScreen() {
  const [attemptIndex, setAttemptIndex] = useState(0);
  return <DocumentViewer key={attemptIndex} onRetry={() => setAttemptIndex(attemptIndex + 1)} />;
}

function DocumentViewer({ onRetry }: { onRetry: () => void }) {
  const { bookingId, kind, date } = useRouteParameters<'BookingDocument'>();
  const { PdfView } = useDevice();
  const { showError } = useToasts();
  const state = useBookingDocument(bookingId, kind, date);
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [isUnreadable, setIsUnreadable] = useState(false);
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
  if (isUnreadable) {
    return (
      <StackLayout title={title}>
        <StateCard
          icon={Share}
          color="muted"
          title="This file can't be shown here"
          message="Another app on your phone may be able to open it."
          action={{ label: 'Open in another app', onPress: shareFile }}
          secondaryAction={{ label: 'Try again', onPress: onRetry }}
        />
      </StackLayout>
    );
  }
  return (
    <StackLayout
      title={title}
      isScrollable={false}
      action={<IconButton icon={Share} label="Share" isDisabled={!file} onPress={shareFile} />}
      footer={
        <Text variant="caption" className="text-center">
          {pageCount === null ? 'Opening' : formatCount(pageCount, 'page')} · Not kept on this phone
        </Text>
      }
    >
      <View className="mx-2 flex-1 overflow-hidden rounded-2xl bg-inset p-2">
        {file && (
          <PdfView uri={file.uri} onLoad={setPageCount} onError={() => setIsUnreadable(true)} />
        )}
        {pageCount === null && (
          <View accessible role="progressbar" aria-label="Loading" className="absolute inset-0">
            <Skeleton variant="pulse" className="flex-1" />
          </View>
        )}
      </View>
    </StackLayout>
  );
}
