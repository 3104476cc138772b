import type { LucideIcon } from 'lucide-react-native';
import { useWindowDimensions } from 'react-native';

import { type ColorName, useColor } from './theme/colors';

const MAX_INLINE_SCALE = 1.5;

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon; the control around it carries the label. */
export function Icon({ icon: Glyph, color = 'foreground', size = 20 }: IconProps) {
  return <Glyph aria-hidden color={useColor(color)} size={size} strokeWidth={2} />;
}

/** An icon beside a text, which grows with the system text size. */
export function InlineIcon({ size = 20, ...props }: IconProps) {
  const { fontScale } = useWindowDimensions();
  return <Icon {...props} size={size * Math.min(fontScale, MAX_INLINE_SCALE)} />;
}
