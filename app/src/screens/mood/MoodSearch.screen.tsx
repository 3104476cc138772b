import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';

import { StateCard } from '@/components/feedback/StateCard';
import { TextField } from '@/components/forms/TextField';
import { Text } from '@/components/Text';
import { StackLayout } from '@/layouts/Stack.layout';
import { searchMoodEntries } from '@/lib/mood/search';
import { formatCount } from '@/lib/numbers/format';
import { usePreloadRecords, useRecordSelector } from '@/stores/records';

import { SearchFilters, type SearchFilterValues } from './components/history/SearchFilters';
import { Timeline } from './components/history/Timeline';
import { useMoodTags } from './hooks/useMoodTags';
import { toMoodEntries } from './mood-entries';

interface SearchValues extends SearchFilterValues {
  query: string;
}

const EMPTY_SEARCH: SearchValues = { query: '', scores: [], tags: [] };

export function MoodSearchScreen() {
  const [search, setSearch] = useState(EMPTY_SEARCH);
  const deferredSearch = useDeferredValue(search);
  const { query, scores, tags } = deferredSearch;
  const hasCriteria = query.trim() !== '' || scores.length > 0 || tags.length > 0;
  usePreloadRecords('mood_entry');
  const records = useRecordSelector((store) => (hasCriteria ? store.listAll('mood_entry') : null));
  const entries = useMemo(() => records && toMoodEntries(records), [records]);
  const { getTag } = useMoodTags();
  const results = useMemo(() => {
    if (!entries) return null;
    return searchMoodEntries(entries, { ...deferredSearch, getTagName: (key) => getTag(key).name });
  }, [entries, deferredSearch, getTag]);

  return (
    <StackLayout title="Search" isScrollable={false}>
      <View className="gap-2 pb-2">
        <TextField
          autoFocus
          isLabelHidden
          label="Search notes, tags and feelings"
          placeholder="Notes, tags and feelings"
          icon={Search}
          autoCorrect={false}
          returnKeyType="search"
          className="px-4"
          value={search.query}
          onChangeText={(query) => setSearch({ ...search, query })}
        />
        <SearchFilters
          value={search}
          onChange={(filters) => setSearch({ ...search, ...filters })}
        />
      </View>
      <Timeline
        key={JSON.stringify(deferredSearch)}
        items={results ?? []}
        query={deferredSearch.query}
        header={
          results?.length ? (
            <Text role="status" variant="caption" className="px-1">
              {formatCount(results.length, 'check-in')}
            </Text>
          ) : undefined
        }
        emptyState={
          results ? (
            <StateCard
              icon={SearchX}
              color="muted"
              title="No check-ins match"
              message="Try fewer words, or remove a filter."
              action={{
                label: 'Clear search',
                variant: 'secondary',
                onPress: () => setSearch(EMPTY_SEARCH),
              }}
            />
          ) : (
            <StateCard
              icon={Search}
              color="mood"
              title="Find a moment"
              message="Type a word, or pick a face or a tag. The search runs on this phone."
            />
          )
        }
      />
    </StackLayout>
  );
}
