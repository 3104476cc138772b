import SearchX from 'lucide-react-native/icons/search-x';

import { StateCard } from '@/components/feedback/StateCard';
import { Text } from '@/components/Text';
import type { MoodSearch } from '@/lib/mood/search';
import { formatCount } from '@/lib/numbers/format';

import { useMoodSearch } from '../../hooks/useMoodSearch';
import { Timeline } from './Timeline';

interface SearchResultsProps {
  search: MoodSearch;
  onClear: () => void;
}

export function SearchResults({ search, onClear }: SearchResultsProps) {
  const { entries, isComplete } = useMoodSearch(search);
  if (isComplete && entries.length === 0) {
    return (
      <Timeline
        items={entries}
        emptyState={
          <StateCard
            icon={SearchX}
            color="muted"
            title="No check-ins match"
            message="Try fewer words, or remove a filter."
            action={{ label: 'Clear search', variant: 'secondary', onPress: onClear }}
          />
        }
      />
    );
  }
  return (
    <Timeline
      items={entries}
      query={search.query}
      header={
        <Text role="status" variant="caption" className="px-1">
          {isComplete ? formatCount(entries.length, 'check-in') : 'Searching…'}
        </Text>
      }
    />
  );
}
