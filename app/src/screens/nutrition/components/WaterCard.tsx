import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { InlineIcon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatCount, formatInteger } from '@/lib/numbers/format';
import {
  countRemainingGlasses,
  formatFluidOunces,
  formatMillilitres,
  type WaterDay,
} from '@/lib/nutrition/water';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';
import { useProfile } from '@/stores/profile';

import { GLASS_LABEL, useGlassActions } from '../hooks/useGlassActions';
import { WaterGlass } from './WaterGlass';

function describeProgress(day: WaterDay, isToday: boolean): string {
  const glassCount = countRemainingGlasses(day);
  if (glassCount === 0) return 'Goal reached';
  if (isToday) return `${formatCount(glassCount, 'glass', 'glasses')} to go`;
  return day.ml === 0
    ? 'Nothing logged'
    : `${Math.round((100 * day.ml) / day.goalMl)}% of the goal`;
}

export function WaterCard({ day }: { day: WaterDay }) {
  const navigation = useAppNavigation();
  const isToday = day.date === useToday();
  const { units } = useProfile();
  const { addGlass, removeGlass } = useGlassActions(day.date);
  const goalText = <Text className="shrink text-muted">of {formatMillilitres(day.goalMl)}</Text>;
  return (
    <Card glow={{ color: 'nutrition' }} className="gap-4">
      <View role="group" aria-label="Water" className="flex-row items-center gap-5 px-1 pt-1">
        <WaterGlass progress={day.ml / day.goalMl} />
        <View className="flex-1 items-start">
          <Text variant="label" role="heading">
            Water
          </Text>
          <Figure isLarge value={formatInteger(day.ml)} unit="ml" />
          {isToday ? (
            <Touchable
              aria-label={`Change the goal of ${formatMillilitres(day.goalMl)}`}
              onPress={() => navigation.navigate('WaterGoal')}
              className="-my-3 min-h-11 max-w-full flex-row items-center gap-1.5 py-3"
            >
              {goalText}
              <InlineIcon icon={Pencil} color="muted" size={14} />
            </Touchable>
          ) : (
            goalText
          )}
          <Text variant="label" className="mt-3">
            {describeProgress(day, isToday)}
          </Text>
          {units === 'imperial' && (
            <Text variant="caption">
              {formatFluidOunces(day.ml)} of {formatFluidOunces(day.goalMl)}
            </Text>
          )}
        </View>
      </View>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon={Minus}
          label={`Remove ${GLASS_LABEL} of water`}
          isDisabled={day.ml === 0}
          className="size-13"
          onPress={removeGlass}
        />
        <Button icon={Plus} label={`Add ${GLASS_LABEL}`} className="flex-1" onPress={addGlass} />
      </View>
    </Card>
  );
}
