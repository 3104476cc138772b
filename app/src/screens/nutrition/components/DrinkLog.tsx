import GlassWater from 'lucide-react-native/icons/glass-water';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { Icon } from '@/components/Icon';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatMillilitres } from '@/lib/nutrition/water';
import { getLocalTime } from '@/lib/time/local-time';
import { useAppNavigation } from '@/navigation/hooks';
import { useRecordsInRange } from '@/stores/records';

// The screen width, in points at the default text size, that each column of drinks needs.
const WIDTH_PER_COLUMN = 95;

export function DrinkLog({ date }: { date: string }) {
  const navigation = useAppNavigation();
  const formatTime = useTimeFormat();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(1, Math.floor(width / fontScale / WIDTH_PER_COLUMN));
  const drinks = useRecordsInRange('water_entry', date, date);
  if (drinks.length === 0) return null;
  return (
    <>
      <SectionHeader title="Drinks" />
      <Card className="flex-row flex-wrap gap-0 p-2.5">
        {drinks.map(({ id, data }) => (
          <View key={id} className="p-1" style={{ width: `${Math.floor(100 / columnCount)}%` }}>
            <Touchable
              onPress={() => navigation.navigate('Drink', { entryId: id })}
              className="items-center rounded-2xl bg-inset py-2.5"
            >
              <Icon icon={GlassWater} color="nutrition" size={26} />
              <Text variant="label" className="mt-1.5 tabular-nums">
                {formatMillilitres(data.ml)}
              </Text>
              <Text variant="caption" className="tabular-nums">
                {formatTime(getLocalTime(data.at, data.utc_offset_minutes))}
              </Text>
            </Touchable>
          </View>
        ))}
      </Card>
    </>
  );
}
