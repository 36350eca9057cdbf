import type { incidents as english } from '../en/incidents';
import type { Translation } from '../translation';

export const incidents: Translation<typeof english> = {
  reason: 'Qué pasó',
  reasonError: 'Elige un motivo',
  outcome: 'Qué hacer con la orden',
  reschedule: 'Reprogramar',
  newDate: 'Nueva fecha',
  otherDate: 'Otra fecha',
  dateError: 'Elige una fecha entre mañana y los próximos {{maxDays}} días',
  rescheduledSummary: 'Próxima visita: {{date}}',
  rejectedSummary: 'Rechazada: solo un supervisor puede reabrirla',
  optionalNote: 'Nota (opcional)',
  requiredNote: 'Nota (obligatoria)',
  notePlaceholder: '¿Qué debe saber tu supervisor?',
  noteError: 'Describe lo que pasó',
  withPosition: 'Ubicación registrada',
  withoutPosition: 'Aún sin GPS, igual puedes guardar',
  save: 'Guardar incidencia',
  saved: 'Incidencia guardada',
  notSaved: 'La incidencia no se guardó',
  discardTitle: '¿Descartar esta incidencia?',
  discardMessage: 'Se borran la nota y las fotos.',
};
