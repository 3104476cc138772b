import Smile from 'lucide-react-native/icons/smile';

import { LineChart } from '@/components/charts/LineChart';
import { getMoodColor } from '@/components/mood/mood-scores';
import { TrendCard } from '@/components/TrendCard';
import { getDateAxisLabels } from '@/lib/charts/date-labels';
import { listDates, shiftDate } from '@/lib/time/calendar';
import { formatRelativeDate } from '@/lib/time/format';
import { getLocalDate } from '@/lib/time/local-time';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';
import { useRecordsInRange } from '@/stores/records';

const MOOD_SCALE = { minimum: 1, maximum: 5, ticks: [1, 3, 5] };

export function MoodTrendCard() {
  const navigation = useAppNavigation();
  const today = useToday();
  const fromDate = shiftDate(today, -29);
  const entries = useRecordsInRange('mood_entry', fromDate, today);
  const dates = listDates(fromDate, today);
  const axisLabels = getDateAxisLabels(dates, today);
  const means = dates.map((date) => {
    const scores = entries
      .filter(({ data }) => getLocalDate(data.at, data.utc_offset_minutes) === date)
      .map(({ data }) => data.score);
    return scores.length > 0 ? scores.reduce((sum, score) => sum + score) / scores.length : null;
  });
  return (
    <TrendCard
      title="Mood"
      subtitle={entries.length > 0 ? 'Last 30 days' : 'Check in to see your mood over time'}
      icon={Smile}
      color="mood"
      onPress={() => navigation.navigate('Mood')}
    >
      {entries.length > 0 && (
        <LineChart
          summary="Daily mood over the last 30 days"
          scale={MOOD_SCALE}
          columns={dates.map((date, index) => ({
            axisLabel: axisLabels[index],
            detail: `${formatRelativeDate(date, today)} · ${means[index]?.toFixed(1) ?? 'No check-in'}`,
          }))}
          series={[
            {
              color: 'muted',
              values: means,
              pointColors: means.map((mean) => getMoodColor(mean ?? 3)),
            },
          ]}
        />
      )}
    </TrendCard>
  );
}
