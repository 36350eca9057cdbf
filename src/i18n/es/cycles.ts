import type { cycles as english } from '../en/cycles';
import type { Translation } from '../translation';

export const cycles: Translation<typeof english> = {
  name: 'Ciclo {{cycle}}',
  choose: 'Ciclo de facturación',
  older: 'Ver ciclos anteriores',
  results: 'Resultados',
  result: {
    delivered_on_time: 'Entrega a tiempo',
    delivered_late: 'Entrega tardía',
    in_review: 'En revisión',
    proof_rejected: 'Prueba rechazada',
    not_delivered: 'Sin entrega',
    open: 'Por entregar',
    cancelled: 'Anulada',
  },
  breakdown: { contractor: 'Por contratista', zone: 'Por zona', courier: 'Por repartidor' },
  delivered: '{{part}} de {{total}} entregadas',
  due: 'Plazo: {{date}}',
  showMore: 'Ver más ({{total}})',
  noOrders: 'Aquí no hay órdenes',
  loadFailed: 'No se pudo cargar el ciclo',
  empty: {
    title: 'Aún no hay ciclos de facturación',
    message: 'Un ciclo aparecerá aquí cuando la empresa cargue órdenes que lo indiquen.',
  },
  export: {
    action: 'Exportar CSV',
    shortAction: 'Exportar',
    fileName: 'ciclo',
    failed: 'No se pudieron exportar las órdenes',
  },
};
