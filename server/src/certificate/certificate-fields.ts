import { getCoordinates, getVisitTime, type Delivery, type Incident } from '@constancia/domain';
import type { CertificateData } from './certificate-data';
import type { CertificateText } from './certificate-text';
import type { Field } from './page-layout';

export function formatTimestamp(
  timestamp: string,
  { timeZone }: CertificateData,
  { locale }: CertificateText,
  dateStyle: 'medium' | 'long' = 'medium',
): string {
  const options = { dateStyle, timeStyle: 'medium', hourCycle: 'h23', timeZone } as const;
  return new Date(timestamp).toLocaleString(locale, options);
}

function formatDate(date: string, { locale }: CertificateText): string {
  return new Date(date).toLocaleDateString(locale, { dateStyle: 'medium', timeZone: 'UTC' });
}

export function listCustomerFields(
  { snapshot }: CertificateData,
  text: CertificateText,
): Field[][] {
  return [
    [
      [text.name, snapshot.customerName, 2],
      snapshot.accountNumber
        ? [text.account, snapshot.accountNumber]
        : [text.customerId, snapshot.customerId],
    ],
    [
      [text.address, snapshot.address, 2],
      [text.zone, snapshot.zoneName],
    ],
  ];
}

function listDeliveryFields(
  delivery: Delivery,
  { snapshot }: CertificateData,
  text: CertificateText,
): Field[][] {
  const { receiverName, receiverRelation, receiverDocument } = delivery;
  const receiver = receiverRelation
    ? `${receiverName} (${text.relation[receiverRelation]})`
    : text.noReceiver;
  const receiverFields: Field[] = receiverDocument
    ? [
        [text.receiver, receiver],
        [text.receiverDocument, receiverDocument],
      ]
    : [[text.receiver, receiver, 2]];
  const absentBiometricResult = snapshot.highValue ? 'missing' : 'optional';
  return [
    [...receiverFields, [text.handover, text.handoverMethod[delivery.handoverMethod]]],
    [
      [text.courier, snapshot.courierName],
      [text.scanner, text.scanMethod[delivery.scanMethod ?? 'none']],
      [
        text.biometrics,
        text.biometricResult[delivery.biometricPassed ? 'passed' : absentBiometricResult],
      ],
    ],
  ];
}

function listIncidentFields(
  { reason, note, rescheduledTo }: Incident,
  { snapshot }: CertificateData,
  text: CertificateText,
): Field[][] {
  // The note is written for a supervisor, so it is printed only where it is the reason.
  const reasonText = reason === 'other' ? note : text.incidentReason[reason];
  const dateFields: Field[] = rescheduledTo
    ? [[text.rescheduledTo, formatDate(rescheduledTo, text)]]
    : [];
  return [[[text.reason, reasonText, 3]], [[text.courier, snapshot.courierName, 2], ...dateFields]];
}

export function listVisitFields(data: CertificateData, text: CertificateText): Field[][] {
  const { visit, snapshot } = data;
  const position = getCoordinates(visit);
  const formatMeters = (meters: number | null, prefix = ''): string =>
    meters === null ? text.unknown : `${prefix}${Math.round(meters).toLocaleString(text.locale)} m`;
  return [
    ...(visit.kind === 'delivery'
      ? listDeliveryFields(visit, data, text)
      : listIncidentFields(visit, data, text)),
    [
      [text[visit.kind].time, formatTimestamp(getVisitTime(visit), data, text)],
      [text.receivedAt, formatTimestamp(data.receivedAt, data, text)],
      [text.dueDate, formatDate(snapshot.dueDate, text)],
    ],
    [
      [
        text.position,
        position ? `${position.lat.toFixed(6)}, ${position.lng.toFixed(6)}` : text.unknown,
      ],
      [text.accuracy, formatMeters(visit.accuracyM, '± ')],
      [text.distance, formatMeters(visit.distanceM)],
    ],
  ];
}
