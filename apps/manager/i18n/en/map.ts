export const map = {
  unavailable: 'The map can’t be shown on this device.',
  focus: 'Selected place',
  showAll: 'Show everything',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  pinPicker: 'Map. Drag it to put the place under the pin.',
  dragToPlace: 'Drag the map to place the pin',
} as const;
