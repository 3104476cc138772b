import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { memo, useDeferredValue, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Card } from '@/components/Card';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import type { MoodDay } from '@/lib/mood/entry';
import { computeScoreDistribution } from '@/lib/mood/statistics';
import { useAppNavigation } from '@/navigation/hooks';

import { useMoodAnalysis } from '../../hooks/useMoodAnalysis';
import { useRecentMoodDays } from '../../hooks/useMoodEntries';
import { DEFAULT_DAY_COUNT, MIN_PATTERN_DAY_COUNT, MOOD_RANGES } from '../../mood-ranges';
import { MoodToolList } from '../MoodToolList';
import { DailyMoodChart } from './DailyMoodChart';
import { DistributionCard } from './DistributionCard';
import { FeelingsCard } from './FeelingsCard';
import { PatternCards } from './PatternCards';
import { TagCountsCard } from './TagCountsCard';
import { TimeOfDayCard } from './TimeOfDayCard';
import { WeekdayCard } from './WeekdayCard';

// Memoised, so that these draw in the deferred render and not in the one that follows a save.
const MemoizedChart = memo(DailyMoodChart);
const MemoizedStatistics = memo(RangeStatistics);

export function PatternsTab() {
  const navigation = useAppNavigation();
  const [selectedDayCount, setSelectedDayCount] = useState(DEFAULT_DAY_COUNT);
  const days = useDeferredValue(useRecentMoodDays(selectedDayCount));
  const dayCount = useDeferredValue(selectedDayCount);
  return (
    <ScrollView showsVerticalScrollIndicator={false} contentContainerClassName="gap-3 px-4 pb-2">
      <Card>
        <MemoizedChart days={days} dayCount={dayCount} />
        <View className="-mx-2 -mb-2">
          <SegmentedControl
            label="Period"
            options={MOOD_RANGES}
            value={selectedDayCount}
            onChange={setSelectedDayCount}
          />
        </View>
      </Card>
      <Patterns dayCount={Math.max(dayCount, MIN_PATTERN_DAY_COUNT)} />
      <ListGroup>
        <ListRow
          icon={CalendarRange}
          color="mood"
          title="Weekly review"
          subtitle="Look back, one week at a time"
          onPress={() => navigation.navigate('WeeklyReview')}
        />
      </ListGroup>
      {days.length > 0 && <MemoizedStatistics days={days} dayCount={dayCount} />}
      <MoodToolList />
    </ScrollView>
  );
}

function Patterns({ dayCount }: { dayCount: number }) {
  return <PatternCards analysis={useMoodAnalysis(dayCount)} dayCount={dayCount} />;
}

function RangeStatistics({ days, dayCount }: { days: MoodDay[]; dayCount: number }) {
  const entries = days.flatMap((day) => day.entries);
  return (
    <>
      <TagCountsCard title="Most used tags" entries={entries} dayCount={dayCount} />
      <DistributionCard distribution={computeScoreDistribution(entries)} />
      <FeelingsCard entries={entries} />
      <WeekdayCard days={days} />
      <TimeOfDayCard entries={entries} />
    </>
  );
}
