import { useMemo } from 'react';

import { useGlucoseUnit } from '@/components/hooks/useVitalUnits';
import {
  computeActivityFigures,
  computeMoodFigures,
  computeSleepFigures,
  computeVitalsFigures,
  type SharedSummary,
  type SummaryTopic,
} from '@/lib/consultations/summary';
import { shiftDate } from '@/lib/time/calendar';
import { useToday } from '@/stores/clock';
import { useProfile } from '@/stores/profile';
import { useRecordsInRange } from '@/stores/records';

function listData<Data>(records: readonly { data: Data }[]): Data[] {
  return records.map(({ data }) => data);
}

/** Summarises `topics` over the last `dayCount` days, from the records on this phone. */
export function useSummary(topics: readonly SummaryTopic[], dayCount: number): SharedSummary {
  const today = useToday();
  const startDate = shiftDate(today, 1 - dayCount);
  const { units } = useProfile();
  const glucoseUnit = useGlucoseUnit();
  const moods = useRecordsInRange('mood_entry', startDate, today);
  const nights = useRecordsInRange('sleep_entry', startDate, today);
  const readings = useRecordsInRange('vital_reading', startDate, today);
  const workouts = useRecordsInRange('workout', startDate, today);
  const stepDays = useRecordsInRange('step_day', startDate, today);

  return useMemo(
    () => ({
      start_date: startDate,
      end_date: today,
      units,
      glucose_unit: glucoseUnit,
      mood: topics.includes('mood') ? computeMoodFigures(listData(moods)) : null,
      sleep: topics.includes('sleep') ? computeSleepFigures(listData(nights)) : null,
      vitals: topics.includes('vitals') ? computeVitalsFigures(listData(readings)) : null,
      activity: topics.includes('activity')
        ? computeActivityFigures(workouts, listData(stepDays), today)
        : null,
    }),
    [topics, startDate, today, units, glucoseUnit, moods, nights, readings, workouts, stepDays],
  );
}
