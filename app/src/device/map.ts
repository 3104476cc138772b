import type { Coordinate } from '@/lib/run/geometry';
import type { MapRegion } from '@/lib/run/map-region';

export type MapLine = readonly Coordinate[];

export interface MapMarker {
  /** A map holds at most one marker of each kind. */
  kind: 'start' | 'end' | 'position';
  coordinate: Coordinate;
}

export interface MapColors {
  line: string;
  start: string;
  end: string;
  /** The inside of the start marker, and the ring of the position marker. */
  markerContrast: string;
  /** Shown where there are no map tiles. */
  background: string;
}

/** A map fills its parent. Screen readers get its description from that parent. */
export interface MapViewProps {
  region: MapRegion;
  /**
   * `fixed` shows `region` and takes no touches. `following` moves with `region.center` and keeps
   * the member's zoom. `free` stays where the member has dragged it.
   */
  cameraMode: 'fixed' | 'following' | 'free';
  /** Only the lines that changed are redrawn. */
  lines: readonly MapLine[];
  /** The short end of a route that is still growing. */
  pendingLines?: readonly MapLine[];
  /** A marker may be added only at index 0, and not after the first line. */
  markers: readonly MapMarker[];
  theme: 'light' | 'dark';
  colors: MapColors;
  /** Points at the bottom that other views cover. The map's logo and legal link stay above them. */
  bottomInset?: number;
  onDrag?(): void;
}
