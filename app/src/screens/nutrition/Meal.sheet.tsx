import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/forms/Chip';
import { DeleteRecordButton } from '@/components/forms/DeleteRecordButton';
import { FormTextField } from '@/components/forms/FormTextField';
import { InstantField } from '@/components/forms/InstantField';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { createMealFormSchema } from '@/lib/nutrition/entry-forms';
import { createEntryInstant } from '@/lib/nutrition/entry-time';
import { type MealData, suggestMealType } from '@/lib/nutrition/meals';
import { useRouteParameters } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';

import { MealTypePicker } from './components/MealTypePicker';
import { useEntryEditor } from './hooks/useEntryEditor';
import { useRecentMeals } from './hooks/useRecentMeals';

const SUGGESTION_COUNT = 3;
// A longer text would not fit a chip.
const MAXIMUM_SUGGESTION_LENGTH = 60;

const mealFormSchema = createMealFormSchema(() => Date.now());

function toFormValues({ meal, text, kcal, ...instant }: MealData) {
  return { meal, text, kcal: kcal?.toString() ?? '', instant };
}

function createBlankMeal(date: string): MealData {
  const now = new Date();
  const meal = suggestMealType(now.getHours());
  return { meal, text: '', kcal: null, ...createEntryInstant(date, now) };
}

export function MealSheet() {
  const today = useToday();
  const { entryId, date = today } = useRouteParameters<'Meal'>();
  const { id, saved, saveEntry } = useEntryEditor('meal_entry', entryId, 'Meal');
  const [defaultValues] = useState(() => toFormValues(saved ?? createBlankMeal(date)));
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(mealFormSchema),
    defaultValues,
  });
  const recentMeals = useRecentMeals(today, useWatch({ control, name: 'meal' })).filter(
    ({ text }) => text.length <= MAXIMUM_SUGGESTION_LENGTH,
  );

  function fillFields(recent: MealData) {
    const { text, kcal } = toFormValues(recent);
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('text', text, options);
    setValue('kcal', kcal, options);
  }

  return (
    <SheetLayout
      title={saved ? 'Edit meal' : 'Add a meal'}
      hasUnsavedChanges={formState.isDirty}
      action={
        saved && (
          <DeleteRecordButton
            entity="meal_entry"
            id={id}
            label="Delete meal"
            message="Meal deleted"
          />
        )
      }
      footer={<Button label="Save meal" onPress={handleSubmit(saveEntry)} />}
    >
      <Controller
        control={control}
        name="meal"
        render={({ field }) => <MealTypePicker value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        multiline
        control={control}
        name="text"
        label="What did you have?"
        placeholder="A few words are enough"
        inputClassName="min-h-18"
      />
      {!saved && recentMeals.length > 0 && (
        <View role="group" aria-label="Recent meals" className="-mt-1 flex-row flex-wrap gap-2">
          {recentMeals.slice(0, SUGGESTION_COUNT).map((recent) => (
            <Chip key={recent.text} label={recent.text} onPress={() => fillFields(recent)} />
          ))}
        </View>
      )}
      <FormTextField
        control={control}
        name="kcal"
        label="Calories (optional)"
        unit="kcal"
        inputMode="numeric"
      />
      <InstantField control={control} name="instant" />
    </SheetLayout>
  );
}
