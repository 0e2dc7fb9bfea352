import type { LatLng } from '@field-team-tracker/core/route';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, type HeaderAction } from '@/components';
import { useTranslation } from '@/i18n';
import { space } from '@/theme';
import { GuardedMap, type GuardProps } from './guarded-map';
import type { EngineProps, MapLine, MapMarker } from './types';
import { useFrame } from './use-frame';

interface MapViewProps extends GuardProps, Pick<EngineProps, 'label' | 'embedded' | 'onMarkerPress'> {
  /** Memoise these two: a new array is drawn again. */
  lines?: MapLine[];
  markers?: MapMarker[];
  /** Moves in on this place and rings it. */
  focus?: LatLng | null;
  /** A new value fits the view again, even if the user had moved it: a date, or a filter. */
  fitKey?: string;
  /** The user asked to see everything; clear `focus`. */
  onShowAll?: () => void;
  /** Round buttons at the top right. */
  actions?: HeaderAction[];
}

const NONE: never[] = [];

export function MapView(props: MapViewProps) {
  const { lines = NONE, markers = NONE, focus = null, fitKey = '', onShowAll, actions = [], ...map } = props;
  const { t } = useTranslation();
  const places = useMemo(
    () => [
      ...markers.map(({ place }) => place),
      ...lines.flatMap(({ points }) => points.map(([lat, lng]) => ({ lat, lng }))),
    ],
    [lines, markers],
  );
  const { frame, showsAll, hold, showAll } = useFrame(places, focus, fitKey);
  const withFocus = useMemo(
    (): MapMarker[] =>
      focus ? [...markers, { kind: 'focus', id: 'focus', place: focus, label: t('map.focus') }] : markers,
    [markers, focus, t],
  );
  return (
    <GuardedMap {...map} frame={frame} lines={lines} markers={withFocus} onTouch={hold}>
      <View style={styles.actions}>
        {actions.map((action) => (
          <IconButton key={action.label} {...action} variant="raised" />
        ))}
        {!showsAll && (
          <IconButton
            icon="locate-outline"
            label={t('map.showAll')}
            variant="raised"
            onPress={() => {
              showAll();
              onShowAll?.();
            }}
          />
        )}
      </View>
      {map.children}
    </GuardedMap>
  );
}

const styles = StyleSheet.create({ actions: { position: 'absolute', top: space.xs, right: space.xs } });
