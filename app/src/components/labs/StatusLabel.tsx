import { View } from 'react-native';

import { STATUS_LABELS } from '@/lib/labs/labels';
import type { BookingStatus } from '@/lib/labs/types';

import { Text } from '../Text';
import { type ColorName, useColor } from '../theme/colors';

export const STATUS_COLORS: Record<BookingStatus, ColorName> = {
  pending_payment: 'mood',
  confirmed: 'accent',
  sample_collected: 'calm',
  in_transit: 'calm',
  at_lab: 'calm',
  report_ready: 'accent',
  cancelled: 'muted',
};

interface StatusLabelProps {
  status: BookingStatus;
  /** Replaces the status's own name. */
  label?: string;
}

/** A booking's status beside a dot of its colour. */
export function StatusLabel({ status, label = STATUS_LABELS[status] }: StatusLabelProps) {
  const color = useColor(STATUS_COLORS[status]);
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="size-2 rounded-full" style={{ backgroundColor: color }} />
      <Text variant="caption" className="shrink font-semibold" style={{ color }}>
        {label}
      </Text>
    </View>
  );
}
