import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { type ColorName, useFillColor } from './theme/colors';

const GEOMETRIES = {
  corner: { cx: '0%', cy: '0%', r: '100%' },
  top: { cx: '50%', cy: '15%', r: '65%' },
  center: { cx: '50%', cy: '50%', r: '50%' },
};

export interface GlowProps {
  color: ColorName;
  origin?: keyof typeof GEOMETRIES;
}

/** A soft radial tint that fills its parent. */
export function Glow({ color, origin = 'corner' }: GlowProps) {
  const gradientId = useId();
  const stopColor = useFillColor(color);
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      {/* react-native-svg caches a shape's path, so a percentage size would not follow a resize. */}
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio={origin === 'center' ? 'xMidYMid meet' : 'none'}
      >
        <Defs>
          <RadialGradient id={gradientId} {...GEOMETRIES[origin]}>
            <Stop offset="0" stopColor={stopColor} stopOpacity={0.22} />
            <Stop offset="1" stopColor={stopColor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
