import { geocodeRequestSchema, type GeocodeAnswer } from '@field-team-tracker/core/contract';
import { readCoordinates } from '@field-team-tracker/core/coordinates';
import type { LatLng } from '@field-team-tracker/core/route';
import { foldText } from '@field-team-tracker/core/text';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { http, messageOf, useOnlineAction, useServerInfo } from '@/api';
import { confirm, dialogGone } from '@/components';
import { t } from '@/i18n';
import { canShowMap } from '@/platform/map';
import { formatPin, type CustomerForm, type CustomerValues } from './customer-form';
import { useHasStreets } from './use-has-streets';

const ask = (question: 'askKeep' | 'askMissing', otherwise: 'change' | 'drop' | 'enter') =>
  confirm({
    icon: 'location-outline',
    title: t(`customers.pin.${question}.title`),
    message: t(`customers.pin.${question}.message`),
    confirmLabel: t(`customers.pin.${question}.confirm`),
    cancelLabel: t(`customers.pin.${otherwise}`),
  });

/** Keeps the form's pin and its address in step. */
export function usePin(form: CustomerForm) {
  const [text, typedAddress] = useWatch({ control: form.control, name: ['pin', 'address'] });
  const address = foldText(typedAddress);
  const place = readCoordinates(text);
  /** The address for which the pin, or having none, was last decided. */
  const [decidedFor, setDecidedFor] = useState(address);
  const [miss, setMiss] = useState<{ address: string; message: string }>();
  const [placing, setPlacing] = useState(false);
  const canDrop = useHasStreets() && canShowMap();
  const noGeocoder = useServerInfo().data?.geocoderEnabled === false;
  const geocoding = useOnlineAction(
    async (request: { address: string }) => (await http.post<GeocodeAnswer>('/geocode', request)).data.result,
  );
  const undecided = address !== '' && address !== decidedFor;
  const stale = place !== null && undecided && decidedFor !== '';
  const missed = miss?.address === address ? miss.message : undefined;

  function setText(next: string) {
    form.setValue('pin', next, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
    setDecidedFor(address);
    setMiss(undefined);
  }
  const setPlace = (next: LatLng) => setText(formatPin(next));

  async function find() {
    const request = geocodeRequestSchema.safeParse({ address: typedAddress });
    if (!request.success) {
      form.setError('address', { message: request.error.issues[0]?.message }, { shouldFocus: true });
      return null;
    }
    form.clearErrors('address');
    const advice = t(canShowMap() ? 'customers.pin.dropOrType' : 'customers.pin.typeOrPaste');
    let message: string = t(noGeocoder ? 'customers.pin.noGeocoder' : 'customers.pin.noResult', { advice });
    const found = await geocoding.run(request.data).catch((error: unknown) => {
      message = messageOf(error);
      return null;
    });
    if (found) setPlace(found);
    else setMiss({ address, message });
    return found;
  }

  /** The values to save once the pin suits the address; null if the user would rather see to the pin. */
  async function settle(values: CustomerValues): Promise<CustomerValues | null> {
    if (stale) return (await ask('askKeep', 'change')) ? values : null;
    if (place || !undecided || missed || !geocoding.online) return values;
    const found = await find();
    if (found || (await ask('askMissing', canDrop ? 'drop' : 'enter'))) return { ...values, ...found };
    await dialogGone();
    if (canDrop) setPlacing(true);
    else form.setFocus('pin');
    return null;
  }

  return {
    text,
    place,
    stale,
    missed,
    placing,
    finding: geocoding.running,
    setText,
    setPlace,
    setPlacing,
    find,
    settle,
  };
}

export type Pin = ReturnType<typeof usePin>;
