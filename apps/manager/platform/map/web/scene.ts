import type { Bounds, LatLng } from '@field-team-tracker/core/route';
import * as L from 'leaflet';
import { t } from '@/i18n';
import { FRAME_PADDING, longitudeNear } from '../framing';
import type { MapLine } from '../types';
import { createMarkerLayer } from './marker-layer';

interface SceneOptions {
  embedded: boolean;
  /** Zooming must not move a pin that stands at the centre. */
  keepsCentre: boolean;
  onMarkerPress: (id: string) => void;
  onMove: (centre: LatLng) => void;
}

export type Scene = ReturnType<typeof createScene>;

const MAX_ZOOM = 19;

/** A Leaflet map with the few things that the app does to it. */
export function createScene(element: HTMLElement, options: SceneOptions) {
  const { embedded, keepsCentre, onMarkerPress, onMove } = options;
  const zooming = keepsCentre ? 'center' : true;
  const map = L.map(element, {
    center: [0, 0],
    zoom: 1,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0.25,
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
    dragging: !(embedded && matchMedia('(pointer: coarse)').matches),
    scrollWheelZoom: !embedded && zooming,
    touchZoom: zooming,
    doubleClickZoom: zooming,
  });
  L.control.scale({ imperial: false, maxWidth: 90 }).addTo(map);
  if (!embedded) {
    L.control
      .zoom({ position: 'bottomright', zoomInTitle: t('map.zoomIn'), zoomOutTitle: t('map.zoomOut') })
      .addTo(map);
  }
  // Leaflet's own way of taking the focus scrolls a half-hidden map from under the pointer, and the click is lost.
  element.addEventListener('mousedown', () => element.focus({ preventScroll: true }), { capture: true });
  map.on('moveend', () => onMove(map.getCenter()));

  const ground = L.layerGroup().addTo(map);
  const route = L.layerGroup().addTo(map);

  // The frame is fitted to each new size, until the user moves the map. A screen under another has no size.
  let fitted: Bounds | null = null;
  map.on('movestart', () => (fitted = null));
  const hasSize = () => element.clientWidth > 0 && element.clientHeight > 0;
  function show(frame: Bounds) {
    const corners = L.latLngBounds([frame.south, frame.west], [frame.north, frame.east]);
    if (hasSize()) map.fitBounds(corners, { padding: [FRAME_PADDING, FRAME_PADDING], animate: false });
    fitted = frame;
  }
  const resizes = new ResizeObserver(() => {
    if (!hasSize()) return;
    map.invalidateSize();
    if (fitted) show(fitted);
  });
  resizes.observe(element);

  return {
    show,
    setMarkers: createMarkerLayer(map, onMarkerPress),
    /** The dotted ground also shows through wherever a tile fails to load. */
    setGround(tilesUrl: string | null) {
      ground.clearLayers().addLayer(L.gridLayer({ className: 'map-ground', maxZoom: MAX_ZOOM }));
      if (tilesUrl) ground.addLayer(L.tileLayer(tilesUrl, { className: 'map-tiles', maxZoom: MAX_ZOOM }));
    },
    setLines(lines: MapLine[], meridian: number) {
      const pathsOf = (dashed: boolean) =>
        lines
          .filter((line) => Boolean(line.dashed) === dashed)
          .map(({ points }) => points.map(([lat, lng]) => L.latLng(lat, longitudeNear(lng, meridian))));
      const draw = (paths: L.LatLng[][], className: string) => {
        if (paths.length > 0) route.addLayer(L.polyline(paths, { className, interactive: false }));
      };
      const tracked = pathsOf(false);
      route.clearLayers();
      draw(pathsOf(true), 'map-gap');
      draw(tracked, 'map-route-edge');
      draw(tracked, 'map-route');
    },
    remove() {
      resizes.disconnect();
      map.remove();
      // Leaflet finishes a zoom on a timer, which fails on a map that has been removed meanwhile.
      Object.assign(map, { _animatingZoom: false });
    },
  };
}
