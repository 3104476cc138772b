import { View } from 'react-native';
import { LineChart as LinePlot } from 'react-native-gifted-charts';

import { type AxisScale, computeAxisScale } from '@/lib/charts/axis-scale';

import { type ColorName, useColors } from '../theme/colors';
import { type ChartAxisProps, type ChartColumn, ChartFrame } from './ChartFrame';
import { BARE_PLOT_PROPS, PLOT_CLASS_NAME } from './plot-props';

const DENSE_COLUMN_COUNT = 45;

export interface LineSeries {
  color: ColorName;
  /** One value per column; null is a column without data. */
  values: (number | null)[];
  /** One colour per column, where points differ from the line. */
  pointColors?: ColorName[];
  /** Draws only the line or only the points. */
  marks?: 'line' | 'points';
  /** Fills the area under the line and hides its points, for a profile such as altitude. */
  isArea?: boolean;
}

interface LineChartProps extends ChartAxisProps {
  columns: ChartColumn[];
  series: LineSeries[];
  /** Defaults to round ticks around the values. */
  scale?: AxisScale;
  /** Joins points across columns without data, for occasional readings such as weight. */
  isContinuous?: boolean;
}

function getAreaProps(color: string) {
  return {
    areaChart: true,
    hideDataPoints: true,
    startFillColor: color,
    endFillColor: color,
    startOpacity: 0.35,
    endOpacity: 0.03,
  };
}

export function LineChart({ series, scale, isContinuous = false, ...frameProps }: LineChartProps) {
  const getColor = useColors(series.flatMap((line) => [line.color, ...(line.pointColors ?? [])]));
  const axisScale = scale ?? computeAxisScale(series.flatMap((line) => line.values));
  const columnCount = frameProps.columns.length;
  return (
    <ChartFrame
      {...frameProps}
      scale={axisScale}
      renderPlot={({ width, height }) =>
        series.map(({ color, values, pointColors, marks, isArea }, seriesIndex) => (
          <View key={seriesIndex} className={PLOT_CLASS_NAME}>
            <LinePlot
              {...BARE_PLOT_PROPS}
              data={values.map((value, index) => ({
                value: value === null ? undefined : value - axisScale.minimum,
                dataPointColor: getColor(pointColors?.[index] ?? color),
              }))}
              width={width}
              height={height}
              maxValue={axisScale.maximum - axisScale.minimum}
              spacing={width / columnCount}
              initialSpacing={width / columnCount / 2}
              color={marks === 'points' ? 'transparent' : getColor(color)}
              hideDataPoints={marks === 'line'}
              thickness={pointColors ? 1.25 : 2}
              dataPointsRadius={columnCount > DENSE_COLUMN_COUNT ? 2.25 : 3.75}
              interpolateMissingValues={isContinuous}
              extrapolateMissingValues={false}
              {...(isArea && getAreaProps(getColor(color)))}
            />
          </View>
        ))
      }
    />
  );
}
