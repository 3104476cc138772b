import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../theme/font-scale';

const SCREEN_PADDING = 16;

/**
 * Scales `width` with the system text size, up to the width of the screen's content. As the
 * `minWidth` of the items of a wrapping row, it gives larger text fewer columns.
 */
export function useScaledWidth(width: number): number {
  const { width: screenWidth, fontScale } = useWindowDimensions();
  return Math.min(width * Math.min(fontScale, MAX_FONT_SCALE), screenWidth - 2 * SCREEN_PADDING);
}
