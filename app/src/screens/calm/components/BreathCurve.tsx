import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';

import { Text } from '@/components/Text';
import { useColor } from '@/components/theme/colors';
import { type BreathingPattern, getBreathingPosition, getCycleSeconds } from '@/lib/calm/breathing';

import { PHASE_LABELS } from '../phase-labels';

const WIDTH = 320;
const HEIGHT = 112;
const MARGIN = 4;
const SEGMENT_COUNT = 96;

/** One cycle of `pattern` as a curve that rises with the breath, above the length of each phase. */
export function BreathCurve({ pattern }: { pattern: BreathingPattern }) {
  const gradientId = useId();
  const color = useColor('calm');
  const cycleSeconds = getCycleSeconds(pattern);
  const getX = (seconds: number) => MARGIN + (seconds / cycleSeconds) * (WIDTH - 2 * MARGIN);
  const getY = (seconds: number) =>
    HEIGHT - MARGIN - getBreathingPosition(pattern, seconds).fullness * (HEIGHT - 2 * MARGIN);
  const points = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const seconds = (index / SEGMENT_COUNT) * cycleSeconds;
    return `${getX(seconds)},${getY(seconds)}`;
  }).join(' ');
  return (
    <View className="gap-2">
      <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={color} stopOpacity={0.4} />
              <Stop offset="1" stopColor={color} stopOpacity={0.02} />
            </LinearGradient>
          </Defs>
          <Polygon points={points} fill={`url(#${gradientId})`} />
          <Polyline
            points={points}
            fill="none"
            stroke={color}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <View className="flex-row gap-1">
        {pattern.phases.map(({ action, seconds }, index) => (
          <View
            key={index}
            accessible
            className="items-center rounded-xl bg-inset py-1.5"
            style={{ flex: seconds }}
          >
            <Text variant="label" maxFontSizeMultiplier={1.3} className="tabular-nums">
              {seconds} s
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={1.3}>
              {PHASE_LABELS[action]}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
