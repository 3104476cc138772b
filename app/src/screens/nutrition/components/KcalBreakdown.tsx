import { cn } from 'heroui-native';
import { View } from 'react-native';

import { LegendItem } from '@/components/charts/LegendItem';
import { useIsLargeText } from '@/components/hooks/useIsLargeText';
import { Text } from '@/components/Text';
import { useColors } from '@/components/theme/colors';
import { formatInteger } from '@/lib/numbers/format';
import { MEAL_LABELS, MEAL_TYPES, type MealData, sumKcal } from '@/lib/nutrition/meals';

import { MEAL_APPEARANCE } from '../meal-appearance';

/** A bar that splits the day's calories by meal type, above the figure of each. */
export function KcalBreakdown({ meals }: { meals: readonly { data: MealData }[] }) {
  const isLargeText = useIsLargeText();
  const getColor = useColors(MEAL_TYPES.map((type) => MEAL_APPEARANCE[type].color));
  const shares = MEAL_TYPES.map((type) => ({
    type,
    kcal: sumKcal(meals.filter(({ data }) => data.meal === type)),
    backgroundColor: getColor(MEAL_APPEARANCE[type].color),
  }));
  return (
    <View className="gap-2.5 pt-1">
      <View aria-hidden className="h-3 flex-row gap-1">
        {shares.map(({ type, kcal, backgroundColor }) =>
          kcal ? (
            <View
              key={type}
              className="min-w-3 rounded-full"
              style={{ flex: kcal, backgroundColor }}
            />
          ) : null,
        )}
      </View>
      <View className="flex-row flex-wrap justify-between gap-2">
        {shares.map(({ type, kcal }) => (
          <View key={type} accessible className={cn(isLargeText && 'w-[48%]')}>
            <LegendItem color={MEAL_APPEARANCE[type].color} label={MEAL_LABELS[type]} />
            <Text variant="label" className="pl-3.5 tabular-nums">
              {kcal === null ? '–' : formatInteger(kcal)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
