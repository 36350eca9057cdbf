import type { productivity as english } from '../en/productivity';
import type { Translation } from '../translation';

export const productivity: Translation<typeof english> = {
  goal: {
    label: 'Meta diaria',
    progress: '{{delivered}} de {{goal}}',
    remaining_one: 'Te falta {{total}} para llegar a tu meta',
    remaining_other: 'Te faltan {{total}} para llegar a tu meta',
    reached: 'Llegaste a tu meta',
    none: 'No tienes una meta asignada',
  },
  completed: { label: 'Entregadas', caption: 'Completadas hoy' },
  pending: { label: 'Pendientes', caption: 'Por visitar hoy' },
  efficiency: {
    label: 'Eficiencia',
    caption_one: '{{delivered}} de {{total}} visita',
    caption_other: '{{delivered}} de {{total}} visitas',
    none: 'Aún sin visitas',
  },
  incidents: {
    label: 'Incidencias',
    rejected_one: '{{total}} rechazada',
    rejected_other: '{{total}} rechazadas',
    rescheduled_one: '{{total}} reprogramada',
    rescheduled_other: '{{total}} reprogramadas',
    none: 'Ninguna hoy',
  },
  chart: {
    goal: 'Meta {{goal}}',
    bar_one: '{{day}}: {{count}} entrega',
    bar_other: '{{day}}: {{count}} entregas',
  },
  downloading: 'Tu trabajo aún se está descargando, así que estas cifras pueden subir.',
  notDownloaded:
    'Tu trabajo aún no se ha descargado, así que estas cifras pueden estar incompletas.',
  loadFailed: 'No se pudieron leer tus cifras',
};
