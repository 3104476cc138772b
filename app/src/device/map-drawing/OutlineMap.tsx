import { memo, type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { G, Polyline } from 'react-native-svg';

import { addOffset, type Coordinate, getOffset } from '@/lib/run/geometry';
import type { MapLine, MapViewProps } from '../map';
import { MarkerShape } from './MarkerShape';

export const LINE_WIDTH = 5;

/** The drawing's units are metres east and south of `origin`. */
export interface Viewport {
  origin: Coordinate;
  x: number;
  y: number;
  width: number;
  height: number;
}

interface LineStyle {
  origin: Coordinate;
  color: string;
  widthMeters: number;
}

const Line = memo(function Line({
  line,
  origin,
  color,
  widthMeters,
}: LineStyle & { line: MapLine }) {
  const points = line.map((coordinate) => {
    const { x, y } = getOffset(origin, coordinate);
    return `${x.toFixed(1)},${(-y).toFixed(1)}`;
  });
  return (
    <Polyline
      points={points.join(' ')}
      fill="none"
      stroke={color}
      strokeWidth={widthMeters}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

export const OutlineLines = memo(function OutlineLines({
  lines,
  ...style
}: LineStyle & { lines: readonly MapLine[] }) {
  return lines.map((line, index) => <Line key={index} line={line} {...style} />);
});

interface OutlineMapProps extends MapViewProps {
  renderBackground?(viewport: Viewport): ReactNode;
}

/** Draws a route to scale, without map tiles. */
export function OutlineMap(props: OutlineMapProps) {
  const { region, cameraMode, lines, pendingLines = [], markers, colors, onDrag } = props;
  const [origin] = useState(region.center);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [draggedCenter, setDraggedCenter] = useState(region.center);
  const dragStart = useRef({ pageX: 0, pageY: 0, center: region.center });

  const center = cameraMode === 'free' ? draggedCenter : region.center;
  const metersPerPoint = Math.max(
    region.widthMeters / size.width,
    region.heightMeters / size.height,
  );
  const centerOffset = getOffset(origin, center);
  const width = size.width * metersPerPoint;
  const height = size.height * metersPerPoint;
  const x = centerOffset.x - width / 2;
  const y = -centerOffset.y - height / 2;
  const lineStyle = { origin, color: colors.line, widthMeters: LINE_WIDTH * metersPerPoint };

  function startDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    dragStart.current = { pageX, pageY, center };
  }

  function continueDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    const start = dragStart.current;
    setDraggedCenter(
      addOffset(start.center, {
        x: (start.pageX - pageX) * metersPerPoint,
        y: (pageY - start.pageY) * metersPerPoint,
      }),
    );
    onDrag?.();
  }

  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => cameraMode !== 'fixed'}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
    >
      {Number.isFinite(metersPerPoint) && (
        <Svg width={size.width} height={size.height} viewBox={`${x} ${y} ${width} ${height}`}>
          {props.renderBackground?.({ origin, x, y, width, height })}
          <OutlineLines lines={lines} {...lineStyle} />
          <OutlineLines lines={pendingLines} {...lineStyle} />
          {markers.map(({ kind, coordinate }) => {
            const offset = getOffset(origin, coordinate);
            const transform = `translate(${offset.x} ${-offset.y}) scale(${metersPerPoint})`;
            return (
              <G key={kind} transform={transform}>
                <MarkerShape kind={kind} colors={colors} />
              </G>
            );
          })}
        </Svg>
      )}
    </View>
  );
}
