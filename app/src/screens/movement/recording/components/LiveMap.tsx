import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Satellite from 'lucide-react-native/icons/satellite';
import { useState } from 'react';
import { View } from 'react-native';

import { Glow } from '@/components/Glow';
import { IconBadge } from '@/components/IconBadge';
import { IconButton } from '@/components/IconButton';
import type { MapMarker } from '@/device/map';
import type { Coordinate } from '@/lib/run/geometry';
import { EMPTY_LIVE_LINES } from '@/lib/run/live-lines';
import type { RunSnapshot } from '@/stores/run';

import { ThemedMap } from '../../components/ThemedMap';

const VISIBLE_SIZE = { widthMeters: 800, heightMeters: 400 };
/** The panel's rounded corners cover this many points of the map. */
export const PANEL_OVERLAP = 32;

interface LiveMapProps {
  run: RunSnapshot | null;
  position: Coordinate | null;
}

export function LiveMap({ run, position }: LiveMapProps) {
  const [isFollowing, setIsFollowing] = useState(true);
  if (!position) {
    return (
      <View className="flex-1 items-center justify-center bg-inset pt-safe">
        <Glow color="movement" origin="center" />
        <IconBadge icon={Satellite} color="movement" size={72} />
      </View>
    );
  }

  const { lines, pendingLines } = run?.liveLines ?? EMPTY_LIVE_LINES;
  const markers: MapMarker[] = [{ kind: 'position', coordinate: position }];
  if (run?.startPoint) markers.unshift({ kind: 'start', coordinate: run.startPoint });
  return (
    <View className="flex-1">
      <View accessible role="img" aria-label="Map of your position and route" className="flex-1">
        <ThemedMap
          cameraMode={isFollowing ? 'following' : 'free'}
          region={{ center: position, ...VISIBLE_SIZE }}
          bottomInset={PANEL_OVERLAP}
          lines={lines}
          pendingLines={pendingLines}
          markers={markers}
          onDrag={() => setIsFollowing(false)}
        />
      </View>
      {!isFollowing && (
        <IconButton
          icon={LocateFixed}
          color="accent"
          label="Recentre map"
          className="absolute right-4 bottom-12"
          onPress={() => setIsFollowing(true)}
        />
      )}
    </View>
  );
}
