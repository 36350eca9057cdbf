export const dashboard = {
  map: { zoomIn: 'Zoom in', zoomOut: 'Zoom out', reset: 'Show the whole area' },
} as const;
