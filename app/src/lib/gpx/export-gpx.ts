import { XMLBuilder } from 'fast-xml-parser';

import { splitSegments, type Route, type RoutePoint } from '../run/route';
import { hideRouteEnds } from './hide-route-ends';

/** XML 1.0 cannot represent these, even escaped. */
const INVALID_XML_CHARACTER_PATTERN = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const builder = new XMLBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  format: true,
  indentBy: ' ',
});

export interface ExportedWorkout {
  id: string;
  name: string;
  /** Other apps recognise "running", "walking", "hiking" and "cycling". */
  type: string;
  route: Route;
}

function toPointElement({ lat, lng, t, alt }: RoutePoint) {
  return {
    '@lat': lat.toFixed(7),
    '@lon': lng.toFixed(7),
    ele: alt?.toFixed(1),
    time: new Date(t).toISOString(),
  };
}

/** Returns a GPX 1.1 file, or null when no part of the route remains to export. */
export function exportGpx(workout: ExportedWorkout, { hidesEnds = true } = {}): string | null {
  const route = hidesEnds ? hideRouteEnds(workout.route) : workout.route;
  if (route.length === 0) return null;
  return builder.build({
    '?xml': { '@version': '1.0', '@encoding': 'UTF-8' },
    gpx: {
      '@version': '1.1',
      '@creator': 'Dayleaf',
      '@xmlns': 'http://www.topografix.com/GPX/1/1',
      '@xmlns:dayleaf': 'urn:dayleaf:gpx:1',
      trk: {
        name: workout.name.replace(INVALID_XML_CHARACTER_PATTERN, ''),
        type: workout.type.replace(INVALID_XML_CHARACTER_PATTERN, ''),
        extensions: { 'dayleaf:workoutId': workout.id },
        trkseg: splitSegments(route).map((segment) => ({ trkpt: segment.map(toPointElement) })),
      },
    },
  });
}
