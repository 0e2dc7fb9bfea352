export { LeafletMap as MapEngine } from './web/leaflet-map';

export const canShowMap = () => true;
