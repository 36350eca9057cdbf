import type { dashboard as english } from '../en/dashboard';
import type { Translation } from '../translation';

export const dashboard: Translation<typeof english> = {
  map: { zoomIn: 'Acercar', zoomOut: 'Alejar', reset: 'Ver toda el área' },
};
