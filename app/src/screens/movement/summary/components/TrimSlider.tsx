import { Slider } from 'heroui-native';
import { useMemo } from 'react';
import { View } from 'react-native';

import { sampleSpeeds } from '@/lib/movement/route-profiles';
import type { Route } from '@/lib/run/route';
import { formatTimerDuration } from '@/lib/time/format';

const BAR_COUNT = 44;
const MAX_BAR_HEIGHT = 48;
const MIN_BAR_HEIGHT = 3;
const THUMB_LABELS = ['Start', 'End'];

/** Seconds from the start of the route. */
export type TrimRange = [start: number, end: number];

interface TrimSliderProps {
  route: Route;
  totalSeconds: number;
  range: TrimRange;
  onChange: (range: TrimRange) => void;
  onChangeEnd: (range: TrimRange) => void;
}

function toRange(value: number | number[]): TrimRange {
  const [start = 0, end = 0] = [value].flat();
  return [start, end];
}

/** A range slider under the route's speed over time, where a stop shows as a flat stretch. */
export function TrimSlider({ route, totalSeconds, range, onChange, onChangeEnd }: TrimSliderProps) {
  const speeds = useMemo(() => sampleSpeeds(route, BAR_COUNT), [route]);
  const topSpeed = Math.max(...speeds) || 1;
  const [start, end] = range;
  return (
    <View className="gap-2">
      <View
        aria-hidden
        className="flex-row items-end gap-0.5 px-3.5"
        style={{ height: MAX_BAR_HEIGHT }}
      >
        {speeds.map((speed, index) => {
          const seconds = ((index + 0.5) / BAR_COUNT) * totalSeconds;
          const isKept = start <= seconds && seconds <= end;
          return (
            <View
              key={index}
              className={`flex-1 rounded-full ${isKept ? 'bg-movement' : 'bg-separator'}`}
              style={{ height: Math.max(MIN_BAR_HEIGHT, (speed / topSpeed) * MAX_BAR_HEIGHT) }}
            />
          );
        })}
      </View>
      <Slider
        value={range}
        maxValue={totalSeconds}
        onChange={(value) => onChange(toRange(value))}
        onChangeEnd={(value) => onChangeEnd(toRange(value))}
      >
        <Slider.Track>
          <Slider.Fill />
          {range.map((seconds, index) => (
            <Slider.Thumb
              key={index}
              index={index}
              aria-label={THUMB_LABELS[index]}
              aria-valuenow={seconds}
              aria-valuemin={0}
              aria-valuemax={totalSeconds}
              aria-valuetext={formatTimerDuration(seconds)}
            />
          ))}
        </Slider.Track>
      </Slider>
    </View>
  );
}
