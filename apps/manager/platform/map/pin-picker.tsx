import { distanceBetween, wrapLongitude, type LatLng } from '@field-team-tracker/core/route';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { Icon } from '@/components';
import { useTranslation } from '@/i18n';
import { frameAround } from './framing';
import { GuardedMap, type GuardProps } from './guarded-map';

interface PinPickerProps extends Omit<GuardProps, 'children'> {
  /** A value that the picker did not give, such as typed coordinates, moves the map. */
  value: LatLng | null;
  onChange: (place: LatLng) => void;
  /** Places to open on while there is no value, such as other customers; otherwise the world. */
  near?: LatLng[];
}

const NONE: never[] = [];
const PIN_SIZE = 44;
/** Android reports every frame of a drag, and has no event for its end. */
const SETTLE_MS = 150;
const SAME_PLACE_M = 1;

const rounded = (degrees: number) => Number(degrees.toFixed(6));

const samePlace = (a: LatLng | null, b: LatLng | null) =>
  a && b ? distanceBetween(a, b) < SAME_PLACE_M : a === b;

/** The pin stands still and the map is dragged under it, since iOS cannot drag a marker. */
export function PinPicker({ value, onChange, near = NONE, ...guard }: PinPickerProps) {
  const { t } = useTranslation();
  const opened = () => ({ frame: frameAround(value ? [value] : near), value, given: value, held: false });
  const [view, setView] = useState(opened);
  if (!samePlace(value, view.value)) {
    if (!value) setView({ ...view, value, given: null, held: false });
    else setView(samePlace(value, view.given) ? { ...view, value } : opened());
  }

  // Maps also report the moves that they were told to make, which must not place a pin.
  const settle = useDebouncedCallback((centre: LatLng) => {
    if (!view.held) return;
    const given = { lat: rounded(centre.lat), lng: rounded(wrapLongitude(centre.lng)) };
    setView({ ...view, given });
    onChange(given);
  }, SETTLE_MS);

  return (
    <GuardedMap
      {...guard}
      label={t('map.pinPicker')}
      frame={view.frame}
      lines={NONE}
      markers={NONE}
      onTouch={() => setView((current) => (current.held ? current : { ...current, held: true }))}
      onCentreChange={settle}
    >
      <View style={[styles.pin, !value && styles.unplaced]}>
        <Icon name="location-sharp" size={PIN_SIZE} color="danger" />
      </View>
    </GuardedMap>
  );
}

const styles = StyleSheet.create({
  // The glyph's tip, a little above its box's foot, marks the centre.
  pin: {
    position: 'absolute',
    left: '50%',
    bottom: '50%',
    marginLeft: -PIN_SIZE / 2,
    marginBottom: -3,
    pointerEvents: 'none',
  },
  unplaced: { opacity: 0.45 },
});
