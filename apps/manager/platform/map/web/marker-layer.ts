import * as L from 'leaflet';
import markerColors from '@/theme/markers.json';
import { longitudeNear } from '../framing';
import { colorOf, LAYER } from '../marker-look';
import type { MapMarker } from '../types';

/** More markers than this are dots on one canvas, which stays smooth with thousands. */
const MOST_ELEMENTS = 150;
/** More captions than this would cover each other. */
const MOST_CAPTIONS = 30;
const TARGET = 44;

/** Leaflet reads a string as HTML, so every name is handed over as an element. */
function textElement(className: string, text: string): HTMLElement {
  return Object.assign(document.createElement('span'), { className, textContent: text });
}

function elementMarker(marker: MapMarker, at: L.LatLng, captioned: boolean): L.Marker {
  const face = textElement(
    `map-face map-${marker.kind}`,
    marker.kind === 'stop' ? String(marker.number) : '',
  );
  face.style.setProperty('--marker', colorOf(marker));
  if (captioned && marker.caption) face.append(textElement('map-caption', marker.caption));
  const icon = L.divIcon({ html: face, className: 'map-marker', iconSize: [TARGET, TARGET] });
  const interactive = marker.kind !== 'focus';
  return L.marker(at, { icon, interactive, keyboard: interactive, zIndexOffset: 1000 * LAYER[marker.kind] });
}

/** Returns a function that brings the map's markers up to date, touching only those that changed. */
export function createMarkerLayer(map: L.Map, onPress: (id: string) => void) {
  const renderer = L.canvas({ tolerance: 8 });
  let shown = new Map<string, { look: string; layer: L.Marker | L.CircleMarker }>();

  function create(marker: MapMarker, at: L.LatLng, total: number) {
    const dot = { renderer, radius: 6, weight: 1.5, color: markerColors.ring, fillOpacity: 1 };
    const layer =
      total > MOST_ELEMENTS && marker.kind === 'person'
        ? L.circleMarker(at, { ...dot, fillColor: colorOf(marker) })
        : elementMarker(marker, at, total <= MOST_CAPTIONS);
    layer.addTo(map);
    if (marker.kind === 'focus') return layer;
    layer.bindTooltip(() => textElement('', marker.label), {
      direction: 'top',
      offset: [0, -14],
      opacity: 1,
    });
    layer.getElement()?.setAttribute('aria-label', marker.label);
    layer.on('click', () => onPress(marker.id));
    layer.on('keypress', ({ originalEvent }) => originalEvent.key === 'Enter' && onPress(marker.id));
    return layer;
  }

  return function setMarkers(markers: MapMarker[], meridian: number) {
    const total = markers.length;
    const before = shown;
    shown = new Map();
    for (const marker of markers) {
      const { place, ...unplaced } = marker;
      const at = L.latLng(place.lat, longitudeNear(place.lng, meridian));
      const look = JSON.stringify([unplaced, total > MOST_ELEMENTS, total > MOST_CAPTIONS]);
      const kept = before.get(marker.id);
      if (kept?.look === look) {
        before.delete(marker.id);
        if (!kept.layer.getLatLng().equals(at)) kept.layer.setLatLng(at);
        shown.set(marker.id, kept);
      } else {
        shown.set(marker.id, { look, layer: create(marker, at, total) });
      }
    }
    for (const { layer } of before.values()) layer.remove();
  };
}
