import { BarChart } from '@/components/charts/BarChart';
import { Figure } from '@/components/Figure';
import { getDateAxisLabels } from '@/lib/charts/date-labels';
import { computeAdherence, type Dose } from '@/lib/medications/doses';
import { listDates, shiftDate } from '@/lib/time/calendar';
import { formatRelativeDate } from '@/lib/time/format';
import { useToday } from '@/stores/clock';

import { useDoses } from '../hooks/useDoses';

const DAY_COUNT = 30;
const PERCENT_SCALE = { minimum: 0, maximum: 100, ticks: [0, 50, 100] };

/** Returns the doses of the last 30 days, or null while none is taken, skipped or missed. */
export function useAdherenceDoses(): Dose[] | null {
  const today = useToday();
  const doses = useDoses(shiftDate(today, 1 - DAY_COUNT), today);
  return computeAdherence(doses).percent === null ? null : doses;
}

export function AdherenceChart({ doses }: { doses: Dose[] }) {
  const today = useToday();
  const dates = listDates(shiftDate(today, 1 - DAY_COUNT), today);
  const axisLabels = getDateAxisLabels(dates, today);
  const { percent, taken, skipped, missed } = computeAdherence(doses);
  return (
    <>
      <Figure
        value={`${percent}%`}
        unit="taken"
        caption={`${taken} taken · ${skipped} skipped · ${missed} missed`}
      />
      <BarChart
        color="medications"
        height={80}
        scale={PERCENT_SCALE}
        summary={`${percent}% of doses taken in the last ${DAY_COUNT} days`}
        formatAxisValue={(value) => `${value}%`}
        bars={dates.map((date, index) => {
          const dayPercent = computeAdherence(doses.filter((dose) => dose.date === date)).percent;
          return {
            value: dayPercent,
            isDimmed: dayPercent !== 100,
            axisLabel: axisLabels[index],
            detail: `${formatRelativeDate(date, today)} · ${dayPercent === null ? 'No doses' : `${dayPercent}% taken`}`,
          };
        })}
      />
    </>
  );
}
