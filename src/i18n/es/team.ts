import type { team as english } from '../en/team';
import type { Translation } from '../translation';

export const team: Translation<typeof english> = {
  live: {
    lastUpdated: 'Última actualización: {{time}}',
    refreshFailed: 'No se pudo actualizar',
    loadMore: 'Cargar más',
    queued: 'Se guardó en este teléfono. Se enviará cuando vuelva la conexión.',
  },
  courierCount_one: '{{count}} repartidor',
  courierCount_other: '{{count}} repartidores',
  searchPlaceholder: 'Repartidor o número de recibo',
  loadFailed: 'No se pudo cargar el equipo',
  empty: {
    title: 'No hay repartidores en tus zonas',
    message: 'Aparecerán aquí cuando la empresa los asigne a una de tus zonas.',
  },
  noMatch: {
    title: 'Sin resultados',
    message: 'Ningún repartidor ni orden de tus zonas coincide con “{{search}}”.',
  },
  picker: {
    searchPlaceholder: 'Busca por nombre',
    noMatch: 'Ningún repartidor coincide con “{{search}}”.',
  },
  courier: {
    delivered: '{{part}} de {{total}} entregadas',
    lastActivity: 'Última: {{time}}',
    noActivity: 'Sin actividad aún',
    efficiency: 'Eficiencia {{percent}}',
    goal: 'Meta {{percent}}',
    open_one: '{{total}} abierta',
    open_other: '{{total}} abiertas',
    overdue_one: '{{total}} vencida',
    overdue_other: '{{total}} vencidas',
    state: {
      no_orders: 'Sin órdenes hoy',
      not_started: 'Sin empezar',
      en_route: 'En ruta',
      finished: 'Terminó',
    },
  },
  orders: {
    loadFailed: 'No se pudieron cargar las órdenes',
    emptyTitle: 'No hay órdenes asignadas',
    emptyMessage: 'Las órdenes aparecerán aquí en cuanto se asignen.',
    noOverdueTitle: 'No hay órdenes vencidas',
    noOverdueMessage: 'Todas las órdenes abiertas están dentro del plazo.',
  },
  order: {
    loadFailed: 'No se pudo cargar la orden',
    historyLoadFailed: 'No se pudieron cargar el historial ni la evidencia',
    openReview: 'Abrir en Revisión',
  },
  reassign: {
    action: 'Reasignar',
    title: 'Reasignar a',
    noCandidatesTitle: 'Ningún otro repartidor trabaja en {{zone}}',
    noCandidatesMessage: 'Pide a tu administrador que agregue un repartidor a esta zona.',
    confirm: 'Reasignar a {{name}}',
    confirmMessage: 'El recibo {{receiptNumber}} pasa a su ruta. Se avisa a ambos repartidores.',
    done: 'Reasignada a {{name}}',
  },
  priority: { action: 'Cambiar prioridad', done: 'Prioridad cambiada' },
  reopen: {
    action: 'Reabrir',
    confirmTitle: '¿Reabrir esta orden?',
    confirmMessage:
      'Vuelve a estar pendiente en la ruta de su repartidor. Se conservan su historial y su evidencia.',
    done: 'Orden reabierta',
  },
  certificate: {
    action: 'Compartir constancia',
    fileName: 'constancia',
    failed: 'No se pudo compartir la constancia',
  },
  alert: {
    title: 'Enviar alerta',
    recipientKind: 'Enviar a',
    kind: { courier: 'Un repartidor', zone: 'Toda una zona' },
    choose: { courier: 'Elige un repartidor', zone: 'Elige una zona' },
    recipientRequired: 'Elige quién recibe la alerta',
    message: 'Mensaje',
    messageRequired: 'Escribe el mensaje',
    templatesLabel: 'Mensajes rápidos',
    templates: {
      call: { label: 'Llámame', text: 'Por favor, llámame en cuanto puedas.' },
      overdue: {
        label: 'Vencidos primero',
        text: 'Por favor, entrega primero los recibos vencidos.',
      },
      weather: { label: 'Lluvia', text: 'Se espera lluvia. Protege los recibos y ten cuidado.' },
      base: { label: 'Vuelve a la base', text: 'Por favor, detén tu ruta y vuelve a la base.' },
    },
    done: 'Alerta enviada',
    queued: 'Alerta pendiente de envío',
    discardTitle: '¿Descartar esta alerta?',
    discardMessage: 'El mensaje no se ha enviado.',
    keepEditing: 'Seguir editando',
  },
};
