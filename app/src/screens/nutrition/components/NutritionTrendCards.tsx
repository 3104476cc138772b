import Droplet from 'lucide-react-native/icons/droplet';
import Utensils from 'lucide-react-native/icons/utensils';

import { BarChart } from '@/components/charts/BarChart';
import { Figure } from '@/components/Figure';
import { TrendCard } from '@/components/TrendCard';
import { getDateAxisLabels } from '@/lib/charts/date-labels';
import { formatCount, formatInteger } from '@/lib/numbers/format';
import { computeDailyAverage } from '@/lib/nutrition/daily-average';
import { formatKcal, sumKcal } from '@/lib/nutrition/meals';
import { describeWaterDay, isGoalMet } from '@/lib/nutrition/water';
import { listDates, shiftDate } from '@/lib/time/calendar';
import { formatRelativeDate } from '@/lib/time/format';
import { getLocalDate } from '@/lib/time/local-time';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';
import { useRecordsInRange } from '@/stores/records';

import { useWaterDays } from '../hooks/useWaterDays';

const DAY_COUNT = 14;
const PERIOD_LABEL = `Last ${DAY_COUNT} days`;

interface Period {
  fromDate: string;
  today: string;
  dates: string[];
  axisLabels: (string | undefined)[];
  onPress: () => void;
}

export function NutritionTrendCards() {
  const navigation = useAppNavigation();
  const today = useToday();
  const fromDate = shiftDate(today, 1 - DAY_COUNT);
  const dates = listDates(fromDate, today);
  const axisLabels = getDateAxisLabels(dates, today);
  const onPress = () => navigation.navigate('Nutrition');
  const period = { fromDate, today, dates, axisLabels, onPress };
  return (
    <>
      <WaterTrendCard {...period} />
      <KcalTrendCard {...period} />
    </>
  );
}

function WaterTrendCard({ fromDate, today, dates, axisLabels, onPress }: Period) {
  const days = dates.map(useWaterDays(fromDate, today));
  const averageMl = computeDailyAverage(days.map(({ ml }) => ml || null));
  const caption = `Goal reached on ${formatCount(days.filter(isGoalMet).length, 'day')}`;
  return (
    <TrendCard
      title="Water"
      subtitle={averageMl === null ? 'Log a glass to see your days add up' : PERIOD_LABEL}
      icon={Droplet}
      color="nutrition"
      onPress={onPress}
    >
      {averageMl !== null && (
        <>
          <Figure value={formatInteger(averageMl)} unit="ml a day" caption={caption} />
          <BarChart
            color="nutrition"
            height={96}
            goal={days.at(-1)?.goalMl}
            summary={`Water by day. ${caption}`}
            formatAxisValue={(ml) => `${ml / 1000} L`}
            bars={days.map((day, index) => ({
              value: day.ml || null,
              isDimmed: !isGoalMet(day),
              axisLabel: axisLabels[index],
              detail: `${formatRelativeDate(day.date, today)} · ${describeWaterDay(day)}`,
            }))}
          />
        </>
      )}
    </TrendCard>
  );
}

/** Calories are optional, so this card appears only once some are logged. */
function KcalTrendCard({ fromDate, today, dates, axisLabels, onPress }: Period) {
  const meals = useRecordsInRange('meal_entry', fromDate, today);
  const totals = dates.map((date) =>
    sumKcal(meals.filter(({ data }) => getLocalDate(data.at, data.utc_offset_minutes) === date)),
  );
  const averageKcal = computeDailyAverage(totals);
  if (averageKcal === null) return null;
  const latestIndex = totals.findLastIndex((kcal) => kcal !== null);

  const caption = `${formatCount(meals.length, 'meal')} logged`;
  return (
    <TrendCard
      title="Meals"
      subtitle={PERIOD_LABEL}
      icon={Utensils}
      color="nutrition"
      onPress={onPress}
    >
      <Figure value={formatInteger(averageKcal)} unit="kcal a day" caption={caption} />
      <BarChart
        color="nutrition"
        height={96}
        summary={`Calories by day, ${formatKcal(averageKcal)} on average`}
        formatAxisValue={formatInteger}
        bars={dates.map((date, index) => {
          const kcal = totals[index] ?? null;
          return {
            value: kcal,
            isDimmed: index < latestIndex,
            axisLabel: axisLabels[index],
            detail: `${formatRelativeDate(date, today)} · ${kcal === null ? 'No calories logged' : formatKcal(kcal)}`,
          };
        })}
      />
    </TrendCard>
  );
}
