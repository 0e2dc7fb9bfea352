/* The colours come from the theme, as variables that leaflet-map.tsx sets. */
.map,
.map .leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
}
.map .leaflet-container {
  background: var(--ground);
  font: 12px/16px var(--font);
  outline-offset: -2px;
}
.map-ground .leaflet-tile {
  background: radial-gradient(var(--grid) 1px, transparent 1.5px) 0 0 / 16px 16px;
}
.map-dark .map-tiles {
  filter: invert(1) hue-rotate(180deg) contrast(0.8) saturate(0.6);
}
.map-credit {
  position: absolute;
  right: 0;
  bottom: 0;
  max-width: calc(100% - 130px);
  padding: 0 6px;
  border-top-left-radius: 6px;
  background: var(--card);
  color: var(--meta);
  font: 10px/14px var(--font);
  pointer-events: none;
}
.map:has(.map-credit) .leaflet-control-zoom {
  margin-bottom: 34px;
}

.map-route {
  stroke: var(--route);
  stroke-width: 3.5;
}
.map-route-edge {
  stroke: var(--card);
  stroke-width: 7;
}
.map-gap {
  stroke: var(--meta);
  stroke-width: 2.5;
  stroke-dasharray: 4 7;
}

.map .map-marker {
  display: grid;
  place-items: center;
  border-radius: 50%;
}
.map-face {
  position: relative;
  display: grid;
  place-items: center;
  box-sizing: border-box;
  width: 26px;
  height: 26px;
  border: 2px solid var(--ring);
  border-radius: 50%;
  background: var(--marker);
  box-shadow: var(--shadow);
  color: var(--ring);
}
.map-start,
.map-end,
.map-pin {
  width: 22px;
  height: 22px;
}
.map-start::before,
.map-end::before,
.map-pin::before,
.map-person::before {
  content: '';
  width: 8px;
  height: 8px;
  background: var(--ring);
}
.map-start::before {
  margin-left: 2px;
  clip-path: polygon(0 0, 100% 50%, 0 100%);
}
.map-end::before {
  border-radius: 1.5px;
}
/* The end stands on a stem, so that it shows above the start of a round trip. */
.map-end {
  translate: 0 -22px;
}
.map-end::after {
  content: '';
  position: absolute;
  top: 20px;
  width: 2px;
  height: 11px;
  background: var(--text);
}
.map-pin::before {
  border-radius: 50%;
}
.map-person::before {
  width: 12px;
  height: 13px;
  clip-path: path('M6 0a3 3 0 1 0 0 6 3 3 0 0 0 0-6M0 12.5a6 5.5 0 0 1 12 0z');
}
.map-current {
  width: 18px;
  height: 18px;
  border-width: 3px;
  box-shadow: 0 0 0 9px color-mix(in srgb, var(--marker) 30%, transparent);
}
.map-focus {
  width: 44px;
  height: 44px;
  border: 3px solid var(--marker);
  background: color-mix(in srgb, var(--marker) 20%, transparent);
  box-shadow: none;
}
.map-caption {
  position: absolute;
  top: 26px;
  max-width: 96px;
  padding: 0 6px;
  overflow: hidden;
  border-radius: 8px;
  background: var(--card);
  box-shadow: var(--shadow);
  color: var(--text);
  font-size: 11px;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.map .leaflet-tooltip {
  width: max-content;
  max-width: 200px;
  padding: 4px 10px;
  border: 1px solid var(--hairline);
  border-radius: 10px;
  background: var(--card);
  box-shadow: var(--shadow);
  color: var(--text);
  overflow-wrap: anywhere;
  white-space: normal;
}
.map .leaflet-tooltip::before {
  content: none;
}
.map .leaflet-control-scale-line {
  border-color: var(--meta);
  border-width: 1.5px;
  background: var(--ground);
  color: var(--meta);
  font-size: 11px;
  text-shadow: none;
}
.map .leaflet-left .leaflet-control-scale {
  margin: 0 0 10px 12px;
}
.map .leaflet-container .leaflet-bar {
  overflow: hidden;
  border: 0;
  border-radius: 22px;
  box-shadow: var(--shadow);
}
.map .leaflet-container .leaflet-bar a {
  width: 44px;
  height: 44px;
  border-color: var(--hairline);
  background: var(--card);
  color: var(--brand);
  font: 20px/42px var(--font);
  outline-offset: -4px;
}
.map .leaflet-container .leaflet-bar a.leaflet-disabled {
  color: var(--grid);
}
