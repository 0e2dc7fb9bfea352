/**
 * One map for phones (expo-maps) and browsers (Leaflet).
 *
 * `<MapView label lines markers onMarkerPress style />` fits itself to what it is given, and leaves
 * the view alone once the user has moved it. `<PinPicker value onChange style />` places one pin.
 * Both need a height or `flex: 1`, and show a short notice where there is no map; ask `canShowMap()`
 * first to leave the map's switch or card out altogether.
 */
export { canShowMap } from './engine';
export { MapView } from './map-view';
export { PinPicker } from './pin-picker';
export type { MapMarker } from './types';
