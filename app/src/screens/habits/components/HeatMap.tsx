import { useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Text } from '@/components/Text';
import { useColors } from '@/components/theme/colors';
import { getWeekdayName } from '@/lib/habits/schedule';
import { getWeekStart, listDates, shiftDate } from '@/lib/time/calendar';
import { formatDate, formatRelativeDate } from '@/lib/time/format';
import { useToday } from '@/stores/clock';

const WEEK_COUNT = 18;
const CELL_GAP = 3;
const UNSCHEDULED_DOT_SIZE = 3;
const LABELLED_WEEKDAYS = [1, 3, 5, 7];
const LABEL_CLASS_NAME = 'text-muted text-xs';

interface HeatMapProps {
  /** Describes the data to a screen reader. */
  summary: string;
  /** Names evenly spaced ratios from 0 to 1. */
  legend: string[];
  /** `ratio` is from 0 to 1, or null on a day with nothing scheduled. */
  getDay: (date: string) => { ratio: number | null; description: string };
}

function getOpacity(ratio: number): number {
  return ratio === 0 ? 1 : 0.15 + 0.85 * ratio ** 2;
}

/** One column per week up to today, Monday at the top. A touch shows that day's description. */
export function HeatMap({ summary, legend, getDay }: HeatMapProps) {
  const today = useToday();
  const getColor = useColors(['accent', 'separator', 'foreground']);
  const [cellPitch, setCellPitch] = useState(0);
  const [selectedDate, setSelectedDate] = useState<string>();
  const dates = listDates(shiftDate(getWeekStart(today), -7 * (WEEK_COUNT - 1)), today);
  const getFill = (ratio: number) => getColor(ratio > 0 ? 'accent' : 'separator');

  function selectDate({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    const row = Math.min(6, Math.max(0, Math.floor(locationY / cellPitch)));
    setSelectedDate(dates[Math.floor(locationX / cellPitch) * 7 + row]);
  }

  function renderCell(date: string, index: number) {
    const { ratio } = getDay(date);
    const size = ratio === null ? UNSCHEDULED_DOT_SIZE : cellPitch - CELL_GAP;
    const margin = (cellPitch - size) / 2;
    return (
      <Rect
        key={date}
        x={Math.floor(index / 7) * cellPitch + margin}
        y={(index % 7) * cellPitch + margin}
        width={size}
        height={size}
        rx={cellPitch / 4}
        fill={getFill(ratio ?? 0)}
        fillOpacity={getOpacity(ratio ?? 0)}
        stroke={getColor('foreground')}
        strokeWidth={date === selectedDate ? 2 : 0}
      />
    );
  }

  return (
    <View accessible role="img" aria-label={summary} className="gap-2">
      <View
        className="mt-5 ml-4.5"
        style={{ aspectRatio: WEEK_COUNT / 7 }}
        onLayout={({ nativeEvent }) => setCellPitch(nativeEvent.layout.width / WEEK_COUNT)}
      >
        {cellPitch > 0 && (
          <>
            <AxisLabels dates={dates} cellPitch={cellPitch} />
            <Svg width={cellPitch * WEEK_COUNT} height={cellPitch * 7}>
              {dates.map(renderCell)}
            </Svg>
          </>
        )}
        <View
          className="absolute inset-0"
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectDate}
          onResponderMove={selectDate}
          onResponderTerminate={() => setSelectedDate(undefined)}
        />
      </View>
      <View className="min-h-4.5 flex-row flex-wrap items-center justify-end gap-x-3">
        {selectedDate ? (
          <Text className="font-semibold text-sm">
            {formatRelativeDate(selectedDate, today)} · {getDay(selectedDate).description}
          </Text>
        ) : (
          legend.map((label, index) => {
            const ratio = index / (legend.length - 1);
            return (
              <View key={label} className="flex-row items-center gap-1.5">
                <View
                  className="size-3 rounded-sm"
                  style={{ backgroundColor: getFill(ratio), opacity: getOpacity(ratio) }}
                />
                <Text className={LABEL_CLASS_NAME}>{label}</Text>
              </View>
            );
          })
        )}
      </View>
    </View>
  );
}

function AxisLabels({ dates, cellPitch }: { dates: string[]; cellPitch: number }) {
  // A month is named above the week of its 1st, except in the last column, where it would not fit.
  const monthLabels = dates
    .slice(0, 7 * (WEEK_COUNT - 1))
    .flatMap((date, index) =>
      date.endsWith('-01')
        ? { text: formatDate(date, 'MMM'), left: Math.floor(index / 7) * cellPitch, top: -20 }
        : [],
    );
  const weekdayLabels = LABELLED_WEEKDAYS.map((weekday) => ({
    text: getWeekdayName(weekday).charAt(0),
    left: -18,
    top: (weekday - 0.5) * cellPitch - 8,
  }));
  return [...monthLabels, ...weekdayLabels].map(({ text, left, top }) => (
    <View key={text} className="absolute" style={{ left, top }}>
      <Text allowFontScaling={false} className={LABEL_CLASS_NAME}>
        {text}
      </Text>
    </View>
  ));
}
