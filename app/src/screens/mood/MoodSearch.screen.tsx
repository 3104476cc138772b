import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';

import { StateCard } from '@/components/feedback/StateCard';
import { TextField } from '@/components/forms/TextField';
import { StackLayout } from '@/layouts/Stack.layout';

import { SearchFilters, type SearchFilterValues } from './components/history/SearchFilters';
import { SearchResults } from './components/history/SearchResults';
import { Timeline } from './components/history/Timeline';
import { useMoodTags } from './hooks/useMoodTags';

interface SearchValues extends SearchFilterValues {
  query: string;
}

const EMPTY_SEARCH: SearchValues = { query: '', scores: [], tags: [] };

export function MoodSearchScreen() {
  const [search, setSearch] = useState(EMPTY_SEARCH);
  const deferredSearch = useDeferredValue(search);
  const { query, scores, tags } = deferredSearch;
  const hasCriteria = query.trim() !== '' || scores.length > 0 || tags.length > 0;
  const { getTag } = useMoodTags();
  const moodSearch = useMemo(
    () => ({ ...deferredSearch, getTagName: (key: string) => getTag(key).name }),
    [deferredSearch, getTag],
  );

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
      {hasCriteria ? (
        <SearchResults
          key={JSON.stringify(deferredSearch)}
          search={moodSearch}
          onClear={() => setSearch(EMPTY_SEARCH)}
        />
      ) : (
        <Timeline
          items={[]}
          emptyState={
            <StateCard
              icon={Search}
              color="mood"
              title="Find a moment"
              message="Type a word, or pick a face or a tag. The search runs on this phone."
            />
          }
        />
      )}
    </StackLayout>
  );
}
