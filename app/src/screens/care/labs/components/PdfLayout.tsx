import { Skeleton } from 'heroui-native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { StackLayout } from '@/layouts/Stack.layout';
import { formatCount } from '@/lib/numbers/format';
import { useDevice } from '@/stores/device';

interface PdfLayoutProps {
  title: string;
  /** Undefined while the file is downloading. */
  uri: string | undefined;
  /** Follows the page count. */
  note: string;
  action?: ReactNode;
  /** Replaces the pages of a file that cannot be shown. */
  fallback: ReactNode;
}

/** A screen that shows a local PDF. */
export function PdfLayout({ title, uri, note, action, fallback }: PdfLayoutProps) {
  const { PdfView } = useDevice();
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [isUnreadable, setIsUnreadable] = useState(false);
  if (isUnreadable) return <StackLayout title={title}>{fallback}</StackLayout>;
  return (
    <StackLayout
      title={title}
      isScrollable={false}
      action={action}
      footer={
        <Text variant="caption" className="text-center">
          {pageCount === null ? 'Opening' : formatCount(pageCount, 'page')} · {note}
        </Text>
      }
    >
      <View className="mx-2 flex-1 overflow-hidden rounded-2xl bg-inset p-2">
        {uri && <PdfView uri={uri} onLoad={setPageCount} onError={() => setIsUnreadable(true)} />}
        {pageCount === null && (
          <View accessible role="progressbar" aria-label="Loading" className="absolute inset-0">
            <Skeleton variant="pulse" className="flex-1" />
          </View>
        )}
      </View>
    </StackLayout>
  );
}
