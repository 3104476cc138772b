import { formatTotalDistance } from '../movement/format';
import { formatCount, formatInteger } from '../numbers/format';
import { formatDate, formatMinutes } from '../time/format';
import { type DisplayUnit, formatValue, formatValues, getDisplayUnits } from '../vitals/units';
import { type SharedSummary, SUMMARY_TOPICS, type SummaryTopic } from './summary';

export interface SummaryLine {
  label: string;
  value: string;
  detail?: string;
}

type VitalFigures = NonNullable<SharedSummary['vitals']>['weight'];

/** Returns ", 2 to 5" to follow a count, or nothing when the two ends read the same. */
function formatRangeSuffix(lowest: string | number, highest: string | number): string {
  return lowest === highest ? '' : `, ${lowest} to ${highest}`;
}

function describeMood({ mood }: SharedSummary): SummaryLine[] {
  if (!mood) return [];
  const range = formatRangeSuffix(mood.lowest_score, mood.highest_score);
  return [
    {
      label: 'Average score',
      value: `${mood.average_score.toFixed(1)} of 5`,
      detail: `${formatCount(mood.entry_count, 'check-in')}${range}`,
    },
  ];
}

function describeSleep({ sleep }: SharedSummary): SummaryLine[] {
  if (!sleep) return [];
  const range = formatRangeSuffix(
    formatMinutes(sleep.shortest_minutes),
    formatMinutes(sleep.longest_minutes),
  );
  return [
    {
      label: 'Average night',
      value: formatMinutes(sleep.average_minutes),
      detail: `${formatCount(sleep.night_count, 'night')}${range}`,
    },
    { label: 'Average quality', value: `${sleep.average_quality.toFixed(1)} of 5` },
  ];
}

function describeVital(label: string, figures: VitalFigures, unit: DisplayUnit): SummaryLine[] {
  if (!figures) return [];
  const range = formatRangeSuffix(
    formatValue(figures.lowest, unit),
    formatValue(figures.highest, unit),
  );
  return [
    {
      label,
      value: `${formatValue(figures.average, unit)} ${unit.label}`,
      detail: `Average of ${formatCount(figures.reading_count, 'reading')}${range}`,
    },
  ];
}

function describeVitals({ vitals, units, glucose_unit }: SharedSummary): SummaryLine[] {
  if (!vitals) return [];
  const displayUnits = getDisplayUnits(units, glucose_unit);
  const lines = [
    ...describeVital('Weight', vitals.weight, displayUnits.weight),
    ...describeVital('Glucose', vitals.glucose, displayUnits.glucose),
    ...describeVital('Heart rate', vitals.hr, displayUnits.hr),
  ];
  if (vitals.bp) {
    const values = { value1: vitals.bp.average_systolic, value2: vitals.bp.average_diastolic };
    lines.push({
      label: 'Blood pressure',
      value: `${formatValues(values, displayUnits.bp)} ${displayUnits.bp.label}`,
      detail: `Average of ${formatCount(vitals.bp.reading_count, 'reading')}`,
    });
  }
  return lines;
}

function describeActivity({ activity, units }: SharedSummary): SummaryLine[] {
  if (!activity) return [];
  const { workout_count, workout_minutes, distance_m, average_daily_steps } = activity;
  const lines: SummaryLine[] = [];
  if (average_daily_steps !== null) {
    lines.push({ label: 'Steps a day', value: formatInteger(average_daily_steps) });
  }
  lines.push({
    label: 'Workouts',
    value: formatInteger(workout_count),
    detail: workout_count > 0 ? `${formatMinutes(workout_minutes)} in total` : undefined,
  });
  if (distance_m !== null) {
    lines.push({ label: 'Distance run', value: formatTotalDistance(distance_m, units) });
  }
  return lines;
}

const DESCRIBERS = {
  mood: describeMood,
  sleep: describeSleep,
  vitals: describeVitals,
  activity: describeActivity,
};

/** Words every figure of `summary`, so that the member's preview hides nothing that is sent. */
export function describeSummary(
  summary: SharedSummary,
): { topic: SummaryTopic; lines: SummaryLine[] }[] {
  return SUMMARY_TOPICS.filter((topic) => summary[topic]).map((topic) => ({
    topic,
    lines: DESCRIBERS[topic](summary),
  }));
}

/** Returns "5 Jan – 11 Jan 2027", with both years where they differ. */
export function formatSummaryPeriod({ start_date, end_date }: SharedSummary): string {
  const isSameYear = start_date.slice(0, 4) === end_date.slice(0, 4);
  const start = formatDate(start_date, isSameYear ? 'd MMM' : 'd MMM yyyy');
  return `${start} – ${formatDate(end_date, 'd MMM yyyy')}`;
}
