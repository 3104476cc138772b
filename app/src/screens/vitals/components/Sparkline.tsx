import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { useColor } from '@/components/theme/colors';

const WIDTH = 96;
const HEIGHT = 40;
const DOT_RADIUS = 4;

/** A decorative line through two or more `values`, with a dot on the last. */
export function Sparkline({ values }: { values: number[] }) {
  const color = useColor('vitals');
  const lowest = Math.min(...values);
  const spread = Math.max(...values) - lowest;
  const points = values.map((value, index) => ({
    x: DOT_RADIUS + (index / (values.length - 1)) * (WIDTH - 2 * DOT_RADIUS),
    y:
      DOT_RADIUS + (spread === 0 ? 0.5 : 1 - (value - lowest) / spread) * (HEIGHT - 2 * DOT_RADIUS),
  }));
  const lastPoint = points.at(-1);
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={color}
          strokeOpacity={0.55}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {lastPoint && <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS} fill={color} />}
      </Svg>
    </View>
  );
}
