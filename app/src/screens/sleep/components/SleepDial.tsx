import { minutesInDay, minutesInHour } from 'date-fns/constants';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { Text } from '@/components/Text';
import { useColor, useColors } from '@/components/theme/colors';
import { getDialPoint } from '@/lib/sleep/dial';
import { formatHours } from '@/lib/sleep/entry';
import { countClockMinutesBetween, toClockMinutes } from '@/lib/time/clock-minutes';
import { formatMinutes } from '@/lib/time/format';

import { DialHandle } from './DialHandle';

const SIZE = 216;
const VIEW_BOX = `${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`;
const RING_WIDTH = 32;
const RING_RADIUS = (SIZE - RING_WIDTH) / 2;
const RING = { r: RING_RADIUS, strokeWidth: RING_WIDTH, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const TICK_RADIUS = SIZE / 2 - RING_WIDTH - 4;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

interface SleepDialProps {
  /** HH:mm. */
  bedTime: string;
  wakeTime: string;
  /** The duration shown in the centre. */
  minutes: number;
  /** Makes the ends of the arc draggable. A screen reader cannot reach them, so offer fields too. */
  onChange?: (change: { bedTime: string } | { wakeTime: string }) => void;
}

/** A 24-hour dial, midnight at the top, with an arc from bedtime to waking. */
export function SleepDial({ bedTime, wakeTime, minutes, onChange }: SleepDialProps) {
  const getColor = useColors(['inset', 'sleep']);
  const arcLength = (countClockMinutesBetween(bedTime, wakeTime) / minutesInDay) * CIRCUMFERENCE;
  const startDegrees = (toClockMinutes(bedTime) / minutesInDay) * 360 - 90;
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatMinutes(minutes)} of sleep`}
      className="items-center justify-center"
      style={{ width: SIZE, height: SIZE }}
    >
      <View aria-hidden className="absolute inset-0">
        <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX}>
          <Circle {...RING} stroke={getColor('inset')} />
          <HourTicks />
          <Circle
            {...RING}
            stroke={getColor('sleep')}
            strokeLinecap="round"
            strokeDasharray={[arcLength, CIRCUMFERENCE]}
            transform={`rotate(${startDegrees})`}
          />
        </Svg>
        <DialHandle
          icon={Moon}
          point={getDialPoint(toClockMinutes(bedTime), RING_RADIUS)}
          onChange={onChange && ((time) => onChange({ bedTime: time }))}
        />
        <DialHandle
          icon={Sun}
          point={getDialPoint(toClockMinutes(wakeTime), RING_RADIUS)}
          onChange={onChange && ((time) => onChange({ wakeTime: time }))}
        />
      </View>
      <AxisLabel label="Midnight" />
      <Duration minutes={minutes} />
      <AxisLabel label="Noon" />
    </View>
  );
}

/** The dial has a fixed size, so its texts do not grow. */
function Duration({ minutes }: { minutes: number }) {
  const [hourText, minuteText] = formatHours(minutes).split(':');
  const parts = [
    { value: hourText, unit: 'h' },
    { value: minuteText, unit: 'm' },
  ];
  return (
    <View className="my-4 flex-row gap-1">
      {parts.map(({ value, unit }) => (
        <View key={unit} className="flex-row items-baseline">
          <Text allowFontScaling={false} variant="title" className="tabular-nums">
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

function HourTicks() {
  const color = useColor('muted');
  return HOURS.map((hour) => {
    const isMajor = hour % 6 === 0;
    const outer = getDialPoint(hour * minutesInHour, TICK_RADIUS);
    const inner = getDialPoint(hour * minutesInHour, TICK_RADIUS - (isMajor ? 5 : 2));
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
