import type { LucideIcon } from 'lucide-react-native';

import { type ColorName, useColor } from './theme/colors';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon; the control around it carries the label. */
export function Icon({ icon: Glyph, color = 'foreground', size = 20 }: IconProps) {
  return <Glyph aria-hidden color={useColor(color)} size={size} strokeWidth={2} />;
}
