import type { AppleMaps } from 'expo-maps';
import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme';
import { colorOf } from '../marker-look';
import type { EngineProps, MapMarker } from '../types';
import { appleCamera, toCoordinates } from './camera';
import { mapEvents } from './events';
import { loadMaps } from './library';
import { toPolylines } from './polylines';
import { useCamera } from './use-camera';

const SYMBOLS = {
  start: 'play.fill',
  end: 'stop.fill',
  current: 'location.fill',
  focus: 'scope',
  pin: 'mappin',
  person: 'person.fill',
};

const UI = {
  myLocationButtonEnabled: false,
  togglePitchEnabled: false,
  compassEnabled: false,
  scaleBarEnabled: true,
};
const PROPERTIES = { isMyLocationEnabled: false, selectionEnabled: false };

const toMarker = (marker: MapMarker): AppleMaps.Marker => ({
  id: marker.id,
  coordinates: toCoordinates(marker.place.lat, marker.place.lng),
  title: marker.label,
  tintColor: colorOf(marker),
  ...(marker.kind === 'stop' ? { monogram: String(marker.number) } : { systemImage: SYMBOLS[marker.kind] }),
});

/** Apple's markers are balloons, so the focus would hide the very marker that it points out. */
const hidesAnother = (marker: MapMarker, all: MapMarker[]) =>
  marker.kind === 'focus' &&
  all.some(
    (other) =>
      other !== marker && other.place.lat === marker.place.lat && other.place.lng === marker.place.lng,
  );

export function AppleMap(props: EngineProps) {
  const { label, frame, lines, markers, onTouch } = props;
  const { View: NativeMap, MapColorScheme } = loadMaps().AppleMaps;
  const { colors, scheme } = useTheme();
  const map = useRef<AppleMaps.MapView>(null);
  const { opening, onLayout } = useCamera(map, frame, appleCamera);
  const polylines = useMemo(() => toPolylines(lines, frame, colors, 1), [lines, frame, colors]);
  const balloons = useMemo(
    () => markers.filter((marker) => !hidesAnother(marker, markers)).map(toMarker),
    [markers],
  );
  return (
    <View aria-label={label} onLayout={onLayout} onTouchStart={onTouch} style={StyleSheet.absoluteFill}>
      <NativeMap
        ref={map}
        style={StyleSheet.absoluteFill}
        cameraPosition={opening}
        colorScheme={scheme === 'dark' ? MapColorScheme.DARK : MapColorScheme.LIGHT}
        uiSettings={UI}
        properties={PROPERTIES}
        polylines={polylines}
        markers={balloons}
        {...mapEvents(props)}
      />
    </View>
  );
}
