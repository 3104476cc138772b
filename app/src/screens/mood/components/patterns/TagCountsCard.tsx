import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { MeterRow } from '@/components/charts/MeterRow';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { TagCount } from '@/lib/mood/tag-statistics';
import { formatCount } from '@/lib/numbers/format';
import { useAppNavigation } from '@/navigation/hooks';

import { useMoodTags } from '../../hooks/useMoodTags';
import { getTagIcon } from '../../tag-icons';

const COLLAPSED_ROW_COUNT = 5;

interface TagCountsCardProps {
  title: string;
  /** Most frequent first. Nothing is rendered without one. */
  counts: TagCount[];
  /** The range with which a tag's page opens. */
  dayCount: number;
}

export function TagCountsCard({ title, counts, dayCount }: TagCountsCardProps) {
  const navigation = useAppNavigation();
  const { getTag } = useMoodTags();
  const [isExpanded, setIsExpanded] = useState(false);
  const maximumCount = counts[0]?.entryCount;
  if (maximumCount === undefined) return null;
  return (
    <Card className="gap-0 pb-2">
      <View className="pb-1">
        <CardHeader title={title} />
      </View>
      {(isExpanded ? counts : counts.slice(0, COLLAPSED_ROW_COUNT)).map(({ tag, entryCount }) => {
        const { name, icon } = getTag(tag);
        return (
          <Touchable
            key={tag}
            aria-label={`${name}, ${formatCount(entryCount, 'time')}`}
            onPress={() => navigation.push('MoodTag', { tagKey: tag, dayCount })}
            className="min-h-11 flex-row items-center gap-2"
          >
            <Icon icon={getTagIcon(icon)} color="muted" size={18} />
            <View className="flex-1">
              <MeterRow
                label={name}
                valueLabel={`${entryCount}×`}
                fraction={entryCount / maximumCount}
                color="mood"
              />
            </View>
            <Icon icon={ChevronRight} color="muted" size={16} />
          </Touchable>
        );
      })}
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
