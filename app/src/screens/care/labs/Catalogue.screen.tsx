import { FlashList } from '@shopify/flash-list';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorCard } from '@/components/feedback/ErrorCard';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { StateCard } from '@/components/feedback/StateCard';
import { TextField } from '@/components/forms/TextField';
import { Headline } from '@/components/Headline';
import { useIsLargeText } from '@/components/hooks/useIsLargeText';
import { ListGroup } from '@/components/ListGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { groupByCategory, searchTests } from '@/lib/labs/catalogue';
import { formatTestNames } from '@/lib/labs/labels';
import type { CatalogueTest } from '@/lib/labs/types';
import { formatCount } from '@/lib/numbers/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useCatalogue, useLabOverview } from '@/stores/lab';

import { FlowLayout } from './components/FlowLayout';
import { TestRow } from './components/TestRow';
import { useTestSelection } from './hooks/useTestSelection';

const HEADLINE = <Headline title="Choose tests" subtitle="One visit covers all of them." />;

export function CatalogueScreen() {
  const overview = useLabOverview();
  const catalogue = useCatalogue();
  const error = overview.error ?? catalogue.error;
  if (!error && catalogue.data && overview.data?.is_booking_available) {
    return <CatalogueList tests={catalogue.data} />;
  }
  return (
    <FlowLayout step="tests">
      {HEADLINE}
      {error ? (
        <ErrorCard
          error={error}
          onRetry={() => Promise.all([overview.refetch(), catalogue.refetch()])}
        />
      ) : overview.data?.is_booking_available === false ? (
        <StateCard
          icon={CalendarOff}
          color="muted"
          title="Booking isn't available"
          message="The lab isn't taking bookings right now. Any that you have made still stand."
        />
      ) : (
        <ListSkeleton rowCount={6} />
      )}
    </FlowLayout>
  );
}

function CatalogueList({ tests }: { tests: CatalogueTest[] }) {
  const navigation = useAppNavigation();
  const selection = useTestSelection();
  const isLargeText = useIsLargeText();
  const [query, setQuery] = useState('');
  return (
    <FlowLayout
      step="tests"
      isScrollable={false}
      footer={
        selection.totalLabel && (
          <View className="flex-row items-center gap-3 pl-1">
            <View aria-live="polite" className="flex-1">
              <Text variant="section" className="tabular-nums">
                {selection.totalLabel}
              </Text>
              <Text variant="caption" numberOfLines={1}>
                {isLargeText
                  ? formatCount(selection.tests.length, 'test')
                  : formatTestNames(selection.tests)}
              </Text>
            </View>
            <Button
              label="Continue"
              className="min-w-36"
              onPress={() => navigation.navigate('BookingContact')}
            />
          </View>
        )
      }
    >
      <FlashList
        data={groupByCategory(searchTests(tests, query))}
        keyExtractor={([category]) => category}
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-2">
            {HEADLINE}
            <TextField
              isLabelHidden
              label="Search tests"
              placeholder="Test or marker"
              icon={Search}
              autoCorrect={false}
              returnKeyType="search"
              clearButtonMode="while-editing"
              value={query}
              onChangeText={setQuery}
            />
          </View>
        }
        ListEmptyComponent={
          <View className="px-4 pt-1">
            <StateCard
              icon={SearchX}
              color="calm"
              title="No test matches"
              message="Try a shorter word, or something that the test measures."
              action={{
                label: 'Show all tests',
                variant: 'secondary',
                onPress: () => setQuery(''),
              }}
            />
          </View>
        }
        ListFooterComponent={<View className="pb-safe-offset-2" />}
        renderItem={({ item: [category, categoryTests] }) => (
          <View className="gap-2 px-4 pb-2">
            <SectionHeader isSmall title={category} />
            <ListGroup>
              {categoryTests.map((test) => (
                <TestRow key={test.id} test={test} selection={selection} />
              ))}
            </ListGroup>
          </View>
        )}
      />
    </FlowLayout>
  );
}
