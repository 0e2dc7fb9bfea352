import type { GoogleMaps } from 'expo-maps';
import { useMemo, useRef } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme';
import { LAYER } from '../marker-look';
import type { EngineProps } from '../types';
import { googleCamera, toCoordinates } from './camera';
import { mapEvents } from './events';
import { loadMaps } from './library';
import { imageOf } from './marker-images';
import { toPolylines } from './polylines';
import { useCamera } from './use-camera';
import { useLoadDeadline } from './use-load-deadline';
import { useMarkerIcons } from './use-marker-icons';

const UI = {
  myLocationButtonEnabled: false,
  mapToolbarEnabled: false,
  zoomControlsEnabled: false,
  indoorLevelPickerEnabled: false,
  rotationGesturesEnabled: false,
  tiltGesturesEnabled: false,
};
const PROPERTIES = { isMyLocationEnabled: false, selectionEnabled: false };
const CENTRED = { x: 0.5, y: 0.5 };
/** So that the end of a round trip shows above its start. */
const RAISED = { x: 0.5, y: 1 };

export function GoogleMap(props: EngineProps) {
  const { label, frame, lines, markers, embedded, onTouch, onFailure } = props;
  const { View: NativeMap, MapColorScheme } = loadMaps().GoogleMaps;
  const { colors, scheme } = useTheme();
  const map = useRef<GoogleMaps.MapView>(null);
  const { opening, onLayout } = useCamera(map, frame, googleCamera);
  const onMapLoaded = useLoadDeadline(onFailure);
  const icons = useMarkerIcons(markers);
  const polylines = useMemo(
    () => toPolylines(lines, frame, colors, PixelRatio.get()),
    [lines, frame, colors],
  );
  const discs = useMemo(
    () =>
      markers.map((marker): GoogleMaps.Marker => {
        const icon = icons.get(imageOf(marker));
        return {
          id: marker.id,
          coordinates: toCoordinates(marker.place.lat, marker.place.lng),
          title: marker.label,
          zIndex: LAYER[marker.kind],
          ...(icon && { icon, anchor: marker.kind === 'end' ? RAISED : CENTRED }),
        };
      }),
    [markers, icons],
  );
  return (
    <View aria-label={label} onLayout={onLayout} onTouchStart={onTouch} style={StyleSheet.absoluteFill}>
      <NativeMap
        ref={map}
        style={StyleSheet.absoluteFill}
        cameraPosition={opening}
        colorScheme={scheme === 'dark' ? MapColorScheme.DARK : MapColorScheme.LIGHT}
        uiSettings={{ ...UI, scrollGesturesEnabled: !embedded }}
        properties={PROPERTIES}
        polylines={polylines}
        markers={discs}
        onMapLoaded={onMapLoaded}
        {...mapEvents(props)}
      />
    </View>
  );
}
