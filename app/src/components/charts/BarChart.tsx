import { View } from 'react-native';
import { BarChart as BarPlot } from 'react-native-gifted-charts';
import Svg, { Line } from 'react-native-svg';

import { type AxisScale, computeAxisScale } from '@/lib/charts/axis-scale';

import { type ColorName, useColor, useColors } from '../theme/colors';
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
  /** Drawn as a dashed line. The default scale includes it. */
  goal?: number;
}

export function BarChart({ bars, color, scale, goal, ...frameProps }: BarChartProps) {
  const getColor = useColors(bars.map((bar) => bar.color ?? color));
  const axisScale = scale ?? computeAxisScale([0, goal ?? null, ...bars.map((bar) => bar.value)]);
  const valueRange = axisScale.maximum - axisScale.minimum;
  return (
    <ChartFrame
      {...frameProps}
      columns={bars}
      scale={axisScale}
      renderPlot={({ width, height }) => {
        const columnWidth = width / bars.length;
        const barWidth = Math.min(MAXIMUM_BAR_WIDTH, columnWidth * BAR_SHARE_OF_COLUMN);
        return (
          <>
            {goal !== undefined && (
              <GoalLine width={width} top={((axisScale.maximum - goal) / valueRange) * height} />
            )}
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
                maxValue={valueRange}
                barWidth={barWidth}
                barBorderRadius={barWidth / 3.5}
                spacing={columnWidth - barWidth}
                initialSpacing={0}
              />
            </View>
          </>
        );
      }}
    />
  );
}

function GoalLine({ width, top }: { width: number; top: number }) {
  const color = useColor('muted');
  return (
    <View className="absolute" style={{ top: top - 1 }}>
      <Svg width={width} height={2}>
        <Line x1={0} x2={width} y1={1} y2={1} stroke={color} strokeDasharray={[3, 4]} />
      </Svg>
    </View>
  );
}
