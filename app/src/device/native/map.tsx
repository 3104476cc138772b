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

const Lines = memo(function Lines({ lines, color }: { lines: readonly MapLine[]; color: string }) {
  return lines.map((line, index) => <Line key={index} line={line} color={color} />);
});

function PlatformMap(props: MapViewProps) {
  const { region, cameraMode, lines, pendingLines = [], markers, theme, colors, onDrag } = props;
  const mapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);
  const padding = { top: 0, right: 0, bottom: props.bottomInset ?? 0, left: 0 };
  const isFixed = cameraMode === 'fixed';
  const { lat, lng } = region.center;

  useEffect(() => {
    if (cameraMode === 'following') {
      mapRef.current?.animateCamera({ center: toLatLng({ lat, lng }) });
    }
  }, [cameraMode, lat, lng]);

  return (
    <View style={[StyleSheet.absoluteFill, { pointerEvents: isFixed ? 'none' : 'auto' }]}>
      <NativeMapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        userInterfaceStyle={theme}
        initialRegion={toNativeRegion(region)}
        region={isFixed ? toNativeRegion(region) : undefined}
        mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
        // Android dereferences its map for the padding without checking that it exists yet.
        mapPadding={isReady ? padding : undefined}
        onMapReady={() => setIsReady(true)}
        onPanDrag={onDrag}
        loadingEnabled
        loadingBackgroundColor={colors.background}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        showsPointsOfInterests={false}
        toolbarEnabled={false}
      >
        <Lines lines={lines} color={colors.line} />
        <Lines lines={pendingLines} color={colors.line} />
        {markers.map(({ kind, coordinate }, index) => (
          <Marker
            key={kind}
            coordinate={toLatLng(coordinate)}
            anchor={CENTER_ANCHOR}
            zIndex={index}
          >
            <Svg width={MARKER_SIZE} height={MARKER_SIZE} viewBox={MARKER_VIEW_BOX}>
              <MarkerShape kind={kind} colors={colors} />
            </Svg>
          </Marker>
        ))}
      </NativeMapView>
    </View>
  );
}

/** Android reads `userInterfaceStyle` only when it creates the view. */
function ThemeKeyedMap(props: MapViewProps) {
  return <PlatformMap key={props.theme} {...props} />;
}

/** Google Maps crashes on mounting without an API key. Apple Maps needs none. */
export function selectMapView(androidApiKey: string | undefined): ComponentType<MapViewProps> {
  return Platform.OS === 'android' && !androidApiKey ? OutlineMap : ThemeKeyedMap;
}
