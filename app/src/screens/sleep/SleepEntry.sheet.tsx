import { zodResolver } from '@hookform/resolvers/zod';
import { parseISO } from 'date-fns';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useCloseForm } from '@/components/feedback/DiscardGuard';
import { ClockTimeField } from '@/components/forms/ClockTimeField';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { DeleteRecordButton } from '@/components/forms/DeleteRecordButton';
import { useRecordActions } from '@/components/hooks/useRecordActions';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { getDurationMinutes, type SleepEntry } from '@/lib/sleep/entry';
import {
  createSleepFormSchema,
  prefillSleepForm,
  type SleepFormValues,
  toSleepEntry,
  toSleepFormValues,
} from '@/lib/sleep/sleep-form';
import { groupSleepDays } from '@/lib/sleep/statistics';
import { getMonthRange, toCalendarDate } from '@/lib/time/calendar';
import { useRouteParameters } from '@/navigation/hooks';
import type { RecordStore } from '@/services/records/record-store';
import { useDevice } from '@/stores/device';
import { useRecordStore } from '@/stores/records';

import { QualityPicker } from './components/QualityPicker';
import { SleepDial } from './components/SleepDial';

function findLatestNight(store: RecordStore): SleepEntry | null {
  const month = store.listMonths('sleep_entry').at(-1);
  if (!month) return null;
  const { fromDate, toDate } = getMonthRange(month);
  const records = store.listRange('sleep_entry', fromDate, toDate);
  return groupSleepDays(records.map(({ data }) => data)).at(-1)?.mainEntry ?? null;
}

export function SleepEntrySheet() {
  const { entryId } = useRouteParameters<'SleepEntry'>();
  const { random } = useDevice();
  const store = useRecordStore();
  const { saveRecord } = useRecordActions();
  const closeForm = useCloseForm();
  const [id] = useState(() => entryId ?? random.createUuid());
  const [savedEntry] = useState(() => store.getFullData('sleep_entry', id));
  const [defaultValues] = useState(() =>
    savedEntry
      ? toSleepFormValues(savedEntry)
      : prefillSleepForm(findLatestNight(store), new Date()),
  );
  const form = useForm({
    defaultValues,
    resolver: zodResolver(
      createSleepFormSchema({
        savedEntry,
        getCurrentTime: Date.now,
        listOtherEntries: (fromDate, toDate) =>
          store
            .listRange('sleep_entry', fromDate, toDate)
            .filter((record) => record.id !== id)
            .map(({ data }) => data),
      }),
    ),
  });
  const values = { ...defaultValues, ...useWatch({ control: form.control }) };

  function changeValues(changes: Partial<SleepFormValues>) {
    form.reset({ ...values, ...changes }, { keepDefaultValues: true });
  }

  const saveEntry = form.handleSubmit((entry) => {
    if (saveRecord('sleep_entry', id, entry, 'Sleep saved')) closeForm();
  });

  return (
    <SheetLayout
      title={savedEntry ? 'Edit sleep' : 'Log sleep'}
      hasUnsavedChanges={form.formState.isDirty}
      action={
        savedEntry && (
          <DeleteRecordButton
            entity="sleep_entry"
            id={id}
            label="Delete sleep"
            message="Sleep deleted"
          />
        )
      }
      footer={<Button label="Save sleep" onPress={saveEntry} />}
    >
      <View className="items-center">
        <SleepDial
          bedTime={values.bedTime}
          wakeTime={values.wakeTime}
          minutes={Math.max(0, getDurationMinutes(toSleepEntry(values, savedEntry)))}
          onChange={changeValues}
        />
      </View>
      <View className="gap-2">
        <DateTimeField
          label="Woke up on"
          mode="date"
          value={parseISO(values.wakeDate)}
          maximumDate={new Date()}
          onChange={(date) => changeValues({ wakeDate: toCalendarDate(date) })}
        />
        <ClockTimeField
          label="Bedtime"
          value={values.bedTime}
          onChange={(bedTime) => changeValues({ bedTime })}
        />
        <ClockTimeField
          label="Wake time"
          value={values.wakeTime}
          error={form.formState.errors.wakeTime?.message}
          onChange={(wakeTime) => changeValues({ wakeTime })}
        />
      </View>
      <QualityPicker value={values.quality} onChange={(quality) => changeValues({ quality })} />
    </SheetLayout>
  );
}
