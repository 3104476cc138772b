import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState } from 'react';

import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { IconBadge } from '@/components/IconBadge';
import { IconButton } from '@/components/IconButton';
import { StackLayout } from '@/layouts/Stack.layout';
import { selectTrackedDays } from '@/lib/mood/factors';
import { summarizeTag } from '@/lib/mood/tag-statistics';
import { formatInteger } from '@/lib/numbers/format';
import { formatRelativeDate } from '@/lib/time/format';
import { useAppNavigation, useRouteParameters } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';

import { Timeline } from './components/history/Timeline';
import { DistributionCard } from './components/patterns/DistributionCard';
import { TagComparisonCard } from './components/patterns/TagComparisonCard';
import { TagCountsCard } from './components/patterns/TagCountsCard';
import { useRecentMoodDays } from './hooks/useMoodEntries';
import { useMoodTags } from './hooks/useMoodTags';
import { describeRange, MOOD_RANGES } from './mood-ranges';
import { getTagIcon } from './tag-icons';

export function MoodTagScreen() {
  const navigation = useAppNavigation();
  const { tagKey, dayCount: initialDayCount } = useRouteParameters<'MoodTag'>();
  const today = useToday();
  const [dayCount, setDayCount] = useState(initialDayCount);
  const days = useRecentMoodDays(dayCount);
  const { getTag } = useMoodTags();
  const tag = getTag(tagKey);
  const summary = useMemo(() => summarizeTag(selectTrackedDays(days, tag), tag.key), [days, tag]);
  const { entries, lastDate } = summary;

  const header = (
    <>
      <SegmentedControl
        label="Period"
        options={MOOD_RANGES}
        value={dayCount}
        onChange={setDayCount}
      />
      <Card glow={{ color: 'mood' }} className="flex-row items-center gap-4">
        <IconBadge icon={getTagIcon(tag.icon)} color="mood" size={56} />
        <Figure
          value={formatInteger(entries.length)}
          unit={entries.length === 1 ? 'check-in' : 'check-ins'}
          caption={
            lastDate
              ? `Latest: ${formatRelativeDate(lastDate, today)}`
              : `Not used in the last ${describeRange(dayCount)}`
          }
        />
      </Card>
      <TagComparisonCard tagKey={tagKey} dayCount={dayCount} summary={summary} />
      {lastDate && <DistributionCard distribution={summary.distribution} />}
      <TagCountsCard
        title="Often together"
        entries={entries}
        excludedTagKey={tagKey}
        dayCount={dayCount}
      />
    </>
  );

  return (
    <StackLayout
      title={tag.name}
      isScrollable={false}
      action={
        <IconButton
          icon={Pencil}
          label="Edit tag"
          onPress={() => navigation.navigate('MoodTagForm', { tagKey })}
        />
      }
    >
      <Timeline items={entries} header={header} />
    </StackLayout>
  );
}
