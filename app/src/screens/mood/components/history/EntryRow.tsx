import { View } from 'react-native';

import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { InlineIcon } from '@/components/Icon';
import { getMoodLabel } from '@/components/mood/mood-scores';
import { MoodFace } from '@/components/mood/MoodFace';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { splitExcerpt } from '@/lib/mood/excerpt';
import { getLocalTime } from '@/lib/time/local-time';
import { useAppNavigation } from '@/navigation/hooks';

import { useMoodTags } from '../../hooks/useMoodTags';
import type { MoodEntry } from '../../mood-entries';
import { getTagIcon } from '../../tag-icons';

const EXCERPT_LINE_COUNT = 4;

interface EntryRowProps {
  entry: MoodEntry;
  query?: string;
  /** Shows the whole journal. */
  isExpanded?: boolean;
}

export function EntryRow({ entry, query = '', isExpanded = false }: EntryRowProps) {
  const navigation = useAppNavigation();
  const formatTime = useTimeFormat();
  const { getTag } = useMoodTags();
  const { id, score, feelings, tags, journal } = entry;
  return (
    <Touchable
      accessibilityHint="Edits this check-in"
      onPress={() => navigation.navigate('CheckIn', { entryId: id })}
      className="flex-row gap-3 py-3"
    >
      <MoodFace score={score} size={44} />
      <View className="flex-1 justify-center gap-2">
        <View>
          <View className="flex-row items-baseline justify-between gap-2">
            <Text variant="heading">{getMoodLabel(score)}</Text>
            <Text variant="caption" className="tabular-nums">
              {formatTime(getLocalTime(entry.at, entry.utc_offset_minutes))}
            </Text>
          </View>
          {feelings.length > 0 && <Text variant="caption">{feelings.join(' · ')}</Text>}
        </View>
        {journal ? (
          <Text numberOfLines={isExpanded ? undefined : EXCERPT_LINE_COUNT}>
            {isExpanded ? journal : <Excerpt journal={journal} query={query} />}
          </Text>
        ) : null}
        {tags.length > 0 && (
          <View className="flex-row flex-wrap gap-1.5">
            {tags.map(getTag).map(({ name, icon }, index) => (
              <View
                key={index}
                className="max-w-full flex-row items-center gap-1 rounded-[14px] bg-inset px-2.5 py-1"
              >
                <InlineIcon icon={getTagIcon(icon)} color="muted" size={13} />
                <Text className="shrink font-medium text-sm">{name}</Text>
              </View>
            ))}
          </View>
        )}
      </View>
    </Touchable>
  );
}

function Excerpt({ journal, query }: { journal: string; query: string }) {
  return splitExcerpt(journal, query).map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} className="bg-score-3 font-semibold text-score-foreground">
        {text}
      </Text>
    ) : (
      text
    ),
  );
}
