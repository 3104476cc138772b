import Svg, { Circle, Path } from 'react-native-svg';

import { useColor } from '@/components/theme/colors';

// The lit part: the right half of the outline, closed by an ellipse whose width sets the phase.
const LIT_PATHS = [
  'M12 2a10 10 0 0 1 0 20a7 10 0 0 0 0-20z',
  'M12 2a10 10 0 0 1 0 20a4 10 0 0 0 0-20z',
  'M12 2a10 10 0 0 1 0 20z',
  'M12 2a10 10 0 0 1 0 20a5 10 0 0 1 0-20z',
  'M12 2a10 10 0 0 1 0 20a10 10 0 0 1 0-20z',
];

/** A moon that waxes with `quality`. Decorative: name the quality in text beside it. */
export function QualityMoon({ quality, size }: { quality: number; size: number }) {
  const color = useColor('sleep');
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Circle cx={12} cy={12} r={10} fill={color} fillOpacity={0.2} />
      <Path d={LIT_PATHS[quality - 1]} fill={color} />
    </Svg>
  );
}
