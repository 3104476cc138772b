import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/Text';
import { type ColorName, useColors } from '@/components/theme/colors';
import type { CurrentCycle } from '@/lib/cycle/cycle-history';
import { isFertileDate } from '@/lib/cycle/predict-cycle';
import { shiftDate } from '@/lib/time/calendar';

const SIZE = 252;
const RADIUS = 112;
const MAXIMUM_DOT_RADIUS = 7;

function getDayColor(date: string, cycle: CurrentCycle): ColorName {
  if (date <= cycle.periodEnd) return 'cycle';
  return isFertileDate(cycle, date) ? 'calm' : 'muted';
}

/** One dot per day of the cycle, clockwise from the top, with a ring around today. */
export function CycleRing({ cycle }: { cycle: CurrentCycle }) {
  const getColor = useColors(['cycle', 'calm', 'muted', 'foreground']);
  const dayCount = Math.max(cycle.cycleLength, cycle.cycleDay);
  const dotRadius = Math.min(MAXIMUM_DOT_RADIUS, (2.2 * RADIUS) / dayCount);
  const dayColors = Array.from({ length: dayCount }, (_, index) =>
    getDayColor(shiftDate(cycle.lastStart, index), cycle),
  );
  const getCenter = (index: number) => {
    const angle = (2 * Math.PI * index) / dayCount;
    return { cx: SIZE / 2 + RADIUS * Math.sin(angle), cy: SIZE / 2 - RADIUS * Math.cos(angle) };
  };
  return (
    <View className="items-center justify-center self-center" style={{ width: SIZE, height: SIZE }}>
      <View aria-hidden className="absolute inset-0">
        <Svg width={SIZE} height={SIZE}>
          {dayColors.map((color, index) => (
            <Circle
              key={index}
              {...getCenter(index)}
              r={dotRadius}
              fill={getColor(color)}
              fillOpacity={color === 'muted' ? 0.28 : 1}
            />
          ))}
          <Circle
            {...getCenter(cycle.cycleDay - 1)}
            r={dotRadius + 4}
            fill="none"
            stroke={getColor('foreground')}
            strokeWidth={2.5}
          />
        </Svg>
      </View>
      <Text variant="display">Day {cycle.cycleDay}</Text>
      <Text maxFontSizeMultiplier={1.3} className="max-w-44 text-center text-muted">
        {cycle.summary}
      </Text>
    </View>
  );
}
