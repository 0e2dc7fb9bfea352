import type { LatLng } from '@field-team-tracker/core/route';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { reads, usePagedRead } from '@/api';
import { Button, InfoStrip, Sheet, SkeletonRows, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { PinPicker } from '@/platform/map';
import { radius } from '@/theme';
import { formatPin, pinOf } from './customer-form';
import { useHasStreets } from './use-has-streets';

interface PinSheetProps {
  value: LatLng | null;
  onChange: (place: LatLng) => void;
  onClose: () => void;
}

/** The map has a sheet of its own, so that scrolling the form never moves the pin. */
export function PinSheet({ value, onChange, onClose }: PinSheetProps) {
  const { t } = useTranslation();
  const [place, setPlace] = useState(value);
  const hasStreets = useHasStreets();
  const others = usePagedRead(reads.customers(), { enabled: !value });
  const waitsForOthers = !place && !others.data && others.fetchStatus === 'fetching';
  const use = () => {
    if (place) onChange(place);
    onClose();
  };
  return (
    <Sheet
      visible
      tall
      title={t('customers.pin.sheetTitle')}
      onClose={onClose}
      footer={<Button label={t('customers.pin.use')} disabled={!place} onPress={use} />}
    >
      {hasStreets ? (
        <Text color="textSecondary">{t('customers.pin.sheetHint')}</Text>
      ) : (
        <InfoStrip tone="warning" icon="map-outline" text={t('customers.pin.noStreets')} />
      )}
      {waitsForOthers ? (
        <SkeletonRows rows={1} />
      ) : (
        <PinPicker
          value={place}
          onChange={setPlace}
          near={others.data?.items.flatMap((customer) => pinOf(customer) ?? [])}
          style={styles.map}
        />
      )}
      <Text variant="label" color="textMeta" align="center" tabular>
        {place ? formatPin(place) : t('map.dragToPlace')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, borderRadius: radius.card } });
