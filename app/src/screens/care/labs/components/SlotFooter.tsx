import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { RequestError } from '@/components/feedback/RequestError';
import { useSlotFormat } from '@/components/labs/useSlotTimeFormat';
import { Text } from '@/components/Text';
import { isSlotAvailable } from '@/lib/labs/slots';
import type { BookedSlot } from '@/lib/labs/types';
import { useSlotCalendar } from '@/stores/lab';

interface SlotFooterProps {
  slot: BookedSlot | null;
  label: string;
  error?: Error | null;
  isBusy?: boolean;
  onConfirm: (slot: BookedSlot) => void;
}

/** Confirms the slot of a SlotPicker, for as long as the calendar offers it. */
export function SlotFooter({ slot, label, error, isBusy, onConfirm }: SlotFooterProps) {
  const formatSlot = useSlotFormat();
  const { data: calendar, isSuccess } = useSlotCalendar();
  if (!isSuccess) return null;
  const freeSlot = slot && isSlotAvailable(calendar, slot) ? slot : null;
  return (
    <View className="gap-2">
      {error && <RequestError error={error} />}
      {!error && slot && !freeSlot && (
        <Notice
          icon={CircleAlert}
          color="danger"
          message="That time is no longer free. Choose another."
        />
      )}
      {!error && freeSlot && (
        <Text variant="caption" className="text-center">
          {formatSlot(freeSlot)}
        </Text>
      )}
      <Button
        label={label}
        isDisabled={!freeSlot}
        isBusy={isBusy}
        onPress={() => freeSlot && onConfirm(freeSlot)}
      />
    </View>
  );
}
