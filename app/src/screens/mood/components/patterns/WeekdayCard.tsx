import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { BarChart } from '@/components/charts/BarChart';
import { getMoodColor } from '@/components/mood/mood-scores';
import type { MoodDay } from '@/lib/mood/entry';
import { computeWeekdayAverages } from '@/lib/mood/statistics';
import { formatCount } from '@/lib/numbers/format';
import { getWeekStart, shiftDate } from '@/lib/time/calendar';
import { formatDate } from '@/lib/time/format';
import { useToday } from '@/stores/clock';

import { MOOD_BAR_SCALE } from './mood-scale';

export function WeekdayCard({ days }: { days: MoodDay[] }) {
  const weekStart = getWeekStart(useToday());
  const bars = computeWeekdayAverages(days).map(({ weekday, mean, dayCount }) => {
    const name = formatDate(shiftDate(weekStart, weekday - 1), 'EEE');
    if (mean === null) return { value: null, axisLabel: name, detail: `${name} · No check-ins` };
    return {
      value: mean,
      color: getMoodColor(mean),
      axisLabel: name,
      detail: `${name} · ${mean.toFixed(1)} over ${formatCount(dayCount, 'day')}`,
    };
  });
  return (
    <Card className="gap-2">
      <CardHeader title="By weekday" subtitle="Average mood" />
      <BarChart
        summary={`Average mood by weekday: ${bars.map(({ detail }) => detail).join(', ')}`}
        scale={MOOD_BAR_SCALE}
        color="mood"
        bars={bars}
      />
    </Card>
  );
}
