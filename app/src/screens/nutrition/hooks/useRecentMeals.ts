import { listRecentMeals, type MealData, type MealType } from '@/lib/nutrition/meals';
import { shiftDate } from '@/lib/time/calendar';
import { useRecordsInRange } from '@/stores/records';

const RECENT_DAY_COUNT = 30;
const SUGGESTION_COUNT = 6;

/** The distinct meals of the days before `date`, so that logging one does not reorder them. */
export function useRecentMeals(date: string, firstType: MealType): MealData[] {
  const meals = useRecordsInRange(
    'meal_entry',
    shiftDate(date, -RECENT_DAY_COUNT),
    shiftDate(date, -1),
  );
  return listRecentMeals(meals, firstType).slice(0, SUGGESTION_COUNT);
}
