import { addOffset, type Coordinate } from '@/lib/run/geometry';

export const GRID_ORIGIN: Coordinate = { lat: 52.5, lng: 13.4 };
export const BLOCK_METERS = 120;
/** Anticlockwise. */
export const GRID_ANGLE_DEGREES = 10;

/** Returns the position that is `column` blocks east and `row` blocks north along the streets. */
export function getGridCoordinate(column: number, row: number): Coordinate {
  const angle = (GRID_ANGLE_DEGREES * Math.PI) / 180;
  return addOffset(GRID_ORIGIN, {
    x: BLOCK_METERS * (column * Math.cos(angle) - row * Math.sin(angle)),
    y: BLOCK_METERS * (column * Math.sin(angle) + row * Math.cos(angle)),
  });
}
