import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useCloseForm } from '@/components/feedback/DiscardGuard';
import { Chip } from '@/components/forms/Chip';
import { FormTextField } from '@/components/forms/FormTextField';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { getAverageSteps, listCompleteDays } from '@/lib/movement/step-counts';
import { stepGoalFormSchema } from '@/lib/movement/step-goal-form';
import { formatInteger } from '@/lib/numbers/format';
import { parseWholeNumber } from '@/lib/numbers/parse-whole-number';
import { useToday } from '@/stores/clock';

import { MONTH_DAY_COUNT } from './components/StepMonth';
import { useMovementSettings, useUpdateMovementSettings } from './hooks/useMovementSettings';
import { useStepPeriod } from './hooks/useSteps';

const SUGGESTED_GOALS = [4000, 6000, 8000, 10_000];

export function StepGoalSheet() {
  const settings = useMovementSettings();
  const updateSettings = useUpdateMovementSettings();
  const closeForm = useCloseForm();
  const { countsByDate } = useStepPeriod(MONTH_DAY_COUNT);
  const averageSteps = getAverageSteps(listCompleteDays(countsByDate, useToday()));
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(stepGoalFormSchema),
    defaultValues: { step_goal: String(settings.step_goal) },
  });
  const typedGoal = parseWholeNumber(useWatch({ control, name: 'step_goal' }));
  const saveGoal = handleSubmit((values) => {
    if (updateSettings(values)) closeForm();
  });
  return (
    <SheetLayout
      title="Daily step goal"
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label="Save goal" onPress={saveGoal} />}
    >
      <FormTextField
        isLabelHidden
        control={control}
        name="step_goal"
        label="Steps a day"
        unit="steps"
        inputMode="numeric"
        inputClassName="font-bold text-2xl"
        hint={
          averageSteps === null
            ? 'Pick a number that suits your days. You can change it at any time.'
            : `Lately you average ${formatInteger(averageSteps)} steps a day.`
        }
      />
      <View role="radiogroup" aria-label="Suggested goals" className="flex-row flex-wrap gap-2">
        {SUGGESTED_GOALS.map((goal) => (
          <Chip
            key={goal}
            role="radio"
            label={formatInteger(goal)}
            isSelected={goal === typedGoal}
            onPress={() =>
              setValue('step_goal', String(goal), { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </View>
    </SheetLayout>
  );
}
