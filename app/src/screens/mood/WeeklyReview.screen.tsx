import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState } from 'react';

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
import { countDaysBetween, getWeekStart, shiftDate } from '@/lib/time/calendar';
import { formatDate } from '@/lib/time/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';

import { WeekStrip } from './components/history/WeekStrip';
import { MoodSummary } from './components/MoodSummary';
import { FeelingsCard } from './components/patterns/FeelingsCard';
import { TagCountsCard } from './components/patterns/TagCountsCard';
import { describeDay } from './describe-day';
import { useMoodDays } from './hooks/useMoodEntries';
import { findCoveringDayCount } from './mood-ranges';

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
      <Card
        glow={mean === null ? undefined : { color: getMoodColor(mean), origin: 'top' }}
        className="gap-4"
      >
        <PeriodHeader
          title={`${formatDate(weekStart, 'd MMM')} – ${formatDate(review.toDate, endPattern)}`}
          unit="week"
          isLatest={weekStart >= currentWeekStart}
          onShift={(weekCount) => setWeekStart(shiftDate(weekStart, 7 * weekCount))}
        />
        {mean !== null && <MoodSummary mean={mean} caption={describeChange(review.meanChange)} />}
        <WeekStrip weekStart={weekStart} highlightedDate={today} />
      </Card>
      {mean === null ? (
        <StateCard
          icon={CalendarRange}
          color="mood"
          title="No check-ins this week"
          message="Tap a day to add one, or go back a week."
        />
      ) : (
        <Card className="flex-row flex-wrap justify-around gap-x-5">
          <Figure
            className="items-center"
            value={String(review.dayCount)}
            unit="of 7"
            caption="Days logged"
          />
          <Figure className="items-center" value={String(review.entryCount)} caption="Check-ins" />
          <Figure className="items-center" value={String(review.journalCount)} caption="Notes" />
        </Card>
      )}
      {highestDay && lowestDay && (
        <ListGroup>
          <DayRow title="Brightest day" day={highestDay} />
          <DayRow title="Lowest day" day={lowestDay} />
        </ListGroup>
      )}
      <FeelingsCard entries={review.entries} />
      <TagCountsCard
        title="Part of this week"
        entries={review.entries}
        dayCount={findCoveringDayCount(countDaysBetween(weekStart, today))}
      />
    </StackLayout>
  );
}

function DayRow({ title, day }: { title: string; day: MoodDay }) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<MoodFace score={day.mood} />}
      title={`${title} · ${formatDate(day.date, 'EEEE')}`}
      subtitle={describeDay(day)}
      subtitleLineCount={2}
      onPress={() => navigation.navigate('MoodDay', { date: day.date })}
    />
  );
}
