import Droplet from 'lucide-react-native/icons/droplet';

import { getGoalOutcomes, indexWaterDays } from '@/lib/nutrition/water';
import { listDates, toCalendarDate } from '@/lib/time/calendar';
import type { MoodFactor } from '@/modules';
import type { RecordStore } from '@/services/records/record-store';

/** A day without a drink counts as not tracked. */
export function listNutritionMoodFactors(
  store: RecordStore,
  fromDate: string,
  toDate: string,
): MoodFactor[] {
  const drinks = store.listRange('water_entry', fromDate, toDate);
  if (drinks.length === 0) return [];
  const days = listDates(fromDate, toDate).map(indexWaterDays(drinks, store.listAll('water_goal')));
  return [
    {
      id: 'water-goal',
      phrase: 'with your water goal met',
      icon: Droplet,
      color: 'nutrition',
      presenceByDate: getGoalOutcomes(days, toCalendarDate(new Date())),
    },
  ];
}
