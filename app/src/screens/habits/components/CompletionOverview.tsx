import { Figure } from '@/components/Figure';
import { Text } from '@/components/Text';
import { describeCompletion, formatCompletionPercent } from '@/lib/habits/format';
import {
  getCompletionRatio,
  getDayCompletion,
  getRecentCompletion,
  type HabitHistory,
  RECENT_DAY_COUNT,
} from '@/lib/habits/history';
import { useToday } from '@/stores/clock';

import { HeatMap } from './HeatMap';

/** The recent completion rate of all `habits`, above their heat map. */
export function CompletionOverview({ habits }: { habits: readonly HabitHistory[] }) {
  const today = useToday();
  const recent = getRecentCompletion(habits, today);
  const caption = `${describeCompletion(recent)} in the last ${RECENT_DAY_COUNT} days`;
  return (
    <>
      {recent.scheduledCount > 0 ? (
        <Figure value={formatCompletionPercent(recent)} caption={caption} />
      ) : (
        <Text className="text-muted">Each day you tick a habit fills a square.</Text>
      )}
      <HeatMap
        summary={`Habits by day. ${caption}`}
        legend={['None', 'Some', 'All']}
        getDay={(date) => {
          const completion = getDayCompletion(habits, date, today);
          return {
            ratio: getCompletionRatio(completion),
            description: describeCompletion(completion),
          };
        }}
      />
    </>
  );
}
