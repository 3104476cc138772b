import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { useColor } from '@/components/theme/colors';
import type { DoseStatus } from '@/lib/medications/doses';

import { STATUS_APPEARANCE } from '../dose-appearance';

/** A decorative disc with the icon of `status`. Only a taken or a due dose is filled. */
export function DoseMark({ status, size }: { status: DoseStatus; size: number }) {
  const { icon, color } = STATUS_APPEARANCE[status];
  const borderColor = useColor(color);
  const isFilled = status === 'taken' || status === 'due';
  return (
    <View
      className="items-center justify-center rounded-full border-[1.5px]"
      style={{
        width: size,
        height: size,
        borderColor,
        backgroundColor: isFilled ? borderColor : undefined,
      }}
    >
      <Icon icon={icon} color={isFilled ? 'accent-foreground' : color} size={size * 0.56} />
    </View>
  );
}
