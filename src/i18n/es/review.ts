import type { review as english } from '../en/review';
import type { Translation } from '../translation';

export const review: Translation<typeof english> = {
  pendingCount: '{{total}} por revisar',
  kind: { label: 'Tipo', all: 'Todas', delivery: 'Entregas', incident: 'Incidencias' },
  state: { label: 'Mostrar', pending: 'Por revisar', decided: 'Resueltas' },
  sortOrder: {
    pending: 'Antiguas primero',
    decided: 'Recientes primero',
    grouped: 'Graves primero',
  },
  updateList: 'Actualizar',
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
    analystOnly: 'Solo analista',
  },
  marker: {
    accepted: 'Aceptada',
    rejected: 'Rechazada',
    unsent: 'Sin enviar',
    removed: 'Ya no está en esta lista',
  },
  group: {
    toggle: 'Por grupo',
    count: {
      delivery_one: '{{total}} entrega',
      delivery_other: '{{total}} entregas',
      incident_one: '{{total}} incidencia',
      incident_other: '{{total}} incidencias',
    },
    map: 'Mapa de los puntos registrados del grupo',
    sample_one: 'El mapa muestra {{count}} de ellas.',
    sample_other: 'El mapa muestra {{count}} de ellas.',
    separate: 'Nunca se acepta junto con otros grupos',
    omitted: 'Aún sin mostrar: {{total}} más. Aparecerán a medida que resuelvas estas.',
    empty: 'No queda nada en este grupo',
    loadFailed: 'No se pudieron cargar las visitas del grupo',
  },
  selection: {
    start: 'Elegir varias',
    cancel: 'Cancelar selección',
    selectAll: 'Elegir todas ({{total}})',
    selectNone: 'Quitar selección',
  },
  accepted: {
    delivery_one: 'Entrega aceptada',
    delivery_other: '{{total}} entregas aceptadas',
    incident_one: 'Incidencia aceptada',
    incident_other: '{{total}} incidencias aceptadas',
    visit: '{{total}} visitas aceptadas',
  },
  rejected: {
    delivery_one: 'Entrega rechazada',
    delivery_other: '{{total}} entregas rechazadas',
    incident_one: 'Incidencia rechazada',
    incident_other: '{{total}} incidencias rechazadas',
    visit: '{{total}} visitas rechazadas',
  },
  decision: {
    title: {
      accepted: {
        delivery_one: '¿Aceptar esta entrega?',
        delivery_other: '¿Aceptar {{total}} entregas?',
        incident_one: '¿Aceptar esta incidencia?',
        incident_other: '¿Aceptar {{total}} incidencias?',
        visit: '¿Aceptar {{total}} visitas?',
      },
      rejected: {
        delivery_one: '¿Rechazar esta entrega?',
        delivery_other: '¿Rechazar {{total}} entregas?',
        incident_one: '¿Rechazar esta incidencia?',
        incident_other: '¿Rechazar {{total}} incidencias?',
        visit: '¿Rechazar {{total}} visitas?',
      },
    },
    rejectionMessage: '{{courierName}} recibirá tu comentario sobre el recibo {{receiptNumber}}.',
    bulkRejectionMessage: 'Cada repartidor recibirá tu comentario.',
    changeMessage:
      'Esto cambia la decisión sobre el recibo {{receiptNumber}}. El historial conserva ambas.',
    comment: 'Comentario',
    commentRequired: {
      accepted: 'Explica por qué cambias la decisión',
      rejected: 'Explica el motivo del rechazo',
    },
    reopen_one: 'Reabrir también la orden',
    reopen_other: 'Reabrir también las órdenes',
    reopenHint_one: 'Vuelve a la ruta del repartidor.',
    reopenHint_other: 'Vuelven a sus rutas, salvo que haya una visita posterior.',
    keepClosedHint_one: 'Si no, la orden conserva su estado.',
    keepClosedHint_other: 'Si no, las órdenes conservan su estado.',
    noneAcceptable: 'No se pueden aceptar juntas',
    excluded: {
      separateCount_one:
        'Queda fuera {{total}} visita con una señal de integridad. Resuélvela por separado.',
      separateCount_other:
        'Quedan fuera {{total}} visitas con una señal de integridad. Resuelve cada uno de sus grupos por separado.',
      analystOnlyCount_one:
        'Queda fuera {{total}} visita, porque solo un analista puede aceptarla.',
      analystOnlyCount_other:
        'Quedan fuera {{total}} visitas, porque solo un analista puede aceptarlas.',
    },
  },
  position: {
    use_one: 'Usar esta ubicación para la dirección',
    use_other: 'Usar estas ubicaciones para las direcciones',
    useHint_one: 'Las próximas entregas se compararán con el punto donde se escaneó este recibo.',
    useHint_other:
      'Para cada entrega que solo esté lejos de su dirección y tenga una precisión de {{accuracy}} o mejor. Las próximas se compararán con ese punto.',
    verified: 'Ubicación verificada',
    fromThisDelivery: 'La dirección usa la ubicación de esta entrega.',
    ofThisAddress: 'Un analista situó esta dirección donde se entregó un recibo.',
    undo: 'Deshacer',
    undoTitle: '¿Deshacer la ubicación verificada?',
    undoMessage: 'La dirección vuelve a las coordenadas de la empresa. La entrega sigue aceptada.',
    undone: 'Ubicación verificada deshecha',
  },
  detail: {
    loadFailed: 'No se pudo cargar este registro',
    reasons: 'Por qué pasó a revisión',
    recordedBy: 'Registrada por',
    orderStatus: 'Estado de la orden',
    result: 'Resultado',
    account: 'Cuenta',
    reconstructed: 'Los datos del cliente se reconstruyeron después de la visita.',
    analystOnly: 'Solo un analista de la empresa puede aceptarla.',
    decisions: 'Decisiones',
    changeDecision: 'Cambiar decisión',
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
    low_accuracy: 'La ubicación puede tener un error de {{distance}}. El límite es {{limit}}.',
    unknownAccuracy: 'El teléfono no indicó la precisión de la ubicación.',
    evidence_missing:
      'Una foto o la firma no había llegado al servidor {{limit}} después de la visita.',
    predates_order:
      'La visita tiene una fecha anterior a la orden, así que su hora es incorrecta y no cuenta como a tiempo.',
    courier_inactive:
      '{{name}} ya no estaba de alta como repartidor cuando la visita llegó al servidor.',
    outside_session: 'Se registró cuando la sesión del repartidor ya había terminado.',
    assignment_unknown:
      'El teléfono la reenvió después de que el servidor perdiera datos, y no consta que la orden estuviera asignada a {{name}}.',
    follows_incident: 'El repartidor registró una incidencia y después entregó el recibo.',
    code_unreadable:
      'El repartidor no pudo escanear el código. Comprueba que la foto muestre este recibo.',
    required_proof_missing:
      'A la entrega le falta una prueba que la empresa exige para esta orden.',
    missingProof: {
      signature: 'No tiene firma.',
      photo: 'No tiene foto.',
      receiver_document: 'No tiene el documento de quien recibió.',
    },
    late_confirmation: 'El repartidor la confirmó más de {{limit}} después del escaneo.',
    mistake_reported:
      '{{name}} indica que registró esta entrega por error. Recházala para reabrir la orden.',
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
    mistake: 'Al aceptar, vuelve a contar.',
    cancelled: 'La empresa anuló este recibo.',
    closed: 'La orden ya está cerrada, así que aceptar no la cambia.',
  },
};
