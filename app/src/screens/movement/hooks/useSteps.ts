import { useMemo, useState } from 'react';

import { useToasts } from '@/components/feedback/useToasts';
import { getDailyStepCounts, type StepCount } from '@/lib/movement/step-counts';
import { listDates, shiftDate } from '@/lib/time/calendar';
import { disableStepCounting, enableStepCounting } from '@/services/steps/step-counter.service';
import { STEP_STATUS, UNSAVED_STEP_COUNT } from '@/services/steps/step-state';
import { useToday } from '@/stores/clock';
import { useDevice } from '@/stores/device';
import { useRecordsInRange } from '@/stores/records';
import { useAccountServices } from '@/stores/services';
import { useAccountValue } from '@/stores/values';

export interface StepPeriod {
  /** Ascending, and ending with today. */
  dates: string[];
  countsByDate: Map<string, StepCount>;
}

export function useStepPeriod(dayCount: number): StepPeriod {
  const today = useToday();
  const fromDate = shiftDate(today, 1 - dayCount);
  const records = useRecordsInRange('step_day', fromDate, today);
  const unsaved = useAccountValue(UNSAVED_STEP_COUNT);
  return useMemo(() => {
    const counts: StepCount[] = records.map(({ data }) => data);
    if (unsaved && unsaved.date >= fromDate) counts.push(unsaved);
    return { dates: listDates(fromDate, today), countsByDate: getDailyStepCounts(counts) };
  }, [records, unsaved, fromDate, today]);
}

/** `status` is null while counting is off. */
export function useStepCounting() {
  const account = useAccountServices();
  const device = useDevice();
  const { showError } = useToasts();
  const [isBusy, setIsBusy] = useState(false);

  function setCounting(isOn: boolean) {
    setIsBusy(true);
    const applyChoice = async () =>
      isOn ? enableStepCounting(account, device) : disableStepCounting(account);
    void applyChoice()
      .catch(showError)
      .finally(() => setIsBusy(false));
  }

  return {
    status: useAccountValue(STEP_STATUS),
    isBusy,
    setCounting,
    openSettings: () => void device.steps.openSettings().catch(showError),
  };
}

/** Null when nothing counts today's steps; a phone that counts starts the day at zero. */
export function useTodaySteps(): StepCount | null {
  const date = useToday();
  const status = useAccountValue(STEP_STATUS);
  const count = useStepPeriod(1).countsByDate.get(date);
  const isCounting = status === 'complete' || status === 'partial';
  return count ?? (isCounting ? { date, steps: 0, is_partial: status === 'partial' } : null);
}
