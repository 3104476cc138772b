import { type ComponentType, memo, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, { type LatLng, Marker, Polyline, type Region } from 'react-native-maps';
import Svg from 'react-native-svg';

import { addOffset, type Coordinate } from '@/lib/run/geometry';
import type { MapRegion } from '@/lib/run/map-region';
import type { MapLine, MapViewProps } from '../map';
import { MARKER_SIZE, MarkerShape } from '../map-drawing/MarkerShape';
import { LINE_WIDTH, OutlineMap } from '../map-drawing/OutlineMap';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const MARKER_VIEW_BOX = `${-MARKER_SIZE / 2} ${-MARKER_SIZE / 2} ${MARKER_SIZE} ${MARKER_SIZE}`;

function toLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

function toNativeRegion({ center, widthMeters, heightMeters }: MapRegion): Region {
  const corner = addOffset({ lat: center.lat, lng: 0 }, { x: widthMeters, y: heightMeters });
  return {
    ...toLatLng(center),
    latitudeDelta: corner.lat - center.lat,
    longitudeDelta: Math.abs(corner.lng),
  };
}

const Line = memo(function Line({ line, color }: { line: MapLine; color: string }) {
  return (
    <Polyline
      coordinates={line.map(toLatLng)}
      strokeColor={color}
      strokeWidth={LINE_WIDTH}
      lineCap="round"
      lineJoin="round"
    />
  );
});

interface NativeMapProps extends MapViewProps {
  /** Android reports readiness again when the view returns from under another screen. */
  onReattach(): void;
}

function NativeMap(props: NativeMapProps) {
  const { region, cameraMode, lines, pendingLines = [], markers, theme, colors, onDrag } = props;
  const mapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);
  const padding = { top: 0, right: 0, bottom: props.bottomInset ?? 0, left: 0 };
  const isFixed = cameraMode === 'fixed';
  const { lat, lng } = region.center;

  // Until it is ready, iOS has not applied `initialRegion`, whose zoom the camera must keep.
  useEffect(() => {
    if (isReady && cameraMode === 'following') {
      mapRef.current?.animateCamera({ center: toLatLng({ lat, lng }) });
    }
  }, [isReady, cameraMode, lat, lng]);

  // `loadingEnabled` stays off: on Android its cover hides the route until every tile has loaded.
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.background, pointerEvents: isFixed ? 'none' : 'auto' },
      ]}
    >
      <NativeMapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        userInterfaceStyle={theme}
        initialRegion={toNativeRegion(region)}
        region={isFixed ? toNativeRegion(region) : undefined}
        mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
        // Android dereferences its map for the padding without checking that it exists yet.
        mapPadding={isReady ? padding : undefined}
        onMapReady={() => (isReady ? props.onReattach() : setIsReady(true))}
        onPanDrag={onDrag}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        showsPointsOfInterests={false}
        toolbarEnabled={false}
      >
        {/* Android overwrites the child at an insertion's index, so a new child must come last.
            A `zIndex` would make React Native reorder the children. */}
        {[...markers].reverse().map(({ kind, coordinate }) => (
          <Marker key={kind} coordinate={toLatLng(coordinate)} anchor={CENTER_ANCHOR}>
            <Svg width={MARKER_SIZE} height={MARKER_SIZE} viewBox={MARKER_VIEW_BOX}>
              <MarkerShape kind={kind} colors={colors} />
            </Svg>
          </Marker>
        ))}
        {[...lines, ...pendingLines].map((line, index) => (
          <Line key={index} line={line} color={colors.line} />
        ))}
      </NativeMapView>
    </View>
  );
}

/**
 * Replaces the native view where Android does not update it: it reads `userInterfaceStyle` only at
 * creation, and a reattached view redraws each line with its first coordinates.
 */
function PlatformMap(props: MapViewProps) {
  const [reattachCount, setReattachCount] = useState(0);
  return (
    <NativeMap
      {...props}
      key={`${props.theme}/${reattachCount}`}
      onReattach={() => setReattachCount(reattachCount + 1)}
    />
  );
}

/** Google Maps crashes on mounting without an API key. Apple Maps needs none. */
export function selectMapView(androidApiKey: string | undefined): ComponentType<MapViewProps> {
  return Platform.OS === 'android' && !androidApiKey ? OutlineMap : PlatformMap;
}
