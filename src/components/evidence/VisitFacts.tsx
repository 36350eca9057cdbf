import type { Visit } from '@constancia/domain';
import {
  getBusinessDate,
  getCoordinates,
  getVisitTime,
  TARGET_ACCURACY_M,
} from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { useProfile } from '../../store/sessionHooks';
import { FactGrid, type Fact } from '../FactGrid';

// Five decimal places locate a point to about one metre.
const COORDINATE_DIGITS = 5;

export function VisitFacts({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const { formatDay, formatDayWithDate, formatDistance, formatTimeWithSeconds } = useFormatter();
  const { businessTimeZone } = useProfile();
  const { accuracyM, distanceM } = visit;
  const time = getVisitTime(visit);
  const point = getCoordinates(visit);

  const kindFacts: Fact[] =
    visit.kind === 'delivery'
      ? [
          { label: t('evidence.receiver'), value: visit.receiverName },
          { label: t('common:proofKind.receiver_document'), value: visit.receiverDocument },
          visit.receiverRelation
            ? {
                label: t('evidence.relation'),
                value: t(`common:relation.${visit.receiverRelation}`),
              }
            : {
                label: t('evidence.handover'),
                value: t(`common:handoverMethod.${visit.handoverMethod}`),
              },
          {
            label: t('evidence.scanMethod'),
            value: t(`common:scanMethod.${visit.scanMethod ?? 'none'}`),
          },
        ]
      : [
          { label: t('evidence.reason'), value: t(`common:incidentReason.${visit.reason}`) },
          {
            label: t('detail.rescheduledTo'),
            value: visit.rescheduledTo && formatDayWithDate(visit.rescheduledTo),
          },
        ];

  return (
    <FactGrid
      facts={[
        ...kindFacts,
        {
          label: t('evidence.time'),
          value: `${formatDay(getBusinessDate(time, businessTimeZone))} ${formatTimeWithSeconds(time)}`,
        },
        {
          label: t('evidence.distance'),
          value: distanceM === null ? null : formatDistance(distanceM),
          tone: visit.reviewReasons.includes('customer_distance_exceeded') ? 'danger' : undefined,
        },
        {
          label: t('evidence.accuracy'),
          value: accuracyM === null ? null : `±${formatDistance(accuracyM)}`,
          tone: accuracyM !== null && accuracyM > TARGET_ACCURACY_M ? 'warning' : undefined,
        },
        {
          label: t('evidence.position'),
          value: point
            ? `${point.lat.toFixed(COORDINATE_DIGITS)}, ${point.lng.toFixed(COORDINATE_DIGITS)}`
            : t('evidence.noPosition'),
        },
      ]}
    />
  );
}
