import { Fragment, type ReactNode, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import type { AxisScale } from '@/lib/charts/axis-scale';

import { Text } from '../Text';

const X_LABEL_WIDTH = 64;
const AXIS_CHARACTER_WIDTH = 8;

export interface ChartColumn {
  /** Shown under the column. Leave most columns of a long chart without one. */
  axisLabel?: string;
  /** Shown while the column is touched, e.g. "Mon 4 Jan · 7.5 h". */
  detail: string;
}

export interface ChartAxisProps {
  /** Describes the data to a screen reader. */
  summary: string;
  height?: number;
  formatAxisValue?: (value: number) => string;
  /** Draws a tick of the value axis in place of its text. */
  renderAxisValue?: (value: number) => ReactNode;
}

interface ChartFrameProps extends ChartAxisProps {
  columns: ChartColumn[];
  scale: AxisScale;
  /** Draws the marks. Each column is `width / columns.length` wide. */
  renderPlot: (size: { width: number; height: number }) => ReactNode;
}

/** The axes, grid, touch readout and text summary that every chart shares. */
export function ChartFrame({
  summary,
  columns,
  scale,
  height = 120,
  formatAxisValue = String,
  renderAxisValue = (value) => <AxisLabel label={formatAxisValue(value)} />,
  renderPlot,
}: ChartFrameProps) {
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const columnWidth = width / columns.length;
  const selectedColumn = selectedIndex === null ? undefined : columns[selectedIndex];
  const tickLabels = scale.ticks.map(formatAxisValue);
  const axisWidth = Math.max(...tickLabels.map((label) => label.length)) * AXIS_CHARACTER_WIDTH;

  function selectColumn({ nativeEvent }: GestureResponderEvent) {
    const index = Math.floor(nativeEvent.locationX / columnWidth);
    setSelectedIndex(Math.min(columns.length - 1, Math.max(0, index)));
  }

  return (
    <View accessible role="img" aria-label={summary} className="flex-row gap-2 pt-3 pb-6">
      <View className="-my-2 justify-between" style={{ minWidth: axisWidth }}>
        {[...scale.ticks].reverse().map((tick) => (
          <Fragment key={tick}>{renderAxisValue(tick)}</Fragment>
        ))}
      </View>
      <View
        className="flex-1"
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View className="absolute inset-0 justify-between">
          {scale.ticks.map((tick) => (
            <View key={tick} className="h-px bg-separator" />
          ))}
        </View>
        {width > 0 && renderPlot({ width, height })}
        {width > 0 && <ColumnLabels columns={columns} width={width} />}
        {selectedColumn && selectedIndex !== null && (
          <Readout detail={selectedColumn.detail} x={(selectedIndex + 0.5) * columnWidth} />
        )}
        <View
          className="absolute inset-0"
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectColumn}
          onResponderMove={selectColumn}
          onResponderTerminate={() => setSelectedIndex(null)}
        />
      </View>
    </View>
  );
}

function AxisLabel({ label }: { label: string }) {
  return (
    <Text allowFontScaling={false} numberOfLines={1} className="text-muted text-xs tabular-nums">
      {label}
    </Text>
  );
}

function ColumnLabels({ columns, width }: { columns: ChartColumn[]; width: number }) {
  const columnWidth = width / columns.length;
  return columns.map(({ axisLabel }, index) => {
    if (!axisLabel) return null;
    // A label wider than its column is kept inside the plot's edges.
    const halfWidth = (axisLabel.length * AXIS_CHARACTER_WIDTH) / 2.4;
    const center = Math.min(width - halfWidth, Math.max(halfWidth, (index + 0.5) * columnWidth));
    return (
      <View
        key={index}
        className="absolute -bottom-6 items-center"
        style={{ left: center - X_LABEL_WIDTH / 2, width: X_LABEL_WIDTH }}
      >
        <AxisLabel label={axisLabel} />
      </View>
    );
  });
}

function Readout({ detail, x }: { detail: string; x: number }) {
  return (
    <>
      <View className="absolute inset-y-0 w-px bg-muted" style={{ left: x }} />
      <View className="absolute inset-x-0 -top-5 items-center">
        <View className="rounded-full bg-foreground px-3 py-1">
          <Text maxFontSizeMultiplier={1.3} className="font-semibold text-background text-xs">
            {detail}
          </Text>
        </View>
      </View>
    </>
  );
}
