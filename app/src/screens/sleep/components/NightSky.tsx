import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColor } from '@/components/theme/colors';

const STAR_PATH = 'M6 0Q6.6 5.4 12 6Q6.6 6.6 6 12Q5.4 6.6 0 6Q5.4 5.4 6 0Z';

// Positions are percentages of the parent, and keep clear of a centred dial.
const STARS = [
  { left: 5, top: 6, size: 16 },
  { left: 19, top: 3, size: 7 },
  { left: 11, top: 26, size: 8 },
  { left: 1, top: 47, size: 10 },
  { left: 9, top: 70, size: 6 },
  { left: 12, top: 88, size: 10 },
  { left: 80, top: 5, size: 9 },
  { left: 91, top: 17, size: 18 },
  { left: 90, top: 44, size: 7 },
  { left: 95, top: 66, size: 10 },
  { left: 84, top: 86, size: 7 },
];

/** Decorative stars that fill their parent. */
export function NightSky() {
  const color = useColor('sleep');
  return STARS.map(({ left, top, size }) => (
    <View key={top} aria-hidden className="absolute" style={{ left: `${left}%`, top: `${top}%` }}>
      <Svg width={size} height={size} viewBox="0 0 12 12">
        <Path d={STAR_PATH} fill={color} fillOpacity={0.25 + size / 36} />
      </Svg>
    </View>
  ));
}
