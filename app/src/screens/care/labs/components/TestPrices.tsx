import { View } from 'react-native';

import { Text } from '@/components/Text';
import { formatMoney } from '@/lib/labs/money';
import type { Booking } from '@/lib/labs/types';

/** Each test's price, above a rule. */
export function TestPrices({ tests, currency }: Pick<Booking, 'tests' | 'currency'>) {
  return (
    <View className="gap-2 border-separator border-b pb-3">
      {tests.map(({ id, name, price_minor }) => (
        <View key={id} className="flex-row gap-3">
          <Text className="flex-1 text-muted">{name}</Text>
          <Text variant="label" className="tabular-nums">
            {formatMoney(price_minor, currency)}
          </Text>
        </View>
      ))}
    </View>
  );
}
