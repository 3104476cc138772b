import { FlashList } from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { View } from 'react-native';

import { ErrorCard } from '@/components/feedback/ErrorCard';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { Notice } from '@/components/feedback/Notice';
import { StateCard } from '@/components/feedback/StateCard';
import { useTimestampFormat } from '@/components/hooks/useTimestampFormat';
import { IntroCard } from '@/components/IntroCard';
import { ListGroupItem } from '@/components/ListGroupItem';
import { ListRow } from '@/components/ListRow';
import { StackLayout } from '@/layouts/Stack.layout';

import { type AccessRecord, describeAccess } from './describe-access';
import { useAccessRecords } from './hooks/useAccessRecords';

const TITLE = 'Access history';

const STYLE_BY_RESOURCE = {
  booking: { icon: FlaskConical, color: 'calm' },
  report: { icon: FileText, color: 'nutrition' },
  consultation: { icon: Stethoscope, color: 'sleep' },
} as const;

export function AccessHistoryScreen() {
  const query = useAccessRecords();
  const { data: records, error } = query;
  const refetchHistory = () => void query.refetch();
  const loadNextPage = () => void query.fetchNextPage({ cancelRefetch: false });

  if (!records?.length) {
    return (
      <StackLayout title={TITLE}>
        {query.isPending && <ListSkeleton rowCount={5} />}
        {query.isError && <ErrorCard error={error} onRetry={refetchHistory} />}
        {query.isSuccess && (
          <StateCard
            icon={ShieldCheck}
            title="No staff have opened anything"
            message="If lab staff or a professional ever open or change something of yours, you'll see who and when here."
          />
        )}
      </StackLayout>
    );
  }

  return (
    <StackLayout title={TITLE} isScrollable={false}>
      <FlashList
        data={records}
        tabIndex={0}
        showsVerticalScrollIndicator={false}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === records.length - 1}>
            <AccessRow record={item} />
          </ListGroupItem>
        )}
        onEndReached={() => query.hasNextPage && loadNextPage()}
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-3">
            <IntroCard
              icon={Eye}
              color="nutrition"
              title="Every time staff looked"
              message="Staff can't edit or remove a line of this list."
            />
            {query.isRefetchError && (
              <Notice
                icon={CloudOff}
                message="This list may be out of date. Tap to try again."
                onPress={refetchHistory}
              />
            )}
          </View>
        }
        ListFooterComponent={
          <View className="px-4 pt-3 pb-safe-offset-4">
            {query.isFetchingNextPage && <ListSkeleton rowCount={2} />}
            {query.isFetchNextPageError && <ErrorCard error={error} onRetry={loadNextPage} />}
          </View>
        }
      />
    </StackLayout>
  );
}

function AccessRow({ record }: { record: AccessRecord }) {
  const formatTimestamp = useTimestampFormat();
  return (
    <ListRow
      {...STYLE_BY_RESOURCE[record.resource]}
      title={describeAccess(record)}
      subtitle={`${record.staff_name} · ${formatTimestamp(record.accessed_at)}`}
    />
  );
}
