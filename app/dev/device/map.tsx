import { useId } from 'react';
import type { MapViewProps } from '@/device/map';
import { OutlineLines, OutlineMap, type Viewport } from '@/device/map-drawing/OutlineMap';
import { getOffset } from '@/lib/run/geometry';
import { BLOCK_METERS, GRID_ANGLE_DEGREES, GRID_ORIGIN } from './street-grid';

const PALETTES = {
  light: { land: '#E6EBE3', block: '#DFE5DC', street: '#FFF', park: '#CBE3C4', water: '#BFDBEE' },
  dark: { land: '#0A0D0C', block: '#0D110F', street: '#202623', park: '#14291E', water: '#11283A' },
};

// One repeating tile, in blocks. Row 12 is the grid's origin, and y points south.
const TILE_BLOCK_COUNT = 12;
const TILE_METERS = TILE_BLOCK_COUNT * BLOCK_METERS;
const INDEXES = Array.from({ length: TILE_BLOCK_COUNT + 1 }, (_, index) => index);
const MINOR_STREETS = INDEXES.map((index) => `M${index} 0V12M0 ${index}H12`).join('');
const MAIN_STREETS = 'M0 0V12M4 0V12M9 0V12M12 0V12M0 0H12M0 8H12M0 12H12M4 12L9 8';
const RIVER = 'M-1 4.7Q0 4.9 1 4.5T3.5 3.4T7 3.3T9.5 4T11 4.7T13 4.5';
const PARKS = [
  { x: 2, y: 8, width: 2, height: 2 },
  { x: 10, y: 9, width: 1, height: 2 },
  { x: 6, y: 5, width: 3, height: 2 },
  { x: 1, y: 1, width: 2, height: 1 },
];
const PARK_MARGIN = 0.1;
const STREET_WIDTH = 0.07;
const MAIN_STREET_WIDTH = 0.14;

type Palette = (typeof PALETTES)['light'];

function StreetTile({ palette }: { palette: Palette }) {
  return (
    <g transform={`scale(${BLOCK_METERS})`} fill="none">
      <rect width={TILE_BLOCK_COUNT} height={TILE_BLOCK_COUNT} fill={palette.land} />
      {INDEXES.flatMap((x) =>
        INDEXES.filter((y) => (x * 7 + y * y * 3) % 5 < 2).map((y) => (
          <rect key={`${x},${y}`} x={x} y={y} width={1} height={1} fill={palette.block} />
        )),
      )}
      <path d={MINOR_STREETS} stroke={palette.street} strokeWidth={STREET_WIDTH} />
      {PARKS.map(({ x, y, width, height }) => (
        <rect
          key={x}
          x={x + PARK_MARGIN}
          y={y + PARK_MARGIN}
          width={width - 2 * PARK_MARGIN}
          height={height - 2 * PARK_MARGIN}
          rx={0.12}
          fill={palette.park}
          stroke={palette.land}
          strokeWidth={0.1}
        />
      ))}
      <path d={RIVER} stroke={palette.land} strokeWidth={1} />
      <path d={RIVER} stroke={palette.water} strokeWidth={0.7} />
      <path d={MAIN_STREETS} stroke={palette.street} strokeWidth={MAIN_STREET_WIDTH} />
    </g>
  );
}

/** An invented town that repeats in every direction, with a street under every route. */
export function MapView(props: MapViewProps) {
  const patternId = useId();
  const palette = PALETTES[props.theme];

  function renderStreets({ origin, ...area }: Viewport) {
    const { x, y } = getOffset(GRID_ORIGIN, origin);
    // A wider view gets larger blocks, as a real map drops its minor streets.
    const zoomScale = Math.max(1, Math.round(area.width / TILE_METERS));
    return (
      <>
        <pattern
          id={patternId}
          width={TILE_METERS}
          height={TILE_METERS}
          patternUnits="userSpaceOnUse"
          patternTransform={`translate(${-x} ${y}) rotate(${-GRID_ANGLE_DEGREES}) scale(${zoomScale})`}
        >
          <StreetTile palette={palette} />
        </pattern>
        <rect {...area} fill={`url(#${patternId})`} />
        <OutlineLines
          lines={props.lines}
          origin={origin}
          color={palette.street}
          widthMeters={MAIN_STREET_WIDTH * BLOCK_METERS * zoomScale}
        />
      </>
    );
  }

  return <OutlineMap {...props} renderBackground={renderStreets} />;
}
