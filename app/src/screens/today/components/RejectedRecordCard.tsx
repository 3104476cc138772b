import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { Text } from '@/components/Text';
import { formatRelativeDate } from '@/lib/time/format';
import { useModules } from '@/modules';
import { getRejectionMessage } from '@/services/api/error-messages';
import { ENTITIES, type EntityDefinition } from '@/services/records/entities';
import { useToday } from '@/stores/clock';
import type { ResolvableRecord } from '@/stores/sync';

export function RejectedRecordCard({ record }: { record: ResolvableRecord }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const today = useToday();
  const module = useModules().find(({ entities }) => entities.includes(record.entity));
  const definition = ENTITIES[record.entity] as EntityDefinition<object>;
  const date = record.data && definition.getDate?.(record.data);
  return (
    <Card>
      <CardHeader
        icon={module?.icon ?? Settings}
        color={module?.color ?? 'muted'}
        title={module ? `${module.title} entry` : 'A change of settings'}
        subtitle={date ? formatRelativeDate(date, today) : undefined}
      />
      <Text className="text-muted">{getRejectionMessage(record.rejection.code)}</Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          isCompact
          variant="secondary"
          label="Try again"
          className="grow"
          onPress={record.retry}
        />
        <Button
          isCompact
          variant="danger-plain"
          label="Discard"
          className="grow"
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <ConfirmDialog
        isOpen={isConfirming}
        title="Discard this change?"
        message="It is only on this phone, so it can't be brought back."
        action={{ label: 'Discard change', onPress: record.discard }}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
