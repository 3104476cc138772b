import { cn } from 'heroui-native';
import { useMemo } from 'react';
import { View } from 'react-native';

import { getBoundingRegion } from '@/lib/run/map-region';
import { getMapLines } from '@/lib/run/outline';
import type { Route } from '@/lib/run/route';
import { ThemedMap } from './ThemedMap';

interface RouteMapProps {
  route: Route;
  /** Overrides the height of 240 points. */
  className?: string;
}

/** A still map of a finished route. Renders nothing for an empty `route`. */
export function RouteMap({ route, className }: RouteMapProps) {
  const lines = useMemo(() => getMapLines(route), [route]);
  const region = useMemo(() => getBoundingRegion(lines.flat()), [lines]);
  const start = route[0];
  const end = route.at(-1);
  if (!start || !end) return null;
  return (
    <View
      accessible
      role="img"
      aria-label="Map of the route"
      className={cn('h-60 overflow-hidden', className)}
    >
      <ThemedMap
        cameraMode="fixed"
        region={region}
        lines={lines}
        markers={[
          { kind: 'start', coordinate: start },
          { kind: 'end', coordinate: end },
        ]}
      />
    </View>
  );
}
