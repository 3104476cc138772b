import Plus from 'lucide-react-native/icons/plus';
import Utensils from 'lucide-react-native/icons/utensils';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Figure } from '@/components/Figure';
import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { ListRow } from '@/components/ListRow';
import { formatInteger } from '@/lib/numbers/format';
import { formatKcal, MEAL_LABELS, sumKcal } from '@/lib/nutrition/meals';
import { getLocalTime } from '@/lib/time/local-time';
import { useAppNavigation } from '@/navigation/hooks';
import type { LocalRecord } from '@/services/records/entities';
import { useRecordsInRange } from '@/stores/records';

import { MEAL_APPEARANCE } from '../meal-appearance';
import { KcalBreakdown } from './KcalBreakdown';

function describeMeals(meals: readonly LocalRecord<'meal_entry'>[]): string {
  if (meals.length === 0) return 'Nothing logged';
  const uncountedCount = meals.filter(({ data }) => data.kcal === null).length;
  const isPartlyCounted = uncountedCount > 0 && uncountedCount < meals.length;
  return `${meals.length} logged${isPartlyCounted ? `, ${uncountedCount} without kcal` : ''}`;
}

export function MealsCard({ date }: { date: string }) {
  const navigation = useAppNavigation();
  const formatTime = useTimeFormat();
  const meals = useRecordsInRange('meal_entry', date, date);
  const totalKcal = sumKcal(meals);
  return (
    <Card>
      <CardHeader
        icon={Utensils}
        color="nutrition"
        title="Meals"
        subtitle={describeMeals(meals)}
        trailing={totalKcal !== null && <Figure value={formatInteger(totalKcal)} unit="kcal" />}
      />
      {totalKcal ? <KcalBreakdown meals={meals} /> : null}
      {meals.length > 0 && (
        <View role="group" aria-label="Meals" className="-mb-1">
          {meals.map(({ id, data }) => (
            <View key={id} className="border-separator border-t">
              <ListRow
                {...MEAL_APPEARANCE[data.meal]}
                title={data.text}
                subtitle={[
                  MEAL_LABELS[data.meal],
                  formatTime(getLocalTime(data.at, data.utc_offset_minutes)),
                  ...(data.kcal === null ? [] : [formatKcal(data.kcal)]),
                ].join(' · ')}
                onPress={() => navigation.navigate('Meal', { entryId: id })}
              />
            </View>
          ))}
        </View>
      )}
      <Button
        variant="secondary"
        icon={Plus}
        label="Add a meal"
        onPress={() => navigation.navigate('Meal', { date })}
      />
    </Card>
  );
}
