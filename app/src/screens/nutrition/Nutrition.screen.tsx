import { DayPicker, getDayPickerRange, usePickedDate } from '@/components/DayPicker';
import { StackLayout } from '@/layouts/Stack.layout';
import { describeWaterDay } from '@/lib/nutrition/water';

import { DrinkLog } from './components/DrinkLog';
import { MealsCard } from './components/MealsCard';
import { RecentMeals } from './components/RecentMeals';
import { WaterCard } from './components/WaterCard';
import { useWaterDays } from './hooks/useWaterDays';

export function NutritionScreen() {
  const [date, setDate] = usePickedDate();
  const { fromDate, toDate } = getDayPickerRange(date);
  const getWaterDay = useWaterDays(fromDate, toDate);
  return (
    <StackLayout title="Nutrition">
      <DayPicker
        date={date}
        onChange={setDate}
        color="nutrition"
        getDay={(day) => {
          const water = getWaterDay(day);
          return { progress: water.ml / water.goalMl, description: describeWaterDay(water) };
        }}
      />
      <WaterCard day={getWaterDay(date)} />
      <MealsCard date={date} />
      <RecentMeals date={date} />
      <DrinkLog date={date} />
    </StackLayout>
  );
}
