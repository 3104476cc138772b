import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Text } from '@/components/Text';
import { useColors } from '@/components/theme/colors';
import type { CurrentCycle } from '@/lib/cycle/cycle-history';
import { isFertileDate } from '@/lib/cycle/predict-cycle';
import { countDaysBetween, listDates, shiftDate } from '@/lib/time/calendar';

const SIZE = 256;
const RADIUS = 109;
const TRACK_WIDTH = 24;
const MARKER_RADIUS = 16;
// The opening at the top, between the last day and the first.
const GAP_RADIANS = 0.36;

/** The days of the cycle, clockwise from the top, with its period, fertile window and today. */
export function CycleRing({ cycle }: { cycle: CurrentCycle }) {
  const getColor = useColors(['cycle', 'calm', 'muted', 'foreground', 'surface']);
  const { lastStart, periodEnd, fertileStart, fertileEnd, cycleDay, cycleLength } = cycle;
  const lastIndex = Math.max(cycleLength, cycleDay) - 1;
  const lastDate = shiftDate(lastStart, lastIndex);

  function getAngle(date: string): number {
    // The fertile window of a very short cycle starts before the cycle does.
    const index = Math.max(0, countDaysBetween(lastStart, date));
    return GAP_RADIANS / 2 + ((2 * Math.PI - GAP_RADIANS) * index) / lastIndex;
  }

  function getCenter(date: string) {
    const angle = getAngle(date);
    return { cx: SIZE / 2 + RADIUS * Math.sin(angle), cy: SIZE / 2 - RADIUS * Math.cos(angle) };
  }

  function renderArc(fromDate: string, toDate: string, stroke: string, strokeOpacity = 1) {
    const [from, to] = [getCenter(fromDate), getCenter(toDate)];
    const largeArcFlag = Number(getAngle(toDate) - getAngle(fromDate) > Math.PI);
    if (from.cx === to.cx && from.cy === to.cy) {
      return <Circle {...from} r={TRACK_WIDTH / 2} fill={stroke} />;
    }
    return (
      <Path
        d={`M${from.cx} ${from.cy}A${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${to.cx} ${to.cy}`}
        fill="none"
        stroke={stroke}
        strokeOpacity={strokeOpacity}
        strokeWidth={TRACK_WIDTH}
        strokeLinecap="round"
      />
    );
  }

  const todayCenter = getCenter(shiftDate(lastStart, cycleDay - 1));
  return (
    <View className="items-center justify-center self-center" style={{ width: SIZE, height: SIZE }}>
      <View aria-hidden className="absolute inset-0">
        <Svg width={SIZE} height={SIZE}>
          {renderArc(lastStart, lastDate, getColor('muted'), 0.16)}
          {renderArc(fertileStart, fertileEnd, getColor('calm'))}
          {renderArc(lastStart, periodEnd, getColor('cycle'))}
          {listDates(lastStart, lastDate).map((date) => (
            <Circle
              key={date}
              {...getCenter(date)}
              r={2}
              fill={getColor(date <= periodEnd || isFertileDate(cycle, date) ? 'surface' : 'muted')}
              fillOpacity={0.6}
            />
          ))}
          <Circle
            {...todayCenter}
            r={MARKER_RADIUS}
            fill={getColor('surface')}
            stroke={getColor('foreground')}
            strokeWidth={3}
          />
          <Circle {...todayCenter} r={5} fill={getColor('foreground')} />
        </Svg>
      </View>
      <Text variant="display">Day {cycleDay}</Text>
      <Text maxFontSizeMultiplier={1.3} className="max-w-42 text-center text-muted">
        {cycle.summary}
      </Text>
    </View>
  );
}
