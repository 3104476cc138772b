import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/forms/Chip';
import { toggleItem } from '@/lib/lists/toggle-item';

import { useMoodTags } from '../../hooks/useMoodTags';
import { getTagIcon } from '../../tag-icons';
import { FaceButtons } from '../FaceButtons';

export interface SearchFilterValues {
  scores: number[];
  /** Tag keys. */
  tags: string[];
}

interface SearchFiltersProps {
  value: SearchFilterValues;
  onChange: (changes: Partial<SearchFilterValues>) => void;
}

export function SearchFilters({ value, onChange }: SearchFiltersProps) {
  const { tags } = useMoodTags();
  return (
    <>
      <View className="px-4">
        <FaceButtons
          label="Filter by mood"
          role="checkbox"
          selectedScores={value.scores}
          onPress={(score) => onChange({ scores: toggleItem(value.scores, score) })}
        />
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        <View role="group" aria-label="Filter by tag" className="flex-row gap-2 px-4 py-1">
          {tags.map(({ key, name, icon }) => (
            <Chip
              key={key}
              label={name}
              icon={getTagIcon(icon)}
              isSelected={value.tags.includes(key)}
              onPress={() => onChange({ tags: toggleItem(value.tags, key) })}
            />
          ))}
        </View>
      </ScrollView>
    </>
  );
}
