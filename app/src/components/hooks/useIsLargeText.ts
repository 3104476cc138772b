import { useWindowDimensions } from 'react-native';

// Just above the largest of iOS's standard text sizes, which is 1.35.
const LARGE_FONT_SCALE = 1.4;

/** True at the system's accessibility text sizes, where a row of texts becomes a column. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
