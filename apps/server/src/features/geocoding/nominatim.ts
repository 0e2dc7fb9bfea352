import { latitudeSchema, longitudeSchema } from '@field-team-tracker/core/contract';
import { distanceBetween } from '@field-team-tracker/core/route';
import { z } from 'zod';

// Nominatim ranks streets 26–27 and houses 28–30. A town's centre would make honest visits fail.
const STREET_RANK = 26;
// Matches further apart than this are different places with the same address.
const SAME_PLACE_M = 500;
// Well inside the 15 s after which the app gives up.
const TIMEOUT_MS = 8000;

export class GeocoderRefusal extends Error {}

const degreesText = z.string().min(1).transform(Number);

const placesSchema = z.array(
  z
    .object({
      lat: degreesText.pipe(latitudeSchema),
      lon: degreesText.pipe(longitudeSchema),
      place_rank: z.number(),
    })
    .transform(({ lat, lon, place_rank }) => ({ pin: { lat, lng: lon }, rank: place_rank })),
);

function searchUrl(geocoderUrl: string, address: string) {
  const url = new URL(geocoderUrl);
  url.pathname = `${url.pathname.replace(/(\/search)?\/?$/, '')}/search`;
  url.searchParams.set('q', address);
  // Of the two JSON formats, this is the one documented to carry place_rank.
  url.searchParams.set('format', 'jsonv2');
  url.searchParams.set('limit', '5');
  return url;
}

/**
 * The best match, if it is a street or finer and no match as fine lies elsewhere.
 * Throws when the geocoder fails, redirects or is too slow.
 */
export async function searchNominatim(geocoderUrl: string, address: string, timeoutMs = TIMEOUT_MS) {
  const response = await fetch(searchUrl(geocoderUrl, address), {
    headers: { accept: 'application/json', 'user-agent': 'field-team-tracker' },
    // A customer's address goes to the operator's server and nowhere else.
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!response.ok) {
    await response.body?.cancel();
    throw new GeocoderRefusal(`Status ${response.status}`);
  }
  const [best, ...others] = placesSchema.parse(await response.json());
  if (!best || best.rank < STREET_RANK) return null;
  const hasRival = others.some(
    ({ pin, rank }) => rank >= best.rank && distanceBetween(pin, best.pin) > SAME_PLACE_M,
  );
  return hasRival ? null : best.pin;
}
