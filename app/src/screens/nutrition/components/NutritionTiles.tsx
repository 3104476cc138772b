import Droplet from 'lucide-react-native/icons/droplet';
import Plus from 'lucide-react-native/icons/plus';
import Utensils from 'lucide-react-native/icons/utensils';

import { IconButton } from '@/components/IconButton';
import { ModuleTile } from '@/components/ModuleTile';
import { formatCount, formatInteger } from '@/lib/numbers/format';
import { MEAL_LABELS, type MealData, sumKcal } from '@/lib/nutrition/meals';
import { formatMillilitres, isGoalMet } from '@/lib/nutrition/water';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';
import { useRecordsInRange } from '@/stores/records';

import { GLASS_LABEL, useGlassActions } from '../hooks/useGlassActions';
import { useWaterDays } from '../hooks/useWaterDays';

export function NutritionTiles() {
  return (
    <>
      <WaterTile />
      <MealsTile />
    </>
  );
}

function WaterTile() {
  const navigation = useAppNavigation();
  const today = useToday();
  const day = useWaterDays(today, today)(today);
  const { addGlass } = useGlassActions(today);
  const caption = isGoalMet(day) ? 'Goal reached' : `of ${formatMillilitres(day.goalMl)}`;
  return (
    <ModuleTile
      title="Water"
      icon={Droplet}
      color="nutrition"
      onPress={() => navigation.navigate('Nutrition')}
      emptyPrompt="Log your first glass"
      figure={day.ml > 0 ? { value: formatInteger(day.ml), unit: 'ml', caption } : null}
      action={
        <IconButton
          icon={Plus}
          color="nutrition"
          label={`Add ${GLASS_LABEL} of water`}
          onPress={addGlass}
        />
      }
    />
  );
}

function getMealsFigure(meals: readonly { data: MealData }[]) {
  const latest = meals.at(-1);
  if (!latest) return null;
  const kcal = sumKcal(meals);
  const caption = `${formatCount(meals.length, 'meal')} today`;
  if (kcal === null) return { value: MEAL_LABELS[latest.data.meal], caption };
  return { value: formatInteger(kcal), unit: 'kcal', caption };
}

function MealsTile() {
  const navigation = useAppNavigation();
  const today = useToday();
  const meals = useRecordsInRange('meal_entry', today, today);
  return (
    <ModuleTile
      title="Meals"
      icon={Utensils}
      color="nutrition"
      onPress={() => navigation.navigate('Nutrition')}
      emptyPrompt="Add what you ate"
      figure={getMealsFigure(meals)}
    />
  );
}
