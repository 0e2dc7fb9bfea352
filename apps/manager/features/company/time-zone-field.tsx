import { currentZoneName, isTimeZone } from '@field-team-tracker/core/time';
import { getCalendars } from 'expo-localization';
import { useMemo } from 'react';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { FormSelectField, type Option } from '@/components';
import { useTranslation } from '@/i18n';
// The IANA database's zone.tab (public domain), each zone with its country. Hermes cannot list zones itself.
import COUNTRY_OF_ZONE from './time-zones.json';

function toOption(zone: string, country?: string): Option {
  const city = zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  if (!country) return { value: zone, label: zone };
  return { value: zone, label: city === country ? city : `${city}, ${country}`, detail: zone };
}

const OPTIONS = [
  ...Object.entries(COUNTRY_OF_ZONE).map(([zone, country]) => toOption(zone, country)),
  toOption('UTC'),
].sort((a, b) => (a.label < b.label ? -1 : 1));

/** Empty if the device names no zone that a company can use. */
export function deviceTimeZone(): string {
  const zone = currentZoneName(getCalendars()[0].timeZone ?? '');
  return isTimeZone(zone) ? zone : '';
}

interface TimeZoneFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  hint?: string;
}

/** Searchable by city, country or zone name. */
export function TimeZoneField<Values extends FieldValues, Output>(props: TimeZoneFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const zone: string = useWatch({ control: props.control, name: props.name });
  const options = useMemo(
    () => (!zone || OPTIONS.some(({ value }) => value === zone) ? OPTIONS : [toOption(zone), ...OPTIONS]),
    [zone],
  );
  return <FormSelectField label={t('welcome.timeZone')} required options={options} {...props} />;
}
