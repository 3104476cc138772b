import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useColors } from '@/components/theme/colors';
import {
  countClockMinutesBetween,
  MINUTES_PER_DAY,
  toClockMinutes,
} from '@/lib/sleep/clock-minutes';
import { formatHours } from '@/lib/sleep/entry';
import { formatMinutes } from '@/lib/time/format';

const SIZE = 168;
const RING_WIDTH = 26;
const CENTER = SIZE / 2;
const RADIUS = CENTER - RING_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const TICK_RADIUS = CENTER - RING_WIDTH - 4;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

function getPoint(clockMinutes: number, radius: number): { x: number; y: number } {
  const angle = (clockMinutes / MINUTES_PER_DAY) * 2 * Math.PI;
  return { x: CENTER + radius * Math.sin(angle), y: CENTER - radius * Math.cos(angle) };
}

interface SleepDialProps {
  /** HH:mm. */
  bedTime: string;
  wakeTime: string;
  /** The duration shown in the centre. */
  minutes: number;
}

/** A 24-hour dial, midnight at the top, with an arc from bedtime to waking. */
export function SleepDial({ bedTime, wakeTime, minutes }: SleepDialProps) {
  const getColor = useColors(['inset', 'sleep', 'muted']);
  const ring = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: RING_WIDTH, fill: 'none' };
  const arcLength = (countClockMinutesBetween(bedTime, wakeTime) / MINUTES_PER_DAY) * CIRCUMFERENCE;
  const startDegrees = (toClockMinutes(bedTime) / MINUTES_PER_DAY) * 360 - 90;
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatMinutes(minutes)} of sleep`}
      className="items-center justify-center"
      style={{ width: SIZE, height: SIZE }}
    >
      <View aria-hidden className="absolute inset-0">
        <Svg width={SIZE} height={SIZE}>
          <Circle {...ring} stroke={getColor('inset')} />
          {HOURS.map((hour) => {
            const isMajor = hour % 6 === 0;
            const outer = getPoint(hour * 60, TICK_RADIUS);
            const inner = getPoint(hour * 60, TICK_RADIUS - (isMajor ? 5 : 2));
            return (
              <Line
                key={hour}
                x1={outer.x}
                y1={outer.y}
                x2={inner.x}
                y2={inner.y}
                stroke={getColor('muted')}
                strokeOpacity={isMajor ? 0.9 : 0.45}
                strokeWidth={1.5}
                strokeLinecap="round"
              />
            );
          })}
          <Circle
            {...ring}
            stroke={getColor('sleep')}
            strokeLinecap="round"
            strokeDasharray={[arcLength, CIRCUMFERENCE]}
            transform={`rotate(${startDegrees} ${CENTER} ${CENTER})`}
          />
        </Svg>
        <ArcEnd icon={Moon} time={bedTime} />
        <ArcEnd icon={Sun} time={wakeTime} />
      </View>
      <Text variant="section" className="tabular-nums" maxFontSizeMultiplier={1.1}>
        {formatHours(minutes).replace(':', 'h ')}m
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={1.2}>
        of sleep
      </Text>
    </View>
  );
}

function ArcEnd({ icon, time }: { icon: LucideIcon; time: string }) {
  const { x, y } = getPoint(toClockMinutes(time), RADIUS);
  return (
    <View
      className="absolute items-center justify-center rounded-full bg-sleep"
      style={{
        left: x - RING_WIDTH / 2,
        top: y - RING_WIDTH / 2,
        width: RING_WIDTH,
        height: RING_WIDTH,
      }}
    >
      <Icon icon={icon} color="surface" size={15} />
    </View>
  );
}
