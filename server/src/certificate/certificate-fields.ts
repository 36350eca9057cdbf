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

export function listCustomerFields({ order }: CertificateData, text: CertificateText): Field[][] {
  const dateOptions = { dateStyle: 'medium', timeZone: 'UTC' } as const;
  return [
    [
      [text.name, order.customer.name, 2],
      [text.zone, order.zoneName],
    ],
    [
      [text.address, order.customer.address, 2],
      [text.dueDate, new Date(order.dueDate).toLocaleDateString(text.locale, dateOptions)],
    ],
  ];
}

export function listDeliveryFields(data: CertificateData, text: CertificateText): Field[][] {
  const { delivery, order } = data;
  const formatMeters = (meters: number | null, prefix = ''): string =>
    meters === null ? text.unknown : `${prefix}${Math.round(meters).toLocaleString(text.locale)} m`;
  const receiver = delivery.receiverRelation
    ? `${delivery.receiverName} (${text.relation[delivery.receiverRelation]})`
    : text.noReceiver;
  const absentBiometricResult = order.highValue ? 'missing' : 'optional';
  const biometricResult = delivery.biometricPassed ? 'passed' : absentBiometricResult;
  return [
    [
      [text.receiver, receiver, 2],
      [text.handover, text.handoverMethod[delivery.handoverMethod]],
    ],
    [
      [text.courier, data.courierName, 2],
      [
        text.scanner,
        delivery.scanMethod
          ? text.scanMethod[delivery.scanMethod]
          : text.reviewReason.code_unreadable,
      ],
    ],
    [
      [text.capturedAt, formatTimestamp(delivery.capturedAt, data, text)],
      [text.receivedAt, formatTimestamp(data.receivedAt, data, text)],
      [text.biometrics, text.biometricResult[biometricResult]],
    ],
    [
      [text.position, `${delivery.lat.toFixed(6)}, ${delivery.lng.toFixed(6)}`],
      [text.accuracy, formatMeters(delivery.accuracyM, '± ')],
      [text.distance, formatMeters(delivery.distanceM)],
    ],
  ];
}

export function listReviewFields(data: CertificateData, text: CertificateText): Field[][] {
  const { reviewState, reviewReasons, reviewComment, reviewedAt } = data.delivery;
  const decisionTime = reviewedAt ? ` (${formatTimestamp(reviewedAt, data, text)})` : '';
  const reasons = reviewReasons.map((reason) => text.reviewReason[reason]).join(' · ');
  const rows: Field[][] = [
    [
      [`${text.state}${decisionTime}`, text.reviewState[reviewState]],
      [text.reasons, reasons, 2],
    ],
    [
      [text.reviewer, data.reviewerName ?? ''],
      [text.comment, reviewComment ?? '', 2],
    ],
  ];
  return rows
    .map((fields) => fields.filter(([, value]) => value))
    .filter((fields) => fields.length > 0);
}
