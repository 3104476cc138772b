import { zodResolver } from '@hookform/resolvers/zod';
import { parseISO } from 'date-fns';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useCloseForm } from '@/components/feedback/DiscardGuard';
import { Notice } from '@/components/feedback/Notice';
import { Chip } from '@/components/forms/Chip';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { DeleteRecordButton } from '@/components/forms/DeleteRecordButton';
import { FormTextField } from '@/components/forms/FormTextField';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { useRecordActions } from '@/components/hooks/useRecordActions';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { getEditEffectiveDate } from '@/lib/medications/doses';
import { medicationFormSchema } from '@/lib/medications/medication-form';
import {
  editMedication,
  hasScheduleChanged,
  type MedicationEdit,
} from '@/lib/medications/schedule';
import { suggestMedicationNames } from '@/lib/medications/suggest-names';
import { shiftDate, toCalendarDate } from '@/lib/time/calendar';
import { useRouteParameters } from '@/navigation/hooks';
import { useCurrentMinute, useToday } from '@/stores/clock';
import { useDevice } from '@/stores/device';
import { useRecordStore } from '@/stores/records';

import { DoseTimesField } from './components/DoseTimesField';
import { useDoses } from './hooks/useDoses';

const DEFAULT_COURSE_DAY_COUNT = 7;

export function MedicationSheet() {
  const { medicationId } = useRouteParameters<'Medication'>();
  const { random } = useDevice();
  const today = useToday();
  const store = useRecordStore();
  const [id] = useState(() => medicationId ?? random.createUuid());
  const [saved] = useState(() => store.get('medication', id)?.data);
  const { control, formState, handleSubmit, setValue } = useForm<MedicationEdit>({
    resolver: zodResolver(medicationFormSchema),
    defaultValues: saved ?? { name: '', dose: '', times: ['08:00'], start: today, end: null },
  });
  const [name, dose, times, start, end] = useWatch({
    control,
    name: ['name', 'dose', 'times', 'start', 'end'],
  });
  const { saveRecord } = useRecordActions();
  const closeForm = useCloseForm();
  const suggestions = formState.dirtyFields.name ? suggestMedicationNames(name) : [];
  const changeOptions = { shouldDirty: true, shouldValidate: formState.isSubmitted };

  const todayDoses = useDoses(today, today).filter((other) => other.medicationId === id);
  const effectiveDate = getEditEffectiveDate(todayDoses, times, useCurrentMinute());

  const saveMedication = handleSubmit((edit) => {
    const data = saved
      ? editMedication(saved, edit, effectiveDate)
      : { ...edit, created_at: new Date().toISOString(), past_schedules: [] };
    if (saveRecord('medication', id, data, 'Medication saved')) closeForm();
  });

  return (
    <SheetLayout
      title={saved ? 'Edit medication' : 'Add a medication'}
      hasUnsavedChanges={formState.isDirty}
      action={
        saved && (
          <DeleteRecordButton
            entity="medication"
            id={id}
            label="Delete medication"
            message="Medication and its history deleted"
          />
        )
      }
      footer={<Button label="Save medication" onPress={saveMedication} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Medicine or supplement"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <View role="group" aria-label="Suggestions" className="flex-row flex-wrap gap-2">
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              onPress={() => setValue('name', suggestion, changeOptions)}
            />
          ))}
        </View>
      )}
      <FormTextField
        control={control}
        name="dose"
        label="Amount"
        placeholder="200 mg, or 1 tablet"
        autoCapitalize="none"
      />
      <DoseTimesField
        times={times}
        error={formState.errors.times?.message}
        onChange={(newTimes) => setValue('times', newTimes, changeOptions)}
      />
      {saved && hasScheduleChanged(saved, { dose, times }) && (
        <Notice
          icon={Info}
          message={`This applies from ${effectiveDate > today ? 'tomorrow' : 'today'}. Earlier doses stay as they were.`}
        />
      )}
      <View>
        <DateTimeField
          label="First day"
          mode="date"
          value={parseISO(start)}
          onChange={(date) => setValue('start', toCalendarDate(date), changeOptions)}
        />
        <View className="px-1">
          <SwitchRow
            title="Has a last day"
            isOn={end !== null}
            onChange={(isOn) =>
              setValue(
                'end',
                isOn
                  ? shiftDate(start > today ? start : today, DEFAULT_COURSE_DAY_COUNT - 1)
                  : null,
                changeOptions,
              )
            }
          />
        </View>
        {end !== null && (
          <DateTimeField
            label="Last day"
            mode="date"
            value={parseISO(end)}
            error={formState.errors.end?.message}
            onChange={(date) => setValue('end', toCalendarDate(date), changeOptions)}
          />
        )}
      </View>
    </SheetLayout>
  );
}
