import { View } from 'react-native';

import { ChartFrame } from '@/components/charts/ChartFrame';
import { LegendItem } from '@/components/charts/LegendItem';
import { Figure } from '@/components/Figure';
import { useColors } from '@/components/theme/colors';
import { getDateAxisLabels } from '@/lib/charts/date-labels';
import { type Adherence, computeAdherence, type Dose } from '@/lib/medications/doses';
import { listDates, shiftDate } from '@/lib/time/calendar';
import { formatRelativeDate } from '@/lib/time/format';
import { useToday } from '@/stores/clock';

import { ADHERENCE_DAY_COUNT } from '../hooks/useDoses';

const PERCENT_SCALE = { minimum: 0, maximum: 100, ticks: [0, 50, 100] };

/** From the bottom of a bar upwards. */
const SEGMENTS = [
  { status: 'taken', color: 'medications' },
  { status: 'skipped', color: 'muted' },
  { status: 'missed', color: 'mood-fill' },
] as const;

function describeAdherence(adherence: Adherence): string {
  const counts = SEGMENTS.filter(({ status }) => adherence[status] > 0).map(
    ({ status }) => `${adherence[status]} ${status}`,
  );
  return counts.join(', ') || 'No doses';
}

/** One bar per day, split into the shares of its taken, skipped and missed `doses`. */
export function AdherenceChart({ doses }: { doses: readonly Dose[] }) {
  const today = useToday();
  const dates = listDates(shiftDate(today, 1 - ADHERENCE_DAY_COUNT), today);
  const axisLabels = getDateAxisLabels(dates, today);
  const total = computeAdherence(doses);
  const days = dates.map((date) => ({
    date,
    adherence: computeAdherence(doses.filter((dose) => dose.date === date)),
  }));
  return (
    <>
      <Figure value={`${total.percent}%`} unit="taken" />
      <ChartFrame
        height={80}
        scale={PERCENT_SCALE}
        summary={`${total.percent}% of doses taken in the last ${ADHERENCE_DAY_COUNT} days`}
        formatAxisValue={(value) => `${value}%`}
        columns={days.map(({ date, adherence }, index) => ({
          axisLabel: axisLabels[index],
          detail: `${formatRelativeDate(date, today)} · ${describeAdherence(adherence)}`,
        }))}
        renderPlot={() => (
          <View className="absolute inset-0 flex-row">
            {days.map(({ date, adherence }) => (
              <StackedBar key={date} adherence={adherence} />
            ))}
          </View>
        )}
      />
      <View className="flex-row flex-wrap justify-center gap-x-5">
        {SEGMENTS.map(({ status, color }) => (
          <LegendItem key={status} color={color} label={`${total[status]} ${status}`} />
        ))}
      </View>
    </>
  );
}

function StackedBar({ adherence }: { adherence: Adherence }) {
  const getColor = useColors(SEGMENTS.map(({ color }) => color));
  return (
    <View className="flex-1 flex-col-reverse items-center gap-0.5">
      {SEGMENTS.filter(({ status }) => adherence[status] > 0).map(({ status, color }) => (
        <View
          key={status}
          className="w-[62%] rounded-full"
          style={{ flex: adherence[status], backgroundColor: getColor(color) }}
        />
      ))}
    </View>
  );
}
