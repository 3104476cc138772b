import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { DeleteRecordButton } from '@/components/forms/DeleteRecordButton';
import { InstantField } from '@/components/forms/InstantField';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { createDrinkFormSchema } from '@/lib/nutrition/entry-forms';
import { DRINK_ML_RANGE, GLASS_ML } from '@/lib/nutrition/water';
import { toLocalInstant } from '@/lib/time/local-time';
import { useRouteParameters } from '@/navigation/hooks';

import { AmountStepper } from './components/AmountStepper';
import { useEntryEditor } from './hooks/useEntryEditor';

const drinkFormSchema = createDrinkFormSchema(() => Date.now());

export function DrinkSheet() {
  const { entryId } = useRouteParameters<'Drink'>();
  const { id, saved, saveEntry } = useEntryEditor('water_entry', entryId, 'Drink');
  const [{ ml, ...instant }] = useState(
    () => saved ?? { ml: GLASS_ML, ...toLocalInstant(new Date()) },
  );
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(drinkFormSchema),
    defaultValues: { ml, instant },
  });
  return (
    <SheetLayout
      title={saved ? 'Edit drink' : 'Add water'}
      hasUnsavedChanges={formState.isDirty}
      action={
        saved && (
          <DeleteRecordButton
            entity="water_entry"
            id={id}
            label="Delete drink"
            message="Drink deleted"
          />
        )
      }
      footer={<Button label="Save drink" onPress={handleSubmit(saveEntry)} />}
    >
      <Controller
        control={control}
        name="ml"
        render={({ field }) => (
          <AmountStepper
            label="amount"
            range={DRINK_ML_RANGE}
            ml={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <InstantField control={control} name="instant" />
    </SheetLayout>
  );
}
