import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useCloseForm } from '@/components/feedback/DiscardGuard';
import { DeleteRecordButton } from '@/components/forms/DeleteRecordButton';
import { FormTextField } from '@/components/forms/FormTextField';
import { InstantField } from '@/components/forms/InstantField';
import { useIsLargeText } from '@/components/hooks/useIsLargeText';
import { useRecordActions } from '@/components/hooks/useRecordActions';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { createWorkoutFormSchema, getWorkoutFormValues } from '@/lib/movement/workout-form';
import {
  ALL_WORKOUT_TYPES,
  getWorkoutTitle,
  ROUTE_WORKOUT_TYPES,
  WORKOUT_TYPES,
} from '@/lib/movement/workout-types';
import { getDistanceUnitLabel } from '@/lib/run/format';
import { toLocalInstant } from '@/lib/time/local-time';
import { useRouteParameters } from '@/navigation/hooks';
import { useDevice } from '@/stores/device';
import { useProfile } from '@/stores/profile';

import { WorkoutTypePicker } from './components/WorkoutTypePicker';
import { useFullWorkout } from './hooks/useWorkouts';

/** Adds or edits a workout. The duration and distance of one with a route cannot be typed. */
export function WorkoutSheet() {
  const { workoutId } = useRouteParameters<'Workout'>();
  const { random } = useDevice();
  const { units } = useProfile();
  const [id] = useState(() => workoutId ?? random.createUuid());
  const saved = useFullWorkout(id);
  const hasRoute = Boolean(saved?.route);
  const { saveRecord } = useRecordActions();
  const closeForm = useCloseForm();
  const [defaultValues] = useState(() =>
    getWorkoutFormValues(saved, units, toLocalInstant(new Date())),
  );
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createWorkoutFormSchema({ saved, units, getCurrentTime: Date.now })),
    defaultValues,
  });
  const { field: typeField } = useController({ control, name: 'type' });
  const fieldClassName = useIsLargeText() ? 'w-full' : 'grow basis-32';
  const nameProps = { control, name: 'name', label: 'Name' } as const;

  const saveWorkout = handleSubmit((workout) => {
    if (saveRecord('workout', id, workout, workoutId ? 'Changes saved' : 'Workout saved')) {
      closeForm();
    }
  });

  return (
    <SheetLayout
      title={workoutId ? 'Edit workout' : 'Add a workout'}
      hasUnsavedChanges={formState.isDirty}
      action={
        workoutId &&
        !hasRoute && (
          <DeleteRecordButton
            entity="workout"
            id={id}
            label="Delete workout"
            message="Workout deleted"
          />
        )
      }
      footer={<Button label="Save workout" onPress={saveWorkout} />}
    >
      {saved?.route && (
        <FormTextField
          {...nameProps}
          placeholder={getWorkoutTitle({ ...saved, type: typeField.value, name: null })}
        />
      )}
      <WorkoutTypePicker
        types={hasRoute ? ROUTE_WORKOUT_TYPES : ALL_WORKOUT_TYPES}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      <View className="flex-row flex-wrap gap-3">
        {!hasRoute && (
          <FormTextField
            control={control}
            name="minutes"
            label="Duration"
            unit="min"
            inputMode="numeric"
            className={fieldClassName}
          />
        )}
        {!hasRoute && WORKOUT_TYPES[typeField.value].hasDistance && (
          <FormTextField
            control={control}
            name="distance"
            label="Distance"
            placeholder="Optional"
            unit={getDistanceUnitLabel(units)}
            inputMode="decimal"
            className={fieldClassName}
          />
        )}
        <FormTextField
          control={control}
          name="kcal"
          label="Energy"
          placeholder="Optional"
          unit="kcal"
          inputMode="numeric"
          className={fieldClassName}
        />
        {!hasRoute && (
          <FormTextField {...nameProps} placeholder="Optional" className={fieldClassName} />
        )}
      </View>
      <InstantField control={control} name="start" label="Started" />
    </SheetLayout>
  );
}
