import { View } from 'react-native';

import { DetailRow } from '@/components/labs/DetailRow';
import { formatMoney } from '@/lib/labs/money';
import type { Booking } from '@/lib/labs/types';

/** Each test's price, above a rule. */
export function TestPrices({ tests, currency }: Pick<Booking, 'tests' | 'currency'>) {
  return (
    <View className="gap-2 border-separator border-b pb-3">
      {tests.map(({ id, name, price_minor }) => (
        <DetailRow key={id} label={name} value={formatMoney(price_minor, currency)} />
      ))}
    </View>
  );
}
