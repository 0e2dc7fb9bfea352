import { parallelScale, wrapLongitude, type Bounds } from '@field-team-tracker/core/route';
import { centreOf, FRAME_PADDING } from '../framing';

export interface Size {
  width: number;
  height: number;
}

const GOOGLE_TILE_DP = 256;
/** MapKit refuses a region that is over 180° high. */
const APPLE_WIDEST_SPAN = 120;

export const toCoordinates = (lat: number, lng: number) => ({ latitude: lat, longitude: wrapLongitude(lng) });

/** The largest scale, in dp per degree of longitude, at which the frame fits. */
function scaleToFit(frame: Bounds, { width, height }: Size): number {
  const room = (length: number) => Math.max(length - 2 * FRAME_PADDING, length / 2, 1);
  const frameHeight = (frame.north - frame.south) / parallelScale(centreOf(frame).lat);
  return Math.min(room(width) / (frame.east - frame.west), room(height) / frameHeight);
}

function cameraAt(frame: Bounds, zoom: number) {
  const { lat, lng } = centreOf(frame);
  return { coordinates: toCoordinates(lat, lng), zoom };
}

export const googleCamera = (frame: Bounds, size: Size) =>
  cameraAt(frame, Math.max(0, Math.log2((360 * scaleToFit(frame, size)) / GOOGLE_TILE_DP)));

/** Apple fits a region of 360 / 2^zoom degrees each way into the view. */
export function appleCamera(frame: Bounds, size: Size) {
  const tighterSide = Math.min(size.width, size.height * parallelScale(centreOf(frame).lat));
  return cameraAt(frame, Math.log2(360 / Math.min(tighterSide / scaleToFit(frame, size), APPLE_WIDEST_SPAN)));
}
