import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/forms/Chip';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { toggleItem } from '@/lib/lists/toggle-item';
import { orderRecentTagsFirst } from '@/lib/mood/tags';
import { shiftDate } from '@/lib/time/calendar';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';

import { useMoodEntries } from '../../hooks/useMoodEntries';
import { useMoodTags } from '../../hooks/useMoodTags';
import { getTagIcon } from '../../tag-icons';
import { NewTagForm } from '../tags/NewTagForm';

const RECENT_DAY_COUNT = 7;
const COLLAPSED_TAG_COUNT = 7;

interface TagPickerProps {
  /** Tag keys. */
  value: string[];
  onChange: (keys: string[]) => void;
  /** Whether the form for a new tag is open. */
  isAdding: boolean;
  onAddingChange: (isAdding: boolean) => void;
}

export function TagPicker({ value, onChange, isAdding, onAddingChange }: TagPickerProps) {
  const navigation = useAppNavigation();
  const today = useToday();
  const recentEntries = useMoodEntries(shiftDate(today, 1 - RECENT_DAY_COUNT), today);
  const { tags, getTag } = useMoodTags();
  const [initialKeys] = useState(value);
  const [isExpanded, setIsExpanded] = useState(false);

  const activeTags = tags.filter((tag) => !tag.is_archived);
  const activeKeys = orderRecentTagsFirst(activeTags, recentEntries).map((tag) => tag.key);
  const offeredKeys = isExpanded ? activeKeys : activeKeys.slice(0, COLLAPSED_TAG_COUNT);
  // An entry's own tags stay in view, even when they are archived or have just been unselected.
  const shownKeys = [...new Set([...offeredKeys, ...initialKeys, ...value])];

  return (
    <View className="gap-2.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label" role="heading" className="shrink">
          What was part of it?
        </Text>
        <Touchable
          onPress={() => navigation.navigate('MoodTags')}
          className="-my-3 min-h-11 justify-center pl-3"
        >
          <Text className="font-semibold text-[14px] text-accent">Edit tags</Text>
        </Touchable>
      </View>
      <View role="group" aria-label="Tags" className="flex-row flex-wrap gap-2">
        {shownKeys.map(getTag).map(({ key, name, icon }) => (
          <Chip
            key={key}
            label={name}
            icon={getTagIcon(icon)}
            isSelected={value.includes(key)}
            onPress={() => onChange(toggleItem(value, key))}
          />
        ))}
        {activeKeys.some((key) => !shownKeys.includes(key)) && (
          <Chip
            icon={Ellipsis}
            label="More"
            accessibilityLabel="More tags"
            onPress={() => setIsExpanded(true)}
          />
        )}
        {!isAdding && <Chip icon={Plus} label="New tag" onPress={() => onAddingChange(true)} />}
      </View>
      {isAdding && (
        <NewTagForm
          onAdd={(key) => onChange([...value, key])}
          onClose={() => onAddingChange(false)}
        />
      )}
    </View>
  );
}
