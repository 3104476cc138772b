import { useState } from 'react';

import { Button } from '@/components/Button';
import { useCloseForm } from '@/components/feedback/DiscardGuard';
import { useRecordActions } from '@/components/hooks/useRecordActions';
import { Text } from '@/components/Text';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { getGoalMl, GOAL_ML_RANGE } from '@/lib/nutrition/water';
import { useToday } from '@/stores/clock';
import { useAllRecords } from '@/stores/records';

import { AmountStepper } from './components/AmountStepper';

export function WaterGoalSheet() {
  const today = useToday();
  const savedGoalMl = getGoalMl(useAllRecords('water_goal'), today);
  const [goalMl, setGoalMl] = useState(savedGoalMl);
  const { saveRecord } = useRecordActions();
  const closeForm = useCloseForm();

  function saveGoal() {
    const goal = { effective_from: today, goal_ml: goalMl };
    if (saveRecord('water_goal', today, goal, 'Goal saved')) closeForm();
  }

  return (
    <SheetLayout
      title="Daily water goal"
      hasUnsavedChanges={goalMl !== savedGoalMl}
      footer={<Button label="Save goal" onPress={saveGoal} />}
    >
      <AmountStepper label="goal" range={GOAL_ML_RANGE} ml={goalMl} onChange={setGoalMl} />
      <Text variant="caption" className="text-center">
        Applies from today. Earlier days keep the goal they had.
      </Text>
    </SheetLayout>
  );
}
