import { parseISO } from 'date-fns';

import { isValidCoordinate, type Coordinate } from '../run/geometry';
import { MAX_ROUTE_POINT_COUNT } from '../run/route';
import { GpxError } from './errors';
import { findDescendantText, getChildren, getChildText, parseGpxElement } from './xml';

/** The extension elements of Apple Health, RunnerUp and OpenTracks, all in metres. */
const ACCURACY_ELEMENT_NAMES = ['hAcc', 'accuracy', 'accuracy_horizontal'];
const TIME_WITHOUT_ZONE_PATTERN = /[T ][\d:.,]+$/;

export interface GpxPoint extends Coordinate {
  /** Epoch milliseconds. */
  t: number | null;
  /** Metres above sea level. */
  alt?: number;
  /** Radius of uncertainty in metres. */
  accuracy?: number;
}

export interface ParsedGpx {
  /** Every track point, in file order. No segment is empty. */
  segments: GpxPoint[][];
  name: string | null;
  /** The activity type as the file states it; GPX defines no vocabulary. */
  type: string | null;
  /** Present in a file that `exportGpx` wrote. */
  workoutId: string | null;
}

function parseNumber(text: string | null): number {
  return text === null ? NaN : Number(text);
}

/** GPX times are UTC, also when they state no zone. */
function parseTime(text: string | null): number | null {
  if (!text?.includes(':')) return null;
  const time = parseISO(TIME_WITHOUT_ZONE_PATTERN.test(text) ? `${text}Z` : text).getTime();
  return Number.isNaN(time) ? null : time;
}

function parsePoint(element: unknown, index: number): GpxPoint {
  const point: GpxPoint = {
    lat: parseNumber(getChildText(element, '@lat')),
    lng: parseNumber(getChildText(element, '@lon')),
    t: parseTime(getChildText(element, 'time')),
  };
  if (!isValidCoordinate(point)) {
    throw new GpxError('malformed', `trkpt at index ${index} has a missing or invalid lat or lon`);
  }
  const alt = parseNumber(getChildText(element, 'ele'));
  if (Number.isFinite(alt)) point.alt = alt;
  const accuracy = parseNumber(findDescendantText(element, ACCURACY_ELEMENT_NAMES));
  if (accuracy > 0) point.accuracy = accuracy;
  return point;
}

/** Reads the tracks of a GPX 1.0 or 1.1 file, or throws a `GpxError`. */
export function parseGpx(text: string): ParsedGpx {
  const root = parseGpxElement(text);
  const getSegmentElements = (track: unknown) =>
    getChildren(track, 'trkseg')
      .map((segment) => getChildren(segment, 'trkpt'))
      .filter((points) => points.length > 0);
  const tracks = getChildren(root, 'trk').filter((track) => getSegmentElements(track).length > 0);
  const segments = tracks.flatMap(getSegmentElements);

  const pointCount = segments.reduce((sum, points) => sum + points.length, 0);
  if (pointCount > MAX_ROUTE_POINT_COUNT) throw new GpxError('too_many_points');

  const [track] = tracks;
  const [metadata = root] = getChildren(root, 'metadata');
  return {
    segments: segments.map((points) => points.map(parsePoint)),
    name: getChildText(track, 'name') ?? getChildText(metadata, 'name'),
    type: getChildText(track, 'type'),
    workoutId: getChildText(getChildren(track, 'extensions')[0], 'workoutId'),
  };
}
