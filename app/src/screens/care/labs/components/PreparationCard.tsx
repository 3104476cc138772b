import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Text } from '@/components/Text';
import type { Booking } from '@/lib/labs/types';

export function PreparationCard({ tests }: { tests: Booking['tests'] }) {
  const preparedTests = tests.filter(({ prep }) => prep);
  return (
    <Card>
      <CardHeader
        icon={ClipboardList}
        color="calm"
        title="How to prepare"
        subtitle={preparedTests.length === 0 ? 'No preparation needed' : undefined}
      />
      {preparedTests.map(({ id, name, prep }) => (
        <View key={id}>
          <Text variant="caption">{name}</Text>
          <Text>{prep}</Text>
        </View>
      ))}
    </Card>
  );
}
