import type { Language } from '../model/organization';
import type { IncidentReason, ReceiverRelation, ReviewReason } from '../model/visit';
import type { VisitResult } from './visit-result';

interface VisitLabels {
  relation: Record<ReceiverRelation, string>;
  incidentReason: Record<IncidentReason, string>;
  reviewReason: Record<ReviewReason, string>;
  result: Record<VisitResult, string>;
}

/** The labels that the app and the certificate share. */
export const VISIT_LABELS: Record<Language, VisitLabels> = {
  en: {
    relation: {
      holder: 'Holder',
      family: 'Family',
      neighbour: 'Neighbour',
      doorman: 'Doorman',
      other: 'Other',
    },
    incidentReason: {
      customer_absent: 'Customer absent',
      wrong_address: 'Wrong address',
      refused: 'Refused',
      address_not_found: 'Address not found',
      unsafe_area: 'Unsafe area',
      other: 'Other',
    },
    reviewReason: {
      outside_zone_polygon: 'Out of zone',
      customer_distance_exceeded: 'Far from the address',
      late_location_fix: 'Location taken late',
      biometric_unavailable: 'No biometric check',
      order_conflict: 'Order changed before upload',
      mock_location: 'Simulated location',
      clock_skew: 'Phone clock is wrong',
      speed_threshold_exceeded: 'Unlikely travel speed',
      repeated_scan_location: 'Many scans in one spot',
      low_accuracy: 'Imprecise location',
      evidence_missing: 'Files never arrived',
      predates_order: 'Dated before the order',
      courier_inactive: 'No longer an active courier',
      outside_session: 'Recorded after the session ended',
      assignment_unknown: 'Assignment not on record',
      follows_incident: 'Delivered after an incident',
      code_unreadable: 'Code not scanned',
      required_proof_missing: 'Required proof missing',
      late_confirmation: 'Confirmed late',
      mistake_reported: 'Courier reported a mistake',
    },
    result: {
      counted: 'Counts',
      in_review: 'Waiting for review',
      proof_rejected: 'Proof rejected',
      reopened: 'Order reopened',
      not_applied: 'Not applied',
    },
  },
  es: {
    relation: {
      holder: 'Titular',
      family: 'Familiar',
      neighbour: 'Vecino',
      doorman: 'Portero',
      other: 'Otro',
    },
    incidentReason: {
      customer_absent: 'Cliente ausente',
      wrong_address: 'Dirección incorrecta',
      refused: 'Se negó a recibir',
      address_not_found: 'Dirección no ubicada',
      unsafe_area: 'Zona insegura',
      other: 'Otro',
    },
    reviewReason: {
      outside_zone_polygon: 'Fuera de zona',
      customer_distance_exceeded: 'Lejos de la dirección',
      late_location_fix: 'Ubicación tomada tarde',
      biometric_unavailable: 'Sin verificación biométrica',
      order_conflict: 'La orden cambió antes del envío',
      mock_location: 'Ubicación simulada',
      clock_skew: 'Hora del teléfono incorrecta',
      speed_threshold_exceeded: 'Velocidad de traslado improbable',
      repeated_scan_location: 'Muchos escaneos en un mismo punto',
      low_accuracy: 'Ubicación imprecisa',
      evidence_missing: 'Los archivos no llegaron',
      predates_order: 'Fecha anterior a la orden',
      courier_inactive: 'Ya no es repartidor activo',
      outside_session: 'Registrada tras terminar la sesión',
      assignment_unknown: 'Asignación sin registro',
      follows_incident: 'Entregada tras una incidencia',
      code_unreadable: 'Código sin escanear',
      required_proof_missing: 'Falta la prueba exigida',
      late_confirmation: 'Confirmada tarde',
      mistake_reported: 'El repartidor reportó un error',
    },
    result: {
      counted: 'Cuenta',
      in_review: 'En espera de revisión',
      proof_rejected: 'Prueba rechazada',
      reopened: 'Orden reabierta',
      not_applied: 'No aplicada',
    },
  },
};
