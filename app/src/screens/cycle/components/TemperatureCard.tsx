import Thermometer from 'lucide-react-native/icons/thermometer';

import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { LineChart } from '@/components/charts/LineChart';
import { getDateAxisLabels } from '@/lib/charts/date-labels';
import { TEMPERATURE_UNITS, toDisplayTemperature } from '@/lib/cycle/temperature';
import { listDates, shiftDate } from '@/lib/time/calendar';
import { formatRelativeDate } from '@/lib/time/format';
import { useToday } from '@/stores/clock';
import { useProfile } from '@/stores/profile';
import { useRecordsInRange } from '@/stores/records';

const DAY_COUNT = 40;

export function TemperatureCard() {
  const today = useToday();
  const { units } = useProfile();
  const fromDate = shiftDate(today, 1 - DAY_COUNT);
  const days = useRecordsInRange('cycle_day', fromDate, today);
  const dates = listDates(fromDate, today);
  const values = dates.map((date) => {
    const celsius = days.find(({ data }) => data.date === date)?.data.bbt_c ?? null;
    return celsius === null ? null : toDisplayTemperature(celsius, units);
  });
  const readings = values.filter((value) => value !== null);
  if (readings.length === 0) return null;

  const unit = TEMPERATURE_UNITS[units];
  const axisLabels = getDateAxisLabels(dates, today);
  return (
    <Card>
      <CardHeader
        icon={Thermometer}
        color="cycle"
        title="Basal temperature"
        subtitle={`Last ${DAY_COUNT} days, in ${unit}`}
      />
      <LineChart
        summary={`Basal temperature from ${Math.min(...readings)} to ${Math.max(...readings)} ${unit}`}
        formatAxisValue={(value) => value.toFixed(1)}
        series={[{ color: 'cycle', values }]}
        columns={dates.map((date, index) => ({
          axisLabel: axisLabels[index],
          detail: `${formatRelativeDate(date, today)} · ${values[index] ? `${values[index]} ${unit}` : 'No reading'}`,
        }))}
      />
    </Card>
  );
}
