export const map = {
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  locate: 'Show my location',
  cluster: '{{pinCount}} spots. Zoom in',
  attribution: 'Simplified map · © OpenStreetMap',
  outsideSchematic: 'Outside the area of this map',
};
