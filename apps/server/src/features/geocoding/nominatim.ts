import { latitudeSchema, longitudeSchema } from '@field-team-tracker/core/contract';
import { z } from 'zod';

// Nominatim ranks streets 26–27 and houses 28–30. A town's centre would make honest visits fail.
const STREET_RANK = 26;
// Well inside the 15 s after which the app gives up.
const TIMEOUT_MS = 8000;

export class GeocoderRefusal extends Error {}

const degreesText = z.string().min(1).transform(Number);

const placesSchema = z.array(
  z.object({
    lat: degreesText.pipe(latitudeSchema),
    lon: degreesText.pipe(longitudeSchema),
    place_rank: z.number(),
  }),
);

function searchUrl(geocoderUrl: string, address: string) {
  const url = new URL(geocoderUrl);
  url.pathname = `${url.pathname.replace(/(\/search)?\/?$/, '')}/search`;
  url.searchParams.set('q', address);
  // Of the two JSON formats, this is the one documented to carry place_rank.
  url.searchParams.set('format', 'jsonv2');
  url.searchParams.set('limit', '1');
  return url;
}

/** The best match if it is a street or finer. Throws when the geocoder fails, redirects or is too slow. */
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
  const [best] = placesSchema.parse(await response.json());
  return best && best.place_rank >= STREET_RANK ? { lat: best.lat, lng: best.lon } : null;
}
