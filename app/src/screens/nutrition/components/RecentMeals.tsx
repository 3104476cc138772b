import { cn } from 'heroui-native';
import Plus from 'lucide-react-native/icons/plus';
import { ScrollView, View } from 'react-native';

import { Card } from '@/components/Card';
import { useIsLargeText } from '@/components/hooks/useIsLargeText';
import { useRecordActions } from '@/components/hooks/useRecordActions';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { createEntryInstant } from '@/lib/nutrition/entry-time';
import { formatKcal, MEAL_LABELS, type MealData, suggestMealType } from '@/lib/nutrition/meals';
import { toWallClockDate } from '@/lib/time/local-time';
import { useCurrentMinute } from '@/stores/clock';
import { useDevice } from '@/stores/device';

import { useRecentMeals } from '../hooks/useRecentMeals';
import { MEAL_APPEARANCE } from '../meal-appearance';

/** Logs a recent meal again on `date` with one tap. */
export function RecentMeals({ date }: { date: string }) {
  const hour = new Date(useCurrentMinute()).getHours();
  const meals = useRecentMeals(date, suggestMealType(hour));
  const isLargeText = useIsLargeText();
  const { random } = useDevice();
  const { saveRecordWithUndo } = useRecordActions();
  if (meals.length === 0) return null;

  function repeatMeal(meal: MealData) {
    const entry = { ...meal, ...createEntryInstant(date, new Date(), toWallClockDate(meal)) };
    saveRecordWithUndo('meal_entry', random.createUuid(), entry, `${MEAL_LABELS[meal.meal]} added`);
  }

  return (
    <>
      <SectionHeader title="Have it again" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4 grow-0"
        contentContainerClassName="gap-2 px-4"
      >
        {meals.map((meal) => (
          <Card
            key={meal.text}
            accessibilityLabel={`Log ${meal.text} again`}
            onPress={() => repeatMeal(meal)}
            className={cn('gap-2 p-3.5', isLargeText ? 'w-68' : 'w-38')}
          >
            <View className="flex-row items-center justify-between">
              <IconBadge {...MEAL_APPEARANCE[meal.meal]} />
              <Icon icon={Plus} color="accent" />
            </View>
            <Text variant="label" numberOfLines={2} className="grow">
              {meal.text}
            </Text>
            <Text variant="caption" className="-mt-1.5">
              {meal.kcal === null ? MEAL_LABELS[meal.meal] : formatKcal(meal.kcal)}
            </Text>
          </Card>
        ))}
      </ScrollView>
    </>
  );
}
