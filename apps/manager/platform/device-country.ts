import { getLocales } from 'expo-localization';

/** The country in the device's settings, such as "GB"; null if they name none. */
export const deviceCountry = (): string | null =>
  getLocales()
    .map(({ regionCode }) => regionCode)
    .find((region) => region && /^[A-Z]{2}$/.test(region)) ?? null;
