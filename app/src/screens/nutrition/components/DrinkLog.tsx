import GlassWater from 'lucide-react-native/icons/glass-water';

import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { formatMillilitres } from '@/lib/nutrition/water';
import { getLocalTime } from '@/lib/time/local-time';
import { useAppNavigation } from '@/navigation/hooks';
import { useRecordsInRange } from '@/stores/records';

export function DrinkLog({ date }: { date: string }) {
  const navigation = useAppNavigation();
  const formatTime = useTimeFormat();
  const drinks = useRecordsInRange('water_entry', date, date);
  if (drinks.length === 0) return null;
  return (
    <>
      <SectionHeader title="Drinks" />
      <ListGroup>
        {drinks.map(({ id, data }) => (
          <ListRow
            key={id}
            icon={GlassWater}
            color="nutrition"
            title={formatMillilitres(data.ml)}
            trailing={
              <Text className="text-muted tabular-nums">
                {formatTime(getLocalTime(data.at, data.utc_offset_minutes))}
              </Text>
            }
            onPress={() => navigation.navigate('Drink', { entryId: id })}
          />
        ))}
      </ListGroup>
    </>
  );
}
