import type { LucideIcon } from 'lucide-react-native';
import { useWindowDimensions } from 'react-native';

import { IconBadge } from '@/components/IconBadge';
import type { ColorName } from '@/components/theme/colors';

// In points at the default text size.
const MINIMUM_SCREEN_WIDTH = 360;

/** A row's icon, which gives its width to the name on a narrow screen or with larger text. */
export function MedicationBadge(props: { icon: LucideIcon; color: ColorName }) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MINIMUM_SCREEN_WIDTH && <IconBadge {...props} />;
}
