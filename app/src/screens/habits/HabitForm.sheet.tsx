import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { useCloseForm } from '@/components/feedback/DiscardGuard';
import { FormTextField } from '@/components/forms/FormTextField';
import { useRecordActions } from '@/components/hooks/useRecordActions';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { createHabit, habitFormSchema } from '@/lib/habits/habit';
import { EVERY_WEEKDAY } from '@/lib/habits/schedule';
import { useRouteParameters } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';
import { useDevice } from '@/stores/device';

import { HabitTimeField } from './components/HabitTimeField';
import { WeekdayField } from './components/WeekdayField';
import { useHabitActions } from './hooks/useHabitActions';
import { useHabit } from './hooks/useHabits';

export function HabitFormSheet() {
  const { habitId, name = '' } = useRouteParameters<'HabitForm'>();
  const { random } = useDevice();
  const [newId] = useState(() => random.createUuid());
  const today = useToday();
  const habit = useHabit(habitId);
  const { saveRecord } = useRecordActions();
  const { saveChanges } = useHabitActions();
  const closeForm = useCloseForm();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(habitFormSchema),
    defaultValues: {
      name: habit?.data.name ?? name,
      weekdays: habit?.data.weekdays ?? EVERY_WEEKDAY,
      remind_at: habit?.data.remind_at ?? null,
    },
  });

  const saveHabit = handleSubmit((values) => {
    const isSaved = habit
      ? saveChanges(habit, values, 'Habit saved')
      : saveRecord('habit', newId, createHabit(values, today), 'Habit created');
    if (isSaved) closeForm();
  });

  return (
    <SheetLayout
      title={habit ? 'Edit habit' : 'New habit'}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label="Save habit" onPress={saveHabit} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Something small you can repeat"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="weekdays"
        render={({ field, fieldState }) => (
          <WeekdayField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            hint={habit && 'Changing the days leaves your past days as they were.'}
          />
        )}
      />
      <Controller
        control={control}
        name="remind_at"
        render={({ field }) => <HabitTimeField value={field.value} onChange={field.onChange} />}
      />
    </SheetLayout>
  );
}
