import { getCountries } from 'libphonenumber-js/max';
import { foldText } from '../text';

const OTHER_NAMES = { uk: 'GB', england: 'GB', scotland: 'GB', wales: 'GB', usa: 'US', uae: 'AE' };

let codes: Map<string, string> | undefined;

function listCodes() {
  const names = new Intl.DisplayNames('en', { type: 'region' });
  const spellings = getCountries().flatMap((code) =>
    [code, names.of(code) ?? code].map((name) => [foldText(name), code] as const),
  );
  return new Map([...spellings, ...Object.entries(OTHER_NAMES)]);
}

/** "Germany" or "de" as "DE". For the server only: phones lack Intl.DisplayNames. */
export function countryCodeOf(name: string) {
  codes ??= listCodes();
  return codes.get(foldText(name));
}
