import { BarChart } from '@/components/charts/BarChart';
import { sumMinutes, sumMinutesByDate } from '@/lib/calm/sessions';
import { getDateAxisLabels } from '@/lib/charts/date-labels';
import { formatCount } from '@/lib/numbers/format';
import { listDates, shiftDate } from '@/lib/time/calendar';
import { formatMinutes, formatRelativeDate } from '@/lib/time/format';
import type { LocalRecord } from '@/services/records/entities';
import { useToday } from '@/stores/clock';

export function WeekMinutesChart({ sessions }: { sessions: readonly LocalRecord<'session'>[] }) {
  const today = useToday();
  const dates = listDates(shiftDate(today, -6), today);
  const axisLabels = getDateAxisLabels(dates, today);
  const minutesByDate = sumMinutesByDate(sessions);
  return (
    <BarChart
      color="calm"
      height={88}
      summary={`${formatCount(sumMinutes(sessions), 'minute')} on ${minutesByDate.size} of the last 7 days`}
      formatAxisValue={(minutes) => `${minutes} min`}
      bars={dates.map((date, index) => {
        const minutes = minutesByDate.get(date) ?? null;
        return {
          value: minutes,
          axisLabel: axisLabels[index],
          detail: `${formatRelativeDate(date, today)} · ${minutes ? formatMinutes(minutes) : 'No session'}`,
        };
      })}
    />
  );
}
