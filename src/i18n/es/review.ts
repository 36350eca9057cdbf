import type { review as english } from '../en/review';
import type { Translation } from '../translation';

export const review: Translation<typeof english> = {
  count: {
    pending_one: '{{total}} por revisar',
    pending_other: '{{total}} por revisar',
    decided_one: '{{total}} resuelta',
    decided_other: '{{total}} resueltas',
  },
  kind: { label: 'Tipo', all: 'Todas', delivery: 'Entregas', incident: 'Incidencias' },
  state: { label: 'Mostrar', pending: 'Por revisar', decided: 'Resueltas' },
  sortOrder: { pending: 'Antiguas primero', decided: 'Recientes primero' },
  filter: { reason: 'Motivo', courier: 'Repartidor', zone: 'Zona', clear: 'Quitar filtros' },
  loadFailed: 'No se pudo cargar la revisión',
  empty: {
    pending: {
      title: 'Nada por revisar',
      message: 'Las incidencias y las entregas que necesiten revisión aparecerán aquí al llegar.',
    },
    decided: {
      title: 'Aún no hay decisiones',
      message: 'Lo que los supervisores acepten o rechacen quedará aquí.',
    },
    filtered: { title: 'Nada con estos filtros', message: 'Quita los filtros para verlo todo.' },
  },
  card: {
    fromAddress: 'a {{distance}} de la dirección',
    rescheduledTo: 'Reprogramada para el {{date}}',
    orderRejected: 'Orden rechazada',
    acceptLabel: 'Aceptar: {{name}}',
    rejectLabel: 'Rechazar: {{name}}',
  },
  selection: {
    start: 'Elegir incidencias',
    selectAll: 'Elegir todas ({{total}})',
    selectNone: 'Quitar selección',
    accept_zero: 'Aceptar',
    accept_one: 'Aceptar ({{count}})',
    accept_other: 'Aceptar ({{count}})',
  },
  accepted: {
    delivery_one: 'Entrega aceptada',
    delivery_other: '{{count}} entregas aceptadas',
    incident_one: 'Incidencia aceptada',
    incident_other: '{{count}} incidencias aceptadas',
  },
  rejected: { delivery: 'Entrega rechazada', incident: 'Incidencia rechazada' },
  rejection: {
    title: { delivery: '¿Rechazar esta entrega?', incident: '¿Rechazar esta incidencia?' },
    message: '{{courierName}} recibirá tu comentario sobre el recibo {{receiptNumber}}.',
    comment: 'Comentario',
    commentRequired: 'Explica por qué la rechazas',
    reopen: 'Reabrir también la orden',
  },
  detail: {
    loadFailed: 'No se pudo cargar este registro',
    reasons: 'Por qué pasó a revisión',
    recordedBy: 'Registrada por',
    orderStatus: 'Estado de la orden',
    openOrder: 'Ver orden',
  },
  map: {
    description: 'Mapa de {{address}} y del punto registrado',
    address: 'Dirección',
    capturedPoint: 'Punto registrado',
  },
  explanation: {
    outside_zone_polygon: 'El recibo se escaneó fuera de la zona {{zone}}.',
    customer_distance_exceeded:
      'Se escaneó a {{distance}} de la dirección. El límite es {{limit}}.',
    late_location_fix:
      'La ubicación se tomó {{delay}} después del escaneo. El límite es {{limit}}.',
    biometric_unavailable:
      'La orden es de alto valor y el teléfono no pudo verificar la huella ni el rostro del repartidor.',
    order_conflict: 'La orden se reasignó o cambió antes de que esta visita llegara al servidor.',
    mock_location: 'El teléfono indicó que la ubicación venía de una aplicación y no del GPS.',
    clockAhead:
      'El reloj del teléfono estaba adelantado {{skew}}, así que la hora registrada puede ser incorrecta. El límite es {{limit}}.',
    clockBehind:
      'El reloj del teléfono estaba atrasado {{skew}}, así que la hora registrada puede ser incorrecta. El límite es {{limit}}.',
    speed_threshold_exceeded:
      'Entre dos entregas seguidas hubo {{distance}} y {{elapsed}}, lo que supone ir a {{speed}} km/h. El límite es {{limit}} km/h.',
    repeated_scan_location:
      'Se escanearon {{scanCount}} recibos desde un mismo punto, para direcciones repartidas en {{spread}}.',
  },
  conflict: {
    delivered: 'Al aceptar, la orden queda entregada y cuenta para {{name}}.',
    rejected: 'Al aceptar, la orden queda rechazada y la visita cuenta para {{name}}.',
    rescheduled: 'Al aceptar, la orden se reprograma y la visita cuenta para {{name}}.',
    closed: 'La orden ya está cerrada, así que aceptar no la cambia.',
  },
};
