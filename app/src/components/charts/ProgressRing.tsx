import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { type ColorName, useColor } from '../theme/colors';
import { IsOnSurfaceContext } from '../theme/surface';

interface ProgressRingProps {
  /** From 0 to 1; larger values fill the ring. */
  progress: number;
  color: ColorName;
  size?: number;
  strokeWidth?: number;
  children?: ReactNode;
}

/** Decorative: show the value as text beside it or in `children`. */
export function ProgressRing({
  progress,
  color,
  size = 44,
  strokeWidth = 6,
  children,
}: ProgressRingProps) {
  const trackColor = useColor(use(IsOnSurfaceContext) ? 'inset' : 'separator');
  const arcColor = useColor(color);
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute inset-0">
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={trackColor} />
          {progress > 0 && (
            <Circle
              {...circle}
              stroke={arcColor}
              strokeLinecap="round"
              strokeDasharray={[circumference * Math.min(progress, 1), circumference]}
              transform={`rotate(-90 ${center} ${center})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
