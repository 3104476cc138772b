import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { MoodRecord } from '@/lib/mood/entry';
import { computeScoreDistribution } from '@/lib/mood/statistics';
import { countTags } from '@/lib/mood/tag-statistics';
import { formatCount } from '@/lib/numbers/format';
import { useAppNavigation } from '@/navigation/hooks';

import { useMoodTags } from '../../hooks/useMoodTags';
import { getTagIcon } from '../../tag-icons';
import { DistributionBar } from './DistributionBar';

const COLLAPSED_ROW_COUNT = 5;

interface TagCountsCardProps {
  title: string;
  entries: readonly MoodRecord[];
  excludedTagKey?: string;
  /** The range with which a tag's page opens. */
  dayCount: number;
}

/** Lists the tags of `entries`, most frequent first. Nothing is rendered without one. */
export function TagCountsCard({ title, entries, excludedTagKey, dayCount }: TagCountsCardProps) {
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const counts = countTags(entries).filter(({ tag }) => tag !== excludedTagKey);
  const maximumCount = counts[0]?.entryCount;
  if (maximumCount === undefined) return null;
  return (
    <Card className="gap-0 pb-2">
      <View className="pb-1.5">
        <CardHeader title={title} subtitle="Coloured by how you felt" />
      </View>
      {(isExpanded ? counts : counts.slice(0, COLLAPSED_ROW_COUNT)).map(({ tag }) => (
        <TagCountRow
          key={tag}
          tagKey={tag}
          entries={entries.filter((entry) => entry.tags.includes(tag))}
          maximumCount={maximumCount}
          onPress={() => navigation.push('MoodTag', { tagKey: tag, dayCount })}
        />
      ))}
      {counts.length > COLLAPSED_ROW_COUNT && (
        <Button
          isCompact
          variant="plain"
          label={isExpanded ? 'Show fewer' : `Show all ${counts.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

interface TagCountRowProps {
  tagKey: string;
  /** The entries that have the tag. */
  entries: MoodRecord[];
  /** The number of entries that fills the bar. */
  maximumCount: number;
  onPress: () => void;
}

function TagCountRow({ tagKey, entries, maximumCount, onPress }: TagCountRowProps) {
  const { name, icon } = useMoodTags().getTag(tagKey);
  return (
    <Touchable
      aria-label={`${name}, ${formatCount(entries.length, 'time')}`}
      onPress={onPress}
      className="flex-row items-center gap-3 py-2"
    >
      <IconBadge icon={getTagIcon(icon)} color="muted" />
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap items-baseline gap-x-3">
          <Text className="shrink font-medium">{name}</Text>
          <Text className="ml-auto font-semibold text-[14px] tabular-nums">{entries.length}×</Text>
        </View>
        <View style={{ width: `${(entries.length / maximumCount) * 100}%` }}>
          <DistributionBar distribution={computeScoreDistribution(entries)} className="h-2" />
        </View>
      </View>
      <Icon icon={ChevronRight} color="muted" size={16} />
    </Touchable>
  );
}
