import { View } from 'react-native';
import { BarChart as BarPlot } from 'react-native-gifted-charts';

import { type AxisScale, computeAxisScale } from '@/lib/charts/axis-scale';

import { type ColorName, useColors } from '../theme/colors';
import { type ChartAxisProps, type ChartColumn, ChartFrame } from './ChartFrame';
import { BARE_PLOT_PROPS, PLOT_CLASS_NAME } from './plot-props';

const MAXIMUM_BAR_WIDTH = 28;
const BAR_SHARE_OF_COLUMN = 0.62;
const DIMMED_ALPHA_HEX = '66';

export interface Bar extends ChartColumn {
  /** Null is a column without data. */
  value: number | null;
  color?: ColorName;
  isDimmed?: boolean;
}

interface BarChartProps extends ChartAxisProps {
  bars: Bar[];
  color: ColorName;
  /** Defaults to round ticks from zero. */
  scale?: AxisScale;
}

export function BarChart({ bars, color, scale, ...frameProps }: BarChartProps) {
  const getColor = useColors(bars.map((bar) => bar.color ?? color));
  const axisScale = scale ?? computeAxisScale([0, ...bars.map((bar) => bar.value)]);
  return (
    <ChartFrame
      {...frameProps}
      columns={bars}
      scale={axisScale}
      renderPlot={({ width, height }) => {
        const columnWidth = width / bars.length;
        const barWidth = Math.min(MAXIMUM_BAR_WIDTH, columnWidth * BAR_SHARE_OF_COLUMN);
        return (
          <View className={PLOT_CLASS_NAME} style={{ marginLeft: (columnWidth - barWidth) / 2 }}>
            <BarPlot
              {...BARE_PLOT_PROPS}
              disablePress
              data={bars.map((bar) => ({
                value: (bar.value ?? axisScale.minimum) - axisScale.minimum,
                frontColor: getColor(bar.color ?? color) + (bar.isDimmed ? DIMMED_ALPHA_HEX : ''),
              }))}
              width={width}
              height={height}
              maxValue={axisScale.maximum - axisScale.minimum}
              barWidth={barWidth}
              barBorderRadius={barWidth / 3.5}
              spacing={columnWidth - barWidth}
              initialSpacing={0}
            />
          </View>
        );
      }}
    />
  );
}
