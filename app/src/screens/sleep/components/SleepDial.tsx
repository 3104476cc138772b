import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { cn } from 'heroui-native';
import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useColor, useColors } from '@/components/theme/colors';
import { countClockMinutesBetween, toClockMinutes } from '@/lib/time/clock-minutes';
import { formatHours } from '@/lib/sleep/entry';
import { formatMinutes } from '@/lib/time/format';

const SIZES = { regular: 168, large: 216 };
const RING_SHARE_OF_SIZE = 0.15;
const TICK_MARGIN = 4;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

/** Returns the point at `clockMinutes` and `radius`, in a dial that is `size` points wide. */
function getPoint(clockMinutes: number, radius: number, size: number): { x: number; y: number } {
  const angle = (clockMinutes / minutesInDay) * 2 * Math.PI;
  return { x: size / 2 + radius * Math.sin(angle), y: size / 2 - radius * Math.cos(angle) };
}

interface SleepDialProps {
  /** HH:mm. */
  bedTime: string;
  wakeTime: string;
  /** The duration shown in the centre. */
  minutes: number;
  /** A large dial also labels midnight and noon. */
  isLarge?: boolean;
}

/** A 24-hour dial, midnight at the top, with an arc from bedtime to waking. */
export function SleepDial({ bedTime, wakeTime, minutes, isLarge = false }: SleepDialProps) {
  const getColor = useColors(['inset', 'sleep']);
  const size = isLarge ? SIZES.large : SIZES.regular;
  const center = size / 2;
  const ringWidth = size * RING_SHARE_OF_SIZE;
  const radius = center - ringWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = { cx: center, cy: center, r: radius, strokeWidth: ringWidth, fill: 'none' };
  const arcLength = (countClockMinutesBetween(bedTime, wakeTime) / minutesInDay) * circumference;
  const startDegrees = (toClockMinutes(bedTime) / minutesInDay) * 360 - 90;

  function renderArcEnd(icon: LucideIcon, time: string) {
    const { x, y } = getPoint(toClockMinutes(time), radius, size);
    return (
      <View
        className="absolute items-center justify-center rounded-full bg-sleep"
        style={{
          left: x - ringWidth / 2,
          top: y - ringWidth / 2,
          width: ringWidth,
          height: ringWidth,
        }}
      >
        <Icon icon={icon} color="surface" size={ringWidth * 0.58} />
      </View>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatMinutes(minutes)} of sleep`}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View aria-hidden className="absolute inset-0">
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={getColor('inset')} />
          <HourTicks size={size} radius={center - ringWidth - TICK_MARGIN} />
          <Circle
            {...ring}
            stroke={getColor('sleep')}
            strokeLinecap="round"
            strokeDasharray={[arcLength, circumference]}
            transform={`rotate(${startDegrees} ${center} ${center})`}
          />
        </Svg>
        {renderArcEnd(Moon, bedTime)}
        {renderArcEnd(Sun, wakeTime)}
      </View>
      {isLarge && <AxisLabel label="Midnight" />}
      <Duration minutes={minutes} isLarge={isLarge} />
      {isLarge && <AxisLabel label="Noon" />}
    </View>
  );
}

/** The dial has a fixed size, so its texts do not grow. */
function Duration({ minutes, isLarge }: { minutes: number; isLarge: boolean }) {
  const [hourText, minuteText] = formatHours(minutes).split(':');
  const parts = [
    { value: hourText, unit: 'h' },
    { value: minuteText, unit: 'm' },
  ];
  return (
    <View className={cn('flex-row gap-1', isLarge && 'my-4')}>
      {parts.map(({ value, unit }) => (
        <View key={unit} className="flex-row items-baseline">
          <Text
            allowFontScaling={false}
            variant={isLarge ? 'title' : 'section'}
            className="tabular-nums"
          >
            {value}
          </Text>
          <Text allowFontScaling={false} className="text-muted">
            {unit}
          </Text>
        </View>
      ))}
    </View>
  );
}

function AxisLabel({ label }: { label: string }) {
  return (
    <Text allowFontScaling={false} className="text-muted text-xs">
      {label}
    </Text>
  );
}

function HourTicks({ size, radius }: { size: number; radius: number }) {
  const color = useColor('muted');
  return HOURS.map((hour) => {
    const isMajor = hour % 6 === 0;
    const outer = getPoint(hour * minutesInHour, radius, size);
    const inner = getPoint(hour * minutesInHour, radius - (isMajor ? 5 : 2), size);
    return (
      <Line
        key={hour}
        x1={outer.x}
        y1={outer.y}
        x2={inner.x}
        y2={inner.y}
        stroke={color}
        strokeOpacity={isMajor ? 0.9 : 0.45}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
    );
  });
}
