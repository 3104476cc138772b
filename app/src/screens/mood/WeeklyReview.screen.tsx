import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { StateCard } from '@/components/feedback/StateCard';
import { Figure } from '@/components/Figure';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { getMoodColor } from '@/components/mood/mood-scores';
import { MoodFace } from '@/components/mood/MoodFace';
import { PeriodHeader } from '@/components/PeriodHeader';
import { StackLayout } from '@/layouts/Stack.layout';
import type { MoodDay } from '@/lib/mood/entry';
import { buildWeeklyReview } from '@/lib/mood/review';
import { getWeekStart, shiftDate } from '@/lib/time/calendar';
import { formatDate } from '@/lib/time/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';

import { DayButton } from './components/history/DayButton';
import { TagCountsCard } from './components/patterns/TagCountsCard';
import { useMoodDays } from './hooks/useMoodEntries';
import { DEFAULT_DAY_COUNT } from './mood-ranges';

function describeChange(meanChange: number | null): string | undefined {
  if (meanChange === null) return undefined;
  const amount = Math.abs(meanChange).toFixed(1);
  if (amount === '0.0') return 'The same as the week before';
  return `${amount} ${meanChange > 0 ? 'higher' : 'lower'} than the week before`;
}

export function WeeklyReviewScreen() {
  const today = useToday();
  const currentWeekStart = getWeekStart(today);
  // On a Monday the review opens on the week that has just ended.
  const [weekStart, setWeekStart] = useState(getWeekStart(shiftDate(today, -1)));
  const days = useMoodDays(shiftDate(weekStart, -7), shiftDate(weekStart, 6));
  const review = buildWeeklyReview(days, weekStart);
  const { mean, highestDay, lowestDay } = review;
  const endPattern = review.toDate.startsWith(today.slice(0, 4)) ? 'd MMM' : 'd MMM yyyy';

  return (
    <StackLayout title="Weekly review">
      <Card glow={mean === null ? undefined : { color: getMoodColor(mean) }} className="gap-4">
        <PeriodHeader
          title={`${formatDate(weekStart, 'd MMM')} – ${formatDate(review.toDate, endPattern)}`}
          unit="week"
          isLatest={weekStart >= currentWeekStart}
          onShift={(weekCount) => setWeekStart(shiftDate(weekStart, 7 * weekCount))}
        />
        {mean !== null && (
          <View className="flex-row items-center gap-4">
            <MoodFace score={mean} size={64} />
            <Figure
              value={mean.toFixed(1)}
              unit="average"
              caption={describeChange(review.meanChange)}
            />
          </View>
        )}
        <View className="-mx-1 flex-row">
          {review.dailyMeans.map(({ date, mean: dayMean }) => (
            <View key={date} className="flex-1">
              <DayButton date={date} mean={dayMean} labelPattern="EEE" today={today} />
            </View>
          ))}
        </View>
      </Card>
      {mean === null ? (
        <StateCard
          icon={CalendarRange}
          color="mood"
          title="No check-ins this week"
          message="Tap a day to add one, or go back a week."
        />
      ) : (
        <Card className="flex-row">
          <Figure
            className="flex-1"
            value={String(review.dayCount)}
            unit="of 7"
            caption="Days logged"
          />
          <Figure className="flex-1" value={String(review.entryCount)} caption="Check-ins" />
          <Figure className="flex-1" value={String(review.journalCount)} caption="Notes" />
        </Card>
      )}
      {highestDay && lowestDay && (
        <ListGroup>
          <DayRow title="Brightest day" day={highestDay} />
          <DayRow title="Lowest day" day={lowestDay} />
        </ListGroup>
      )}
      <TagCountsCard
        title="Part of this week"
        counts={review.tagCounts}
        dayCount={DEFAULT_DAY_COUNT}
      />
    </StackLayout>
  );
}

function DayRow({ title, day }: { title: string; day: MoodDay }) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<MoodFace score={day.mood} />}
      title={title}
      subtitle={`${formatDate(day.date, 'EEEE')} · ${day.mood.toFixed(1)}`}
      onPress={() => navigation.navigate('MoodDay', { date: day.date })}
    />
  );
}
