import { z } from 'zod';

import { createWholeNumberSchema } from '../forms/schemas';
import { formatInteger } from '../numbers/format';
import { MAX_STEP_GOAL, MIN_STEP_GOAL } from './limits';

export const stepGoalFormSchema = z.object({
  step_goal: createWholeNumberSchema(
    MIN_STEP_GOAL,
    MAX_STEP_GOAL,
    `Enter ${formatInteger(MIN_STEP_GOAL)} to ${formatInteger(MAX_STEP_GOAL)} steps.`,
  ),
});
