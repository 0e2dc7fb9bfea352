import type { LatLng } from '@field-team-tracker/core/route';
import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { useCompany } from '@/api';
import { Button, InfoStrip, Row, TextField } from '@/components';
import { useTranslation } from '@/i18n';
import { formatNearness } from '@/i18n/units';
import { canShowMap, MapView, type MapMarker } from '@/platform/map';
import { radius } from '@/theme';
import type { CustomerForm } from './customer-form';
import { PinSheet } from './pin-sheet';
import { useHasStreets } from './use-has-streets';
import type { Pin } from './use-pin';

function PinPreview({ lat, lng }: LatLng) {
  const { t } = useTranslation();
  const markers = useMemo(
    (): MapMarker[] => [{ kind: 'pin', id: 'pin', place: { lat, lng }, label: t('customers.pin.marker') }],
    [lat, lng, t],
  );
  return (
    <MapView
      embedded
      label={t('customers.pin.preview')}
      markers={markers}
      fitKey={`${lat} ${lng}`}
      fallback={null}
      style={styles.preview}
    />
  );
}

export function PinSection({ form, pin }: { form: CustomerForm; pin: Pin }) {
  const { t } = useTranslation();
  const { visitRadiusM } = useCompany();
  const hasStreets = useHasStreets();
  const {
    field: { ref },
    fieldState,
  } = useController({ control: form.control, name: 'pin' });
  const openMap = () => {
    Keyboard.dismiss();
    pin.setPlacing(true);
  };
  return (
    <>
      {pin.stale && (
        <InfoStrip
          tone="warning"
          icon="warning-outline"
          text={t('customers.pin.stale')}
          trailing={
            <Button variant="link" label={t('customers.pin.keep')} onPress={() => pin.setText(pin.text)} />
          }
        />
      )}
      <Row wrap>
        <Button
          compact
          variant="outline"
          icon="search-outline"
          label={t('customers.pin.find')}
          loading={pin.finding}
          onPress={pin.find}
          style={styles.button}
        />
        {canShowMap() && (
          <Button
            compact
            variant="outline"
            icon="map-outline"
            label={t(pin.place ? 'customers.pin.move' : 'customers.pin.place')}
            onPress={openMap}
            style={styles.button}
          />
        )}
      </Row>
      {pin.missed ? <InfoStrip tone="danger" text={pin.missed} /> : null}
      <TextField
        ref={ref}
        label={t('customers.pin.coordinates')}
        placeholder={t('customers.pin.example')}
        value={pin.text}
        onChangeText={pin.setText}
        error={fieldState.error?.message}
        hint={
          pin.place
            ? t('customers.pin.radius', { radius: formatNearness(visitRadiusM) })
            : t('customers.pin.missing')
        }
        keyboardType="numbers-and-punctuation"
        autoComplete="off"
        autoCorrect={false}
      />
      {pin.place && (
        <>
          {hasStreets && <PinPreview {...pin.place} />}
          <Button variant="link" label={t('customers.pin.remove')} onPress={() => pin.setText('')} />
        </>
      )}
      {pin.placing && (
        <PinSheet value={pin.place} onChange={pin.setPlace} onClose={() => pin.setPlacing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: 8 },
  preview: { height: 150, borderRadius: radius.control },
});
