import { Circle } from 'react-native-svg';

import type { MapColors, MapMarker } from '../map';

/** The side of the square, centred on the origin, that holds every shape. */
export const MARKER_SIZE = 44;

export function MarkerShape({ kind, colors }: { kind: MapMarker['kind']; colors: MapColors }) {
  if (kind === 'start') {
    return <Circle r={6.5} fill={colors.markerContrast} stroke={colors.start} strokeWidth={3.5} />;
  }
  if (kind === 'end') {
    return <Circle r={6} fill={colors.end} stroke={colors.markerContrast} strokeWidth={2} />;
  }
  return (
    <>
      <Circle r={MARKER_SIZE / 2} fill={colors.line} opacity={0.25} />
      <Circle r={9} fill={colors.line} stroke={colors.markerContrast} strokeWidth={3} />
    </>
  );
}
