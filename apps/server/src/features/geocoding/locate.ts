import { readCoordinates } from '@field-team-tracker/core/coordinates';
import type { FastifyBaseLogger } from 'fastify';
import { GeocoderRefusal, searchNominatim } from './nominatim';

/** A geocoder that fails gives no result, so the manager can go on by placing a pin. */
export async function locate(address: string, geocoderUrl: string | undefined, log: FastifyBaseLogger) {
  const typed = readCoordinates(address);
  if (typed || !geocoderUrl) return typed;
  try {
    return await searchNominatim(geocoderUrl, address);
  } catch (error) {
    // Other errors' messages may quote the address.
    const cause = error instanceof GeocoderRefusal ? error.message : (error as Error).name;
    log.warn({ cause }, 'The server at GEOCODER_URL gave no usable answer');
    return null;
  }
}
