import type { Language } from '../model/organization';
import type { ReceiverRelation, ReviewReason } from '../model/visit';

interface VisitLabels {
  relation: Record<ReceiverRelation, string>;
  reviewReason: Record<ReviewReason, string>;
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
    },
  },
};
